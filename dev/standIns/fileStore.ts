import { delMany, entries, set } from "idb-keyval";
import mime from "mime";

import type { ImageResizer } from "../../src/types/adapters/files";
import type { ListableFileStore } from "../../test/fakes/createNodeZipArchiver";

/** Files as IndexedDB entries, keyed by path. Their handles are in memory, so `getUri` is synchronous. */
export async function createBrowserFileStore(): Promise<ListableFileStore> {
  const files = new Map(
    (await entries<string, File>()).filter(([, value]) => value instanceof File),
  );
  const objectUrls = new WeakMap<File, string>();

  function listAllFiles(directory: string) {
    return [...files.keys()].filter((path) => `${path}/`.startsWith(`${directory}/`));
  }

  function requireFile(path: string): File {
    const file = files.get(path);
    if (!file) throw new Error(`path ${path} does not exist`);
    return file;
  }

  async function writeFile(path: string, parts: BlobPart[]) {
    const file = new File(parts, path, { type: mime.getType(path) ?? "" });
    await set(path, file);
    files.set(path, file);
  }

  async function deletePath(path: string) {
    const paths = listAllFiles(path);
    paths.forEach((filePath) => files.delete(filePath));
    await delMany(paths);
  }

  return {
    listAllFiles,
    deletePath,
    getUri(path) {
      const file = files.get(path);
      if (!file) return "data:,";
      const objectUrl = objectUrls.get(file) ?? URL.createObjectURL(file);
      objectUrls.set(file, objectUrl);
      // The fragment carries the file name to the download stand-in.
      return `${objectUrl}#${encodeURIComponent(path.replace(/.*\//, ""))}`;
    },
    writeBytes: (path, bytes) => writeFile(path, [bytes.slice()]),
    appendBytes: (path, bytes) => writeFile(path, [files.get(path) ?? "", bytes.slice()]),
    async readBytes(path, range) {
      const blob = requireFile(path).slice(range?.offset, range && range.offset + range.length);
      return new Uint8Array(await blob.arrayBuffer());
    },
    async copyFromUri(sourceUri, path) {
      const buffer = await (await fetch(sourceUri)).arrayBuffer();
      await writeFile(path, [buffer]);
      return buffer.byteLength;
    },
    async movePath(sourcePath, targetPath) {
      for (const path of listAllFiles(sourcePath)) {
        await writeFile(targetPath + path.slice(sourcePath.length), [requireFile(path)]);
      }
      await deletePath(sourcePath);
    },
    async listNames(directory) {
      const names = listAllFiles(directory).map((path) =>
        path.slice(directory.length + 1).replace(/\/.*/, ""),
      );
      return [...new Set(names)];
    },
    async getInfo(path) {
      const matches = listAllFiles(path).map(requireFile);
      if (matches.length === 0) return null;
      return {
        sizeBytes: matches.reduce((sum, file) => sum + file.size, 0),
        modifiedAt: Math.max(...matches.map((file) => file.lastModified)),
      };
    },
    getAvailableBytes: async () => null,
  };
}

export function createCanvasResizer(fileStore: ListableFileStore): ImageResizer {
  return {
    async writeThumbnail(sourcePath, targetPath, maxWidth) {
      const image = new Image();
      image.src = fileStore.getUri(sourcePath);
      await image.decode();
      const width = Math.min(maxWidth, image.naturalWidth);
      const height = Math.ceil((width * image.naturalHeight) / image.naturalWidth);
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext("2d")?.drawImage(image, 0, 0, width, height);
      const blob = await canvas.convertToBlob({ type: "image/webp", quality: 0.9 });
      await fileStore.writeBytes(targetPath, new Uint8Array(await blob.arrayBuffer()));
    },
  };
}
