import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { createTemporaryDirectory } from "../temporaryDirectories";
import { createFakeBrowserView } from "./createFakeBrowserView";
import { createFakeReaderView } from "./createFakeReaderView";

/** Vitest and the benchmarks also load these fakes, so they import nothing from React Native. */
export function createFakeWebViews() {
  const webViews = {
    ...createFakeReaderView(),
    ...createFakeBrowserView(),
    async getFontUri(name: string) {
      const fontPath = path.join(createTemporaryDirectory(), `${name}.ttf`);
      fs.writeFileSync(fontPath, name);
      return pathToFileURL(fontPath).href;
    },
    clearCount: 0,
    async clearBrowsingData() {
      webViews.clearCount += 1;
    },
  };
  return webViews;
}
