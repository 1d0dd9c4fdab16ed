import { StyleSheet } from "react-native";

import { getDomain } from "../../services/links/webUrls";
import type { Footnote } from "../../services/reader/parseReaderMessage";
import { SPACE } from "../../theme/tokens";
import type { ReaderLink } from "../../types/reader";
import { ListRow } from "../ListRow";
import { BottomSheet } from "../overlays/BottomSheet";
import { Typography } from "../Typography";

type FootnoteSheetProps = {
  footnote: Footnote;
  onLinkPress: (link: ReaderLink) => void;
  onClose: () => void;
};

/** Shows a note over the text, so that the reading position does not change. */
export function FootnoteSheet({ footnote, onLinkPress, onClose }: FootnoteSheetProps) {
  return (
    <BottomSheet
      title={`Note ${footnote.marker}`}
      onClose={onClose}
      isPadded={false}
      hasScrim={false}
    >
      <Typography variant="reading" selectable style={styles.text}>
        {footnote.text}
      </Typography>
      {footnote.links.map((link, index) => (
        <ListRow
          key={index}
          title={link.label || link.url}
          subtitle={getDomain(link.url)}
          icon="link-outline"
          onPress={() => {
            onClose();
            onLinkPress(link);
          }}
        />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
