import type { BackupEntity } from "../../types/backup";
import { AppError } from "../../types/errors";
import { type EntityRecord, RECORD_SCHEMAS } from "./recordSchemas";

export type RecordBatch = {
  [Entity in BackupEntity]: { entity: Entity; records: EntityRecord<Entity>[] };
}[BackupEntity];

/** Validates `values` and drops unknown fields. `firstIndex` is the array index of the first. */
export function parseRecords(
  entity: BackupEntity,
  values: unknown[],
  firstIndex: number,
): RecordBatch {
  const records = values.map((value, index) => {
    const { data, error } = RECORD_SCHEMAS[entity].safeParse(value);
    if (!error) return data;
    const path = [`${entity}[${firstIndex + index}]`, ...(error.issues[0]?.path ?? [])];
    throw createRecordError(path.join("."), error);
  });
  return { entity, records } as RecordBatch;
}

export function createRecordError(location: string, cause?: unknown): AppError {
  return new AppError("backup_record_invalid", `${location} is invalid`, { location }, cause);
}
