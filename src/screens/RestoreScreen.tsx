import { IconButton } from "../components/IconButton";
import { ListRow } from "../components/ListRow";
import { RowGroup } from "../components/RowGroup";
import { ScreenLayout, ScrollBody } from "../components/ScreenLayout";
import { QueryFallback } from "../components/StatusMessage";
import { TitleBar } from "../components/TitleBar";
import { useRestoreActions } from "../hooks/backup/useRestoreActions";
import { describeBackup, formatBackupTime } from "../services/backup/describeBackup";
import { useListBackupsQuery } from "../store/backupApi";

export function RestoreScreen() {
  const query = useListBackupsQuery();
  const { restoreFile, restoreBackup, removeBackup } = useRestoreActions();
  const backups = query.data;

  return (
    <ScreenLayout>
      <TitleBar title="Restore" hasBackButton />
      {backups ? (
        <ScrollBody>
          <RowGroup footnote="Restoring replaces your library. To add a backup's items to it instead, use Import in Settings.">
            <ListRow
              icon="folder-open-outline"
              title="Choose a file"
              subtitle="A zip file exported from Tuckleaf"
              onPress={restoreFile}
            />
          </RowGroup>
          <RowGroup title="Backups on this phone">
            {backups.length === 0 && (
              <ListRow title="No backups yet" subtitle="Make one with Backup now in Settings." />
            )}
            {backups.map((backup) => (
              <ListRow
                key={backup.id}
                title={formatBackupTime(backup)}
                subtitle={describeBackup(backup)}
                onPress={() => restoreBackup(backup)}
                trailing={
                  <IconButton
                    icon="trash-outline"
                    color="textMuted"
                    label={`Delete the backup from ${formatBackupTime(backup)}`}
                    onPress={() => removeBackup(backup)}
                  />
                }
              />
            ))}
          </RowGroup>
        </ScrollBody>
      ) : (
        <QueryFallback query={query} />
      )}
    </ScreenLayout>
  );
}
