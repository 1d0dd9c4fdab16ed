import type { BackupErrorCode } from "../../types/backup";
import type { ErrorMessages } from "../../types/errors";

export const BACKUP_ERROR_MESSAGES: ErrorMessages<BackupErrorCode> = {
  backup_corrupt: "This zip file is damaged or incomplete.",
};
