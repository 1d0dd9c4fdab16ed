import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { BrowserSession } from "../../hooks/browser/useBrowserSession";
import type { PageSaving } from "../../hooks/browser/usePageSaving";
import { useTextActions } from "../../hooks/reader/useTextActions";
import { BOTTOM_BAR_HEIGHT, MAX_CONTENT_WIDTH } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import { Row } from "../Flex";
import { IconButton } from "../IconButton";
import { SaveButton } from "./SaveButton";
import { ToolbarSpinner } from "../reader/ToolbarSpinner";

type BrowserToolbarProps = {
  session: BrowserSession;
  saving: PageSaving;
  isReaderOpening: boolean;
  onReaderPress: () => void;
  onMenuPress: () => void;
};

export function BrowserToolbar({
  session,
  saving,
  isReaderOpening,
  onReaderPress,
  onMenuPress,
}: BrowserToolbarProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { shareText } = useTextActions();
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <Row style={styles.buttons}>
        <IconButton
          icon="chevron-back"
          label="Previous page"
          isDisabled={!session.canGoBack}
          onPress={session.goBack}
        />
        <IconButton
          icon="chevron-forward"
          label="Next page"
          isDisabled={!session.canGoForward}
          onPress={session.goForward}
        />
        {isReaderOpening ? (
          <ToolbarSpinner label="Opening reader" />
        ) : (
          <IconButton
            icon="reader-outline"
            label="Reader"
            isDisabled={!session.hasContent}
            onPress={onReaderPress}
          />
        )}
        <SaveButton saving={saving} onSavedPress={onMenuPress} />
        <IconButton icon="share-outline" label="Share" onPress={() => shareText(session.url)} />
        <IconButton icon="ellipsis-horizontal" label="More actions" onPress={onMenuPress} />
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    bar: {
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    buttons: {
      width: "100%",
      maxWidth: MAX_CONTENT_WIDTH,
      height: BOTTOM_BAR_HEIGHT,
      alignSelf: "center",
      justifyContent: "space-around",
    },
  }),
);
