import { formatBytes } from "../../services/format";
import { useGetStorageUsageQuery } from "../../store/backupApi";
import type { StorageCategory } from "../../types/backup";
import { ListRow } from "../ListRow";
import { RowGroup } from "../RowGroup";

const CATEGORIES: { category: StorageCategory; title: string }[] = [
  { category: "database", title: "Text and search index" },
  { category: "link", title: "Page images and previews" },
  { category: "image", title: "Images" },
  { category: "file", title: "Files" },
  { category: "audio", title: "Audio" },
  { category: "backups", title: "Backups" },
  { category: "temporary", title: "Temporary files" },
];

export function StorageSection() {
  const { data: usage, isError, refetch } = useGetStorageUsageQuery();
  if (!usage) {
    return (
      <RowGroup title="Storage used">
        {isError ? (
          <ListRow title="Couldn't measure storage" subtitle="Tap to try again" onPress={refetch} />
        ) : (
          <ListRow title="Measuring…" color="textMuted" />
        )}
      </RowGroup>
    );
  }
  const totalBytes = Object.values(usage).reduce((total, sizeBytes) => total + sizeBytes);
  return (
    <RowGroup title="Storage used">
      {CATEGORIES.filter(({ category }) => usage[category] > 0).map(({ category, title }) => (
        <ListRow key={category} title={title} value={formatBytes(usage[category])} />
      ))}
      <ListRow title="Total" value={formatBytes(totalBytes)} />
    </RowGroup>
  );
}
