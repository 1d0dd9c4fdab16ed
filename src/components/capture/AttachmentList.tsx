import { Image } from "expo-image";
import { StyleSheet } from "react-native";

import { getDefaultFileTitle } from "../../services/capture/fileItems";
import { useDependencies } from "../../hooks/useDependencies";
import { getFileItemType, getFileMimeType } from "../../services/files/mediaTypes";
import { formatDuration } from "../../services/format";
import { RADIUS } from "../../theme/tokens";
import type { CapturedFile } from "../../types/capture";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { getFileLabel, ITEM_TYPE_DISPLAY } from "../library/itemPresentation";
import { ListRow } from "../ListRow";
import { RowGroup } from "../RowGroup";

/** The files that a form is about to save, each with a button that removes it. */
export function AttachmentList({
  files,
  onChange,
}: {
  files: CapturedFile[];
  onChange: (files: CapturedFile[]) => void;
}) {
  if (files.length === 0) return null;
  return (
    <RowGroup>
      {files.map((file, index) => (
        <AttachmentRow
          key={`${index}:${file.uri}`}
          file={file}
          onRemove={() => onChange(files.filter((other) => other !== file))}
        />
      ))}
    </RowGroup>
  );
}

function AttachmentRow({ file, onRemove }: { file: CapturedFile; onRemove: () => void }) {
  const { getNow } = useDependencies();
  const mimeType = getFileMimeType(file);
  const type = getFileItemType(mimeType);
  const title = getDefaultFileTitle(file, getNow());
  return (
    <ListRow
      title={title}
      subtitle={
        file.durationSec === undefined
          ? getFileLabel({ ...file, mimeType })
          : formatDuration(file.durationSec)
      }
      leading={
        type === "image" ? (
          <Image source={file.uri} cachePolicy="none" style={styles.preview} />
        ) : (
          <Icon name={ITEM_TYPE_DISPLAY[type].icon} color="primary" />
        )
      }
      trailing={
        <IconButton icon="close" label={`Remove ${title}`} color="textMuted" onPress={onRemove} />
      }
    />
  );
}

const styles = StyleSheet.create({ preview: { width: 48, height: 48, borderRadius: RADIUS.sm } });
