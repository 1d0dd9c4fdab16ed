import { StyleSheet, View } from "react-native";
import Animated, { FadeOut } from "react-native-reanimated";

import type { BrowserSession } from "../../hooks/browser/useBrowserSession";
import { getDisplayHost, isSecureUrl } from "../../services/browser/describeAddress";
import { DURATION_MS, RADIUS, SPACE } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import { Row } from "../Flex";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { ProgressLine } from "../ProgressLine";
import { Typography } from "../Typography";

const MAX_FONT_SCALE = 1.3;

export function AddressBar({ session, onClose }: { session: BrowserSession; onClose: () => void }) {
  const styles = useStyles();
  const host = getDisplayHost(session.url);
  const isInsecure = !isSecureUrl(session.url);
  const hasLock = !isInsecure && session.hasContent;
  const label = [host, hasLock && "secure", isInsecure && "not secure"].filter(Boolean).join(", ");
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label="Close browser" onPress={onClose} />
      <Row accessible aria-label={label} gap="xs" isFlexible style={styles.address}>
        {hasLock && <Icon name="lock-closed" size={14} color="text" />}
        {isInsecure && (
          <Typography variant="caption" color="danger" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            Not secure ·
          </Typography>
        )}
        {/* The end of a host names its owner, so a long one loses its start. */}
        <Typography
          numberOfLines={1}
          ellipsizeMode="head"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.host}
        >
          {host}
        </Typography>
      </Row>
      {session.isLoading ? (
        <IconButton icon="stop-circle-outline" label="Stop loading" onPress={session.stopLoading} />
      ) : (
        <IconButton icon="refresh" label="Reload" onPress={session.reloadPage} />
      )}
      {session.isLoading && (
        <Animated.View exiting={FadeOut.duration(DURATION_MS.long)} style={styles.progress}>
          <ProgressLine label="Loading page" progress={session.progress} hasTrack={false} />
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    bar: {
      minHeight: 56,
      flexDirection: "row",
      alignItems: "center",
      gap: SPACE.xs,
      paddingHorizontal: SPACE.xs,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: colors.border,
    },
    address: {
      minHeight: 40,
      justifyContent: "center",
      paddingHorizontal: SPACE.md,
      borderRadius: RADIUS.md,
      backgroundColor: colors.surfaceMuted,
    },
    host: { flexShrink: 1, fontSize: 15 },
    progress: { position: "absolute", left: 0, right: 0, bottom: 0 },
  }),
);
