import { unzipSync, zipSync } from "fflate";
import fs from "node:fs";
import path from "node:path";

import { assertDiskNotFull, listNativeFiles, writeNativeFile } from "./nativeFileSystem";

export const BEST_SPEED = 1;

/** Takes decoded paths, keeps an existing target's entries, and omits each directory's own name. */
export const zip = jest.fn(async (directories: string[], target: string) => {
  const entries = fs.existsSync(target) ? readArchive(target) : {};
  for (const directory of directories) {
    for (const name of listNativeFiles(directory)) {
      entries[name] = new Uint8Array(fs.readFileSync(path.join(directory, name)));
    }
  }
  fs.writeFileSync(target, zipSync(entries));
  assertDiskNotFull();
  return target;
});

export const listContents = jest.fn(async (source: string) =>
  Object.entries(readArchive(source)).map(([name, bytes]) => ({
    path: name,
    size: bytes.length,
    isDirectory: name.endsWith("/"),
  })),
);

export async function unzip(source: string, target: string, { entries }: { entries: string[] }) {
  for (const [name, bytes] of Object.entries(readArchive(source))) {
    const isSelected = entries.some((entry) => name === entry || name.startsWith(`${entry}/`));
    if (isSelected && !name.endsWith("/")) writeNativeFile(path.join(target, name), bytes);
  }
  assertDiskNotFull();
  return target;
}

function readArchive(archivePath: string) {
  return unzipSync(new Uint8Array(fs.readFileSync(archivePath)));
}
