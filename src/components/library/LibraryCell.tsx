import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { useEntranceStyle } from "../../hooks/library/useEntranceStyle";
import { useItemToggles } from "../../hooks/library/useItemToggles";
import { useDependencies } from "../../hooks/useDependencies";
import { RADIUS, SPACE } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import type { ItemSummary } from "../../types/items";
import { LabeledButton } from "../LabeledButton";
import { Icon } from "../Icon";
import { Surface } from "../Surface";
import { SwipeRow } from "../SwipeRow";
import { Touchable } from "../Touchable";
import { getSourceLabel, getStatusLabel } from "./itemPresentation";
import { RowContent } from "./RowContent";
import { TileContent } from "./TileContent";

export const CELL_MARGIN = 6;

type LibraryCellProps = {
  item: ItemSummary;
  isGrid: boolean;
  isOnline: boolean;
  /** Undefined outside multi-select. */
  isSelected: boolean | undefined;
  onPress: (itemId: string) => void;
  onLongPress: (itemId: string) => void;
};

export const LibraryCell = memo(function LibraryCell({
  item,
  isGrid,
  isOnline,
  isSelected,
  onPress,
  onLongPress,
}: LibraryCellProps) {
  const styles = useStyles();
  const { getNow } = useDependencies();
  const { favoriteAction, readAction, retryFetch } = useItemToggles(item);
  const entranceStyle = useEntranceStyle(item.createdAt);
  const statusLabel = getStatusLabel(item, getNow(), isOnline);
  const isSelecting = isSelected !== undefined;
  const labels = [
    item.title,
    getSourceLabel(item),
    statusLabel,
    item.favorite && "Favorite",
    ...item.tagNames,
  ];

  const button = (
    <Touchable
      aria-label={labels.filter(Boolean).join(", ")}
      aria-selected={isSelected}
      accessibilityActions={[{ name: "longpress", label: "Select" }]}
      onAccessibilityAction={() => onLongPress(item.id)}
      onPress={() => onPress(item.id)}
      onLongPress={() => onLongPress(item.id)}
      delayLongPress={350}
      pressedScale={0.985}
    >
      {isGrid ? (
        <TileContent item={item} statusLabel={statusLabel} />
      ) : (
        <RowContent item={item} title={item.title} detail={statusLabel} />
      )}
      {isSelecting && (
        <View style={[styles.checkbox, isSelected && styles.checkedBox]}>
          {isSelected && <Icon name="checkmark" size={16} color="onPrimary" />}
        </View>
      )}
    </Touchable>
  );

  return (
    <Animated.View style={[styles.cell, entranceStyle]}>
      <Surface style={isSelected && styles.selectedSurface}>
        {isGrid ? (
          button
        ) : (
          <SwipeRow
            leftAction={isSelecting ? undefined : favoriteAction}
            rightAction={isSelecting ? undefined : readAction}
          >
            {button}
          </SwipeRow>
        )}
        {item.extractStatus === "failed" && (
          <LabeledButton
            label="Retry"
            icon="refresh"
            variant="tonal"
            isCompact
            onPress={retryFetch}
            style={styles.retryButton}
          />
        )}
      </Surface>
    </Animated.View>
  );
});

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    cell: { padding: CELL_MARGIN },
    selectedSurface: { borderColor: colors.primary, boxShadow: `0 0 0 1.5px ${colors.primary}` },
    checkbox: {
      position: "absolute",
      top: SPACE.sm,
      right: SPACE.sm,
      width: 24,
      height: 24,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADIUS.pill,
      borderWidth: 1.5,
      borderColor: colors.textMuted,
      backgroundColor: colors.surface,
    },
    checkedBox: { borderColor: colors.surface, backgroundColor: colors.primary },
    retryButton: { margin: SPACE.md, marginTop: 0 },
  }),
);
