import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";

import { countRows } from "../../database/backup/libraryTables";
import { readEntityRows } from "../../database/backup/readEntityRows";
import type { SqlExecutor } from "../../types/adapters/database";
import type { ProgressListener } from "../../types/backup";
import type { Dependencies } from "../../types/dependencies";
import { assertBufferedLength, FORMAT_VERSION } from "./backupFormat";
import { listMediaPaths, removeMediaPaths } from "./itemMedia";
import { parseRecords } from "./parseRecords";
import { BACKUP_ENTITIES } from "./recordSchemas";

type WriteOptions = {
  path: string;
  /** Files that no longer exist. The records omit them. */
  lostPaths: Set<string>;
  onProgress?: ProgressListener;
};

export type LibrarySummary = { itemCount: number; sizeBytes: number; mediaPaths: string[] };

/**
 * Writes the library one batch at a time, with one record per line. Every record passes the
 * validation that an import applies, so a backup that completes can be restored.
 */
export async function writeLibraryJson(
  { fileStore, settingsReader, getNow }: Dependencies,
  executor: SqlExecutor,
  { path, lostPaths, onProgress }: WriteOptions,
): Promise<LibrarySummary> {
  const summary: LibrarySummary = { itemCount: 0, sizeBytes: 0, mediaPaths: [] };
  const totalCount = await countRows(executor, BACKUP_ENTITIES);
  let writtenCount = 0;

  async function appendText(text: string) {
    const bytes = utf8fromStringLoose(text);
    await fileStore.appendBytes(path, bytes);
    summary.sizeBytes += bytes.length;
  }

  const settings = JSON.stringify(await settingsReader.readSettings());
  await appendText(
    `{"formatVersion":${FORMAT_VERSION},"createdAt":${getNow()},"settings":${settings}`,
  );
  for (const entity of BACKUP_ENTITIES) {
    await appendText(`,\n"${entity}":[`);
    let recordCount = 0;
    for await (const rows of readEntityRows(executor, entity)) {
      const batch = parseRecords(entity, rows, recordCount);
      if (batch.entity === "items") {
        batch.records = batch.records.map((item) => removeMediaPaths(item, lostPaths));
        summary.mediaPaths.push(...batch.records.flatMap(listMediaPaths));
        summary.itemCount += rows.length;
      }
      const lines = batch.records.map((record) => JSON.stringify(record));
      lines.forEach((line) => assertBufferedLength(line.length));
      await appendText(`${recordCount > 0 ? "," : ""}\n${lines.join(",\n")}`);
      recordCount += rows.length;
      writtenCount += rows.length;
      onProgress?.({ step: "writing", fraction: Math.min(writtenCount / totalCount, 1) });
    }
    await appendText("\n]");
  }
  await appendText("}\n");
  return summary;
}
