import { format } from "date-fns/format";

import type { BackupKind, BackupRecord } from "../../types/backup";
import { formatBytes, formatCount, formatDate, joinDetails } from "../format";

const KIND_LABELS: Record<BackupKind, string> = {
  manual: "Manual",
  automatic: "Automatic",
  safety: "Before restore",
};

/** Returns "Mar 5, 2024, 9:00 AM". */
export function formatBackupTime({ createdAt }: BackupRecord): string {
  return `${formatDate(createdAt)}, ${format(createdAt, "p")}`;
}

/** Returns "Automatic · 12 items · 3 MB". */
export function describeBackup({ kind, itemCount, sizeBytes }: BackupRecord): string {
  return joinDetails(KIND_LABELS[kind], formatCount(itemCount, "item"), formatBytes(sizeBytes));
}
