import fs from "node:fs";
import { expect, it } from "vitest";

import { createTestDependencies } from "../../../test/createTestDependencies";
import { trimImageCache } from "./trimImageCache";

/** Writes a 100-byte file for each of `names`, oldest first. */
async function createCache(names: string[]) {
  const dependencies = createTestDependencies();
  for (const [index, name] of names.entries()) {
    await dependencies.fileStore.writeBytes(`cache/images/${name}`, new Uint8Array(100));
    fs.utimesSync(new URL(dependencies.fileStore.getUri(`cache/images/${name}`)), index, index);
  }
  return dependencies;
}

it("deletes the oldest files of a cache that exceeds maxBytes", async () => {
  const dependencies = await createCache(["d", "a", "c", "b"]);

  await trimImageCache(dependencies, 350);

  expect((await dependencies.fileStore.listNames("cache/images")).sort()).toEqual(["b", "c"]);
});

it("keeps a cache of exactly maxBytes", async () => {
  const dependencies = await createCache(["a", "b"]);

  await trimImageCache(dependencies, 200);

  expect(await dependencies.fileStore.listNames("cache/images")).toHaveLength(2);
});
