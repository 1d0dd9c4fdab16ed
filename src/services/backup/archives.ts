import type { ExternalFile, ZipEntry } from "../../types/adapters/files";
import type { Dependencies } from "../../types/dependencies";
import { AppError } from "../../types/errors";
import { copyExternalFile } from "../files/fileOperations";
import { truncateText } from "../text";

// The signature of an entry, and of the end record with which an empty zip starts.
const ZIP_SIGNATURES = ["PK\u0003\u0004", "PK\u0005\u0006"];
const MAX_SHOWN_PATH_LENGTH = 80;

/** A zip in app storage, and the temporary directory to extract it into. */
export type Archive = { path: string; entries: ZipEntry[]; outputDirectory: string };

/** Copies a picked file into `directory`, and tells from its first bytes whether it is a zip. */
export async function copyPickedFile(
  dependencies: Dependencies,
  file: ExternalFile,
  directory: string,
): Promise<{ path: string; isZip: boolean }> {
  const path = `${directory}/input`;
  await copyExternalFile(dependencies, file, path, Infinity);
  const signature = await dependencies.fileStore.readBytes(path, { offset: 0, length: 4 });
  return { path, isZip: ZIP_SIGNATURES.includes(String.fromCharCode(...signature)) };
}

/** Lists the zip at `path`. Throws backup_path_unsafe if an entry would leave `outputDirectory`. */
export async function openArchive(
  { zipArchiver }: Dependencies,
  path: string,
  directory: string,
): Promise<Archive> {
  const entries = await zipArchiver.listEntries(path);
  const unsafeEntry = entries.find(({ name }) => /^[/\\]|(^|[/\\])\.\.([/\\]|$)/.test(name));
  if (unsafeEntry) throw createUnsafePathError(unsafeEntry.name);
  return { path, entries, outputDirectory: `${directory}/extracted` };
}

export function sumEntrySizes(entries: ZipEntry[]): number {
  return entries.reduce((total, entry) => total + entry.sizeBytes, 0);
}

export function createUnsafePathError(path: string): AppError {
  return new AppError("backup_path_unsafe", `path ${path} is outside its directory`, {
    path: truncateText(path, MAX_SHOWN_PATH_LENGTH),
  });
}
