import { Image } from "expo-image";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useDependencies } from "../../hooks/useDependencies";
import { DURATION_MS } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import type { ItemSummary } from "../../types/items";
import { Icon } from "../Icon";
import { ITEM_TYPE_DISPLAY } from "./itemPresentation";
import { Shimmer } from "./Shimmer";

type ItemThumbnailProps = {
  item: ItemSummary;
  style: StyleProp<ViewStyle>;
  contentFit?: "cover" | "contain";
};

/** The stored thumbnail, or a placeholder with the type's icon. */
export function ItemThumbnail({ item, style, contentFit = "cover" }: ItemThumbnailProps) {
  const styles = useStyles();
  const { fileStore } = useDependencies();
  return (
    <View style={[styles.frame, style]}>
      {item.thumbnailPath ? (
        <Image
          source={fileStore.getUri(item.thumbnailPath)}
          accessibilityLabel="Thumbnail"
          recyclingKey={item.id}
          contentFit={contentFit}
          cachePolicy="memory"
          transition={DURATION_MS.medium}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          {item.extractStatus === "pending" && <Shimmer />}
          <Icon name={ITEM_TYPE_DISPLAY[item.type].icon} size={26} />
        </>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    frame: {
      alignItems: "center",
      justifyContent: "center",
      overflow: "hidden",
      backgroundColor: colors.surfaceMuted,
    },
  }),
);
