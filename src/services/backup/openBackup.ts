import { insertCleanupCandidates } from "../../database/backup/cleanupCandidates";
import type { ZipEntry } from "../../types/adapters/files";
import type { ProgressListener } from "../../types/backup";
import type { Dependencies } from "../../types/dependencies";
import { AppError } from "../../types/errors";
import type { Settings } from "../../types/settings";
import { assertFileSize, assertFreeSpace } from "../files/fileOperations";
import { MEDIA_DIRECTORY } from "../files/storagePaths";
import { MAX_FILE_BYTES } from "../limits";
import { yieldToEventLoop } from "../yieldToEventLoop";
import { type Archive, sumEntrySizes } from "./archives";
import { getEntryKey, LIBRARY_FILE_NAME } from "./backupFormat";
import { listMediaPaths } from "./itemMedia";
import { readLibraryJson } from "./readLibraryJson";
import type { EntityRecord } from "./recordSchemas";

/** A backup that has been extracted and validated. */
export type OpenBackup = {
  libraryPath: string;
  librarySizeBytes: number;
  settings: Settings;
  /** The records that others refer to, which have to be inserted first. */
  parents: { [Entity in "collections" | "tags" | "feeds"]: EntityRecord<Entity>[] };
  /** Returns where the file for `mediaPath` was extracted. Throws backup_media_missing. */
  getExtractedPath: (mediaPath: string) => string;
};

/** A backup that was unzipped and zipped again has its files inside one directory. */
export function findLibraryEntry(entries: ZipEntry[]): ZipEntry | undefined {
  return entries.find((entry) => entry.name.replace(/^[^/]+\//, "") === LIBRARY_FILE_NAME);
}

/** Extracts `archive` and validates all of it, without changing the library. */
export async function openBackup(
  dependencies: Dependencies,
  archive: Archive,
  onProgress?: ProgressListener,
): Promise<OpenBackup> {
  const { database, fileStore } = dependencies;
  const files = await extractBackup(dependencies, archive);
  const parents: OpenBackup["parents"] = { collections: [], tags: [], feeds: [] };
  const mediaPaths: string[] = [];
  const settings = await readLibraryJson(fileStore, files.libraryPath, async (batch, offset) => {
    if (batch.entity === "items") mediaPaths.push(...batch.records.flatMap(listMediaPaths));
    if (batch.entity === "collections") parents.collections.push(...batch.records);
    if (batch.entity === "tags") parents.tags.push(...batch.records);
    if (batch.entity === "feeds") parents.feeds.push(...batch.records);
    onProgress?.({ step: "checking", fraction: offset / files.librarySizeBytes });
    await yieldToEventLoop();
  });
  mediaPaths.forEach(files.getExtractedPath);
  await insertCleanupCandidates(database, mediaPaths);
  return { ...files, settings, parents };
}

async function extractBackup(
  dependencies: Dependencies,
  { path, entries, outputDirectory }: Archive,
) {
  const libraryEntry = findLibraryEntry(entries);
  if (!libraryEntry) {
    throw new AppError("backup_not_recognized", `path ${path} has no ${LIBRARY_FILE_NAME}`);
  }
  const rootPrefix = libraryEntry.name.slice(0, -LIBRARY_FILE_NAME.length);
  const mediaName = `${rootPrefix}${MEDIA_DIRECTORY}`;
  const mediaEntries = entries.filter((entry) => entry.name.startsWith(`${mediaName}/`));
  const entryNames = new Map<string, string>();
  for (const { name, sizeBytes } of mediaEntries) {
    assertFileSize(getBaseName(name), sizeBytes, MAX_FILE_BYTES);
    entryNames.set(getEntryKey(name.slice(rootPrefix.length)), name);
  }
  await assertFreeSpace(dependencies, libraryEntry.sizeBytes + sumEntrySizes(mediaEntries));
  await dependencies.zipArchiver.extractEntries(
    path,
    [libraryEntry.name, mediaName],
    outputDirectory,
  );

  return {
    libraryPath: `${outputDirectory}/${libraryEntry.name}`,
    librarySizeBytes: libraryEntry.sizeBytes,
    getExtractedPath(mediaPath: string) {
      const entryName = entryNames.get(getEntryKey(mediaPath));
      if (entryName) return `${outputDirectory}/${entryName}`;
      throw new AppError("backup_media_missing", `mediaPath ${mediaPath} has no entry`, {
        name: getBaseName(mediaPath),
      });
    },
  };
}

function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}
