import { randomUUID } from "node:crypto";
import path from "node:path";
import { pathToFileURL } from "node:url";
import type { Browser } from "playwright-core";

import { createAppearance } from "../../src/services/reader/createAppearance";
import { createReaderHeader } from "../../src/services/reader/createReaderHeader";
import {
  parseReaderMessage,
  type ReaderMessage,
} from "../../src/services/reader/parseReaderMessage";
import { writeReaderDocument } from "../../src/services/reader/writeReaderDocument";
import { DEFAULT_SETTINGS } from "../../src/services/settings/defaultSettings";
import { FONTS, PALETTES } from "../../src/theme/tokens";
import type { ReaderArticle, ReaderCommand } from "../../src/types/reader";
import type { ReaderSettings } from "../../src/types/settings";
import { createTestDependencies } from "../createTestDependencies";
import { createReaderArticle } from "../fixtures/readerFixtures";

export const TOP_INSET = 52;

type ArticleOptions = { position?: number; imageUris?: Record<string, string | null> };

async function getBundledFontUri(name: keyof typeof FONTS) {
  const [family = "", ...variant] = FONTS[name].split("_");
  const packageDirectory = path.resolve("node_modules/@expo-google-fonts", family.toLowerCase());
  return pathToFileURL(path.join(packageDirectory, variant.join("_"), `${FONTS[name]}.ttf`)).href;
}

/** Loads the reader document from a file URL, as a phone does, and takes the app's part. */
export async function openReaderDocument(browser: Browser, viewport = { width: 390, height: 800 }) {
  const dependencies = createTestDependencies();
  const webViews = { ...dependencies.webViews, getFontUri: getBundledFontUri };
  const page = await browser.newPage({ viewport });
  const messages: (ReaderMessage | null)[] = [];
  await page.exposeFunction("postToApp", (data: string) => messages.push(parseReaderMessage(data)));
  await page.addInitScript(
    "window.ReactNativeWebView = { postMessage: (data) => postToApp(data) }",
  );
  await page.goto(await writeReaderDocument({ ...dependencies, webViews }, "library"));

  /** Android dispatches a message on the document, and iOS on the window. */
  async function sendCommand(command: ReaderCommand, target: "document" | "window" = "document") {
    await page.evaluate(
      ([name, data]) => window[name].dispatchEvent(new MessageEvent("message", { data })),
      [target, JSON.stringify(command)] as const,
    );
  }

  function applySettings(changes: Partial<ReaderSettings>) {
    const name = changes.theme ?? "light";
    const properties = createAppearance(
      { ...DEFAULT_SETTINGS.reader, ...changes },
      {
        theme: { name, colors: PALETTES[name] },
        fontScale: 1,
        insets: { top: TOP_INSET, bottom: 0 },
      },
    );
    return sendCommand({ type: "setAppearance", properties }, "window");
  }

  async function showArticle(
    fields: Partial<ReaderArticle>,
    { position = 0, imageUris = {} }: ArticleOptions = {},
  ) {
    const article = createReaderArticle({ id: randomUUID(), ...fields });
    await sendCommand({ type: "setHeader", header: createReaderHeader(article) });
    await sendCommand({ type: "setImages", imageUris });
    await sendCommand({ type: "setContent", articleId: article.id, html: article.html, position });
    await page.locator("body.ready").waitFor();
  }

  /** Returns the URI of a new stored image. */
  async function storeImage(width: number, height: number) {
    const imagePath = `media/item/${randomUUID()}.svg`;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" fill="#8fb0c9"/></svg>`;
    await dependencies.fileStore.writeBytes(imagePath, Buffer.from(svg));
    return dependencies.fileStore.getUri(imagePath);
  }

  function getLastMessage<Type extends ReaderMessage["type"]>(type: Type) {
    return messages.findLast(
      (message): message is ReaderMessage & { type: Type } => message?.type === type,
    );
  }

  await applySettings({});
  return { page, sendCommand, applySettings, showArticle, storeImage, getLastMessage };
}
