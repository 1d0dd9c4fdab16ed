import { useBackupActions } from "../../hooks/backup/useBackupActions";
import { useImport } from "../../hooks/backup/useImport";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useSetting } from "../../hooks/useSetting";
import { formatBackupTime } from "../../services/backup/describeBackup";
import { MAX_AUTOMATIC_BACKUPS } from "../../services/backup/localBackups";
import { useGetAutomaticBackupErrorQuery, useListBackupsQuery } from "../../store/backupApi";
import { Column } from "../Flex";
import { ListRow } from "../ListRow";
import { Notice } from "../Notice";
import { PaddedRow, RowGroup } from "../RowGroup";
import { SegmentedControl } from "../SegmentedControl";
import { Typography } from "../Typography";

const SCHEDULE_OPTIONS = [
  { value: "off", label: "Off" },
  { value: "daily", label: "Daily" },
  { value: "weekly", label: "Weekly" },
] as const;

export function BackupSection() {
  const navigation = useAppNavigation();
  const { startBackup, startLibraryExport, startNotesExport } = useBackupActions();
  const startImport = useImport();
  const backups = useListBackupsQuery().data;
  const latestBackup = backups?.[0];
  const status = latestBackup ? `Latest: ${formatBackupTime(latestBackup)}` : "No backups yet";

  return (
    <Column gap="xl">
      <RowGroup
        title="Backup"
        footnote={`The last ${MAX_AUTOMATIC_BACKUPS} automatic backups are kept. Backups stay on this phone and are deleted with the app, so export a copy to keep somewhere else.`}
      >
        <ListRow
          icon="archive-outline"
          title="Backup now"
          subtitle={backups && status}
          onPress={startBackup}
        />
        <ScheduleRow />
        <ListRow
          icon="time-outline"
          title="Restore"
          hasChevron
          onPress={() => navigation.navigate("Restore")}
        />
      </RowGroup>
      <RowGroup title="Export and import">
        <ListRow
          icon="share-outline"
          title="Export"
          subtitle="Your whole library as one zip file"
          onPress={startLibraryExport}
        />
        <ListRow
          icon="document-text-outline"
          title="Export notes"
          subtitle="One Markdown file for each note"
          onPress={startNotesExport}
        />
        <ListRow
          icon="download-outline"
          title="Import"
          subtitle="From Tuckleaf, Pocket, Instapaper, Raindrop or a browser's bookmarks"
          onPress={startImport}
        />
      </RowGroup>
    </Column>
  );
}

function ScheduleRow() {
  const [schedule, setSchedule] = useSetting("automaticBackup");
  const lastError = useGetAutomaticBackupErrorQuery().data;
  return (
    <PaddedRow>
      <Typography>Automatic backup</Typography>
      <SegmentedControl
        label="Automatic backup"
        options={SCHEDULE_OPTIONS}
        value={schedule}
        onChange={setSchedule}
      />
      {lastError && schedule !== "off" ? (
        <Notice isError message={`The last automatic backup failed. ${lastError}`} />
      ) : null}
    </PaddedRow>
  );
}
