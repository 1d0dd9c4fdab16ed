import { z } from "zod";

import type { FileStore } from "../../types/adapters/files";
import type { BackupEntity } from "../../types/backup";
import { AppError } from "../../types/errors";
import type { Settings } from "../../types/settings";
import { splitIntoBatches } from "../arrays";
import { assertBufferedLength, FORMAT_VERSION, LIBRARY_FILE_NAME } from "./backupFormat";
import { createRecordError, parseRecords, type RecordBatch } from "./parseRecords";
import { parseSettings } from "./parseSettings";
import { readLines } from "./readLines";
import { BACKUP_ENTITIES } from "./recordSchemas";

const BATCH_SIZE = 250;
const VERSION_PATTERN = /^\{"formatVersion":(\d+),/;

/** `offsetBytes` is the number of bytes read so far. */
type BatchListener = (batch: RecordBatch, offsetBytes: number) => Promise<void>;

/**
 * Passes every record to `onBatch`, validated, and returns the settings. Each record that has a
 * line of its own goes to JSON.parse separately, which is several times faster on Hermes than a
 * streaming parser. The other lines form the envelope, which is parsed last. If a tool has
 * reformatted the file, the envelope holds the records too.
 */
export async function readLibraryJson(
  fileStore: Pick<FileStore, "readBytes">,
  path: string,
  onBatch: BatchListener,
): Promise<Settings> {
  const openingLines = new Map(BACKUP_ENTITIES.map((entity) => [`"${entity}":[`, entity]));
  const recordCounts = new Map<BackupEntity, number>();
  let openEntity: BackupEntity | undefined;
  let envelopeJson = "";
  let offsetBytes = 0;

  async function emitRecords(entity: BackupEntity, values: unknown[]) {
    for (const batch of splitIntoBatches(values, BATCH_SIZE)) {
      const firstIndex = recordCounts.get(entity) ?? 0;
      recordCounts.set(entity, firstIndex + batch.length);
      await onBatch(parseRecords(entity, batch, firstIndex), offsetBytes);
    }
  }

  for await (const chunk of readLines(fileStore, path)) {
    offsetBytes = chunk.offsetBytes;
    const values: unknown[] = [];
    for (const line of chunk.lines.map((text) => text.trimEnd())) {
      if (openEntity && line.startsWith('{"')) {
        values.push(parseJson(line.endsWith(",") ? line.slice(0, -1) : line));
        continue;
      }
      if (openEntity) await emitRecords(openEntity, values.splice(0));
      // A newer format's records may be invalid in this one, so its version is reported first.
      if (envelopeJson === "") assertNotNewer(Number(VERSION_PATTERN.exec(line)?.[1]));
      openEntity = openingLines.get(line);
      envelopeJson += `${line}\n`;
    }
    if (openEntity) await emitRecords(openEntity, values);
    assertBufferedLength(envelopeJson.length + chunk.pendingLength);
  }

  const envelope = parseEnvelope(envelopeJson);
  for (const entity of BACKUP_ENTITIES) {
    const values = envelope[entity];
    if (!Array.isArray(values)) throw createRecordError(entity);
    await emitRecords(entity, values);
  }
  return parseSettings(envelope.settings);
}

function parseEnvelope(json: string) {
  const schema = z.looseObject({ formatVersion: z.int().positive() });
  // trimStart removes a byte order mark.
  const { data, error } = schema.safeParse(parseJson(json.trimStart()));
  if (error) throw new AppError("backup_not_recognized", "formatVersion is missing", {}, error);
  assertNotNewer(data.formatVersion);
  return data;
}

function assertNotNewer(formatVersion: number): void {
  if (formatVersion > FORMAT_VERSION) {
    throw new AppError(
      "backup_too_new",
      `formatVersion ${formatVersion} exceeds FORMAT_VERSION ${FORMAT_VERSION}`,
    );
  }
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new AppError("backup_json_invalid", `${LIBRARY_FILE_NAME} is not valid JSON`, {}, error);
  }
}
