import { getStorageUsage } from "../services/backup/getStorageUsage";
import { listBackups } from "../services/backup/localBackups";
import { getAutomaticBackupError } from "../services/backup/runAutomaticBackup";
import type { BackupRecord, StorageUsage } from "../types/backup";
import { baseApi, createQueryFn, getPatchedListTag, getTableTag } from "./baseApi";

const backupApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listBackups: build.query<BackupRecord[], void>({
      queryFn: createQueryFn(listBackups),
      providesTags: [getTableTag("backupRecords")],
    }),
    getAutomaticBackupError: build.query<string | null, void>({
      queryFn: createQueryFn(getAutomaticBackupError),
      providesTags: [getTableTag("backupRecords")],
    }),
    getStorageUsage: build.query<StorageUsage, void>({
      queryFn: createQueryFn(getStorageUsage),
      // It measures every file, which is too slow to repeat for each link that is fetched.
      providesTags: [getTableTag("backupRecords"), getPatchedListTag("items")],
    }),
  }),
});

export const { useListBackupsQuery, useGetAutomaticBackupErrorQuery, useGetStorageUsageQuery } =
  backupApi;
