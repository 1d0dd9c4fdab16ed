export type BackupErrorCode = "backup_corrupt";
