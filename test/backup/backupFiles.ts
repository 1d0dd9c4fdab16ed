import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import fs from "node:fs";
import { fileURLToPath } from "node:url";

import { exportLibrary } from "../../src/services/backup/exportLibrary";
import type { ExternalFile } from "../../src/types/adapters/files";
import { createExternalFile, type TestDependencies } from "../createTestDependencies";

type ZipEntries = Record<string, Uint8Array>;

/** Exports the library to a file outside app storage. */
export async function exportToFile(dependencies: TestDependencies): Promise<ExternalFile> {
  const path = await exportLibrary(dependencies);
  return createExternalFile("backup.zip", await dependencies.fileStore.readBytes(path));
}

export function readFileBytes({ uri }: Pick<ExternalFile, "uri">): Uint8Array {
  return new Uint8Array(fs.readFileSync(fileURLToPath(uri)));
}

export function readZipEntries(file: Pick<ExternalFile, "uri">): ZipEntries {
  return unzipSync(readFileBytes(file));
}

export function createZipFile(entries: Record<string, Uint8Array | string>): ExternalFile {
  const byteEntries = Object.entries(entries).map(([name, content]) => [
    name,
    typeof content === "string" ? strToU8(content) : content,
  ]);
  return createExternalFile("archive.zip", zipSync(Object.fromEntries(byteEntries)));
}

/** Returns a copy of the backup `file` whose library.json is the result of `editText`. */
export function editLibraryJson(file: ExternalFile, editText: (json: string) => string) {
  const { "library.json": bytes = new Uint8Array(), ...media } = readZipEntries(file);
  return createZipFile({ "library.json": editText(strFromU8(bytes)), ...media });
}
