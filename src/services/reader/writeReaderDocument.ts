import type { Dependencies } from "../../types/dependencies";
import type { ImageStorage } from "../../types/reader";
import { CACHE_DIRECTORY, TEMPORARY_DIRECTORY } from "../files/storagePaths";
import { createReaderDocument, FONT_FACES } from "./document/createReaderDocument";

// iOS lets a local document read one directory tree, and the cache is apart from the library.
const DOCUMENT_DIRECTORIES: Record<ImageStorage, string> = {
  library: `${TEMPORARY_DIRECTORY}/reader`,
  cache: `${CACHE_DIRECTORY}/reader`,
};

/** Writes the document and its fonts where it can read `imageStorage`, and returns its URI. */
export async function writeReaderDocument(
  { fileStore, webViews, logger, createUuid }: Dependencies,
  imageStorage: ImageStorage,
): Promise<string> {
  const directory = DOCUMENT_DIRECTORIES[imageStorage];
  const documentPath = `${directory}/index.html`;
  const storedNames = await fileStore.listNames(directory);
  try {
    for (const { name } of FONT_FACES.filter(({ name }) => !storedNames.includes(`${name}.ttf`))) {
      await fileStore.copyFromUri(await webViews.getFontUri(name), `${directory}/${name}.ttf`);
    }
    const html = createReaderDocument(
      (name) => fileStore.getUri(`${directory}/${name}.ttf`),
      createUuid(),
    );
    await fileStore.writeBytes(documentPath, new TextEncoder().encode(html));
  } catch (error) {
    // The previous document keeps articles readable on a full disk.
    if (!storedNames.includes("index.html")) throw error;
    logger.logWarning(`writing documentPath ${documentPath} failed`, error);
  }
  return fileStore.getUri(documentPath);
}
