import type { ExternalFile } from "../../types/adapters/files";
import type { ImportReport, LinkExport, ProgressListener } from "../../types/backup";
import type { Dependencies } from "../../types/dependencies";
import { AppError, hasErrorCode } from "../../types/errors";
import { type Archive, copyPickedFile, openArchive, sumEntrySizes } from "../backup/archives";
import { mergeBackup, notifyAllTables } from "../backup/mergeBackup";
import { findLibraryEntry, openBackup } from "../backup/openBackup";
import { runStorageOperation } from "../backup/storageOperation";
import { decodeText } from "../decodeText";
import { assertFileSize } from "../files/fileOperations";
import { MAX_IMPORT_FILE_BYTES } from "../limits";
import { importLinks } from "./importLinks";
import { parseLinkExport } from "./parseLinkExport";

// macOS adds a "._name" entry for each file that it zips.
const LINK_FILE_PATTERN = /(^|\/)(?!\._)[^/]*\.(csv|tsv|html?)$/i;
const WORKBOOK_ENTRY_PATTERN = /^(xl\/workbook\.xml|content\.xml|Index\/Document\.iwa)$/;

/** Merges a backup, or another app's links, into the library. The content decides which. */
export function importFile(
  dependencies: Dependencies,
  file: ExternalFile,
  onProgress?: ProgressListener,
): Promise<ImportReport> {
  return runStorageOperation(dependencies, async (directory) => {
    // The content is readable only after a copy, which the name can show to be pointless.
    if (LINK_FILE_PATTERN.test(file.name)) assertImportSize(file.name, file.sizeBytes);
    const { path, isZip } = await copyPickedFile(dependencies, file, directory);
    const archive = isZip ? await openArchive(dependencies, path, directory) : null;
    if (archive && findLibraryEntry(archive.entries)) {
      return importBackup(dependencies, archive, onProgress);
    }
    const linkExport = archive
      ? await readZippedLinks(dependencies, archive, file.name)
      : await readLinks(dependencies, path, file.name);
    return importLinks(dependencies, linkExport, onProgress);
  });
}

async function importBackup(
  dependencies: Dependencies,
  archive: Archive,
  onProgress?: ProgressListener,
): Promise<ImportReport> {
  const backup = await openBackup(dependencies, archive, onProgress);
  const counts = await dependencies.database.runTransaction((transaction) =>
    mergeBackup(dependencies, transaction, backup, onProgress),
  );
  notifyAllTables(dependencies);
  return { source: "backup", ...counts };
}

function assertImportSize(name: string, sizeBytes: number | null): void {
  assertFileSize(name, sizeBytes, MAX_IMPORT_FILE_BYTES);
}

async function readLinks({ fileStore }: Dependencies, path: string, name: string) {
  assertImportSize(name, (await fileStore.getInfo(path))?.sizeBytes ?? null);
  return parseLinkExport(decodeText(await fileStore.readBytes(path)));
}

/** Reads every link file in `archive`: Pocket splits a large export into several CSV parts. */
async function readZippedLinks(
  dependencies: Dependencies,
  { path, entries, outputDirectory }: Archive,
  name: string,
): Promise<LinkExport> {
  if (entries.some((entry) => WORKBOOK_ENTRY_PATTERN.test(entry.name))) {
    throw new AppError("import_is_workbook", `file ${name} is a spreadsheet workbook`);
  }
  const partEntries = entries.filter((entry) => LINK_FILE_PATTERN.test(entry.name));
  const partNames = partEntries.map((entry) => entry.name).sort();
  assertImportSize(name, sumEntrySizes(partEntries));
  if (partNames.length > 0) {
    await dependencies.zipArchiver.extractEntries(path, partNames, outputDirectory);
  }
  const parts: LinkExport[] = [];
  for (const partName of partNames) {
    try {
      parts.push(await readLinks(dependencies, `${outputDirectory}/${partName}`, name));
    } catch (error) {
      if (!isUnrelatedFileError(error)) throw error;
    }
  }
  if (parts.length === 0) throw new AppError("import_format_unknown", `file ${name} has no links`);
  return {
    links: parts.flatMap((part) => part.links),
    invalidCount: parts.reduce((total, part) => total + part.invalidCount, 0),
  };
}

function isUnrelatedFileError(error: unknown): boolean {
  return hasErrorCode(
    error,
    "import_file_empty",
    "import_format_unknown",
    "import_url_column_missing",
    "import_has_passwords",
  );
}
