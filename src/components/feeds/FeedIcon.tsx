import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { useCachedImage } from "../../hooks/useCachedImage";
import { RADIUS } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import type { Feed } from "../../types/feeds";
import { Typography } from "../Typography";

export const FEED_ICON_SIZE = 30;

/** The feed's own icon, or else the first letter of its title. */
export function FeedIcon({ feed }: { feed: Pick<Feed, "title" | "iconUrl"> }) {
  const styles = useStyles();
  const uri = useCachedImage(feed.iconUrl, { isThumbnail: true });
  const [initial = ""] = feed.title;
  return (
    <View aria-hidden style={styles.frame}>
      {uri ? (
        <Image source={uri} recyclingKey={uri} style={StyleSheet.absoluteFill} />
      ) : (
        <Typography variant="heading" color="accent" allowFontScaling={false}>
          {initial.toUpperCase()}
        </Typography>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    frame: {
      width: FEED_ICON_SIZE,
      height: FEED_ICON_SIZE,
      alignItems: "center",
      justifyContent: "center",
      overflow: "hidden",
      borderRadius: RADIUS.sm,
      backgroundColor: colors.surfaceMuted,
    },
  }),
);
