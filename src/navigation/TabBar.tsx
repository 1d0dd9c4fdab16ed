import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { findFocusedRoute } from "@react-navigation/native";
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "../components/Icon";
import { Touchable } from "../components/Touchable";
import { Typography } from "../components/Typography";
import { usePausedWatcherCount } from "../hooks/usePausedWatcherCount";
import { formatCount } from "../services/format";
import { useAppDispatch, useAppSelector } from "../store/createStore";
import { openCapture } from "../store/sessionSlice";
import { BOTTOM_BAR_HEIGHT, MAX_CONTENT_WIDTH, RADIUS } from "../theme/tokens";
import { createStyleHook } from "../theme/useTheme";
import type { TabParamList } from "../types/navigation";

const TAB_ICONS = {
  Library: "library",
  Collections: "albums",
  Feeds: "newspaper",
  More: "ellipsis-horizontal",
} as const;

const CAPTURE_BUTTON_INDEX = 2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isSelecting = useAppSelector((appState) => appState.session.isSelecting);
  const pausedCount = usePausedWatcherCount();
  const focusedParams: { collectionId?: string } | undefined = findFocusedRoute(state)?.params;
  if (isSelecting) return null;

  function selectTab({ key, name }: { key: string; name: string }, isSelected: boolean) {
    // On the selected tab, this event scrolls its list to the top or pops its stack.
    navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <Fragment key={route.key}>
            {index === CAPTURE_BUTTON_INDEX && (
              <Touchable
                aria-label="New capture"
                onPress={() => dispatch(openCapture({ collectionId: focusedParams?.collectionId }))}
                pressedScale={0.9}
                style={styles.captureButton}
              >
                <Icon name="add" size={30} color="onPrimary" />
              </Touchable>
            )}
            <TabButton
              name={route.name as keyof TabParamList}
              isSelected={state.index === index}
              badgeLabel={
                route.name === "More" && pausedCount > 0
                  ? formatCount(pausedCount, "paused watcher")
                  : null
              }
              onPress={() => selectTab(route, state.index === index)}
            />
          </Fragment>
        ))}
      </View>
    </View>
  );
}

type TabButtonProps = {
  name: keyof TabParamList;
  isSelected: boolean;
  badgeLabel: string | null;
  onPress: () => void;
};

function TabButton({ name, isSelected, badgeLabel, onPress }: TabButtonProps) {
  const styles = useStyles();
  const color = isSelected ? "primary" : "textMuted";
  return (
    <Touchable
      role="tab"
      aria-label={badgeLabel ? `${name}, ${badgeLabel}` : name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={24}
          color={color}
        />
        {badgeLabel ? <View style={styles.badge} /> : null}
      </View>
      <Typography variant="tab" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {name}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    bar: {
      alignItems: "center",
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    tabs: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, flexDirection: "row" },
    tab: {
      flex: 1,
      height: BOTTOM_BAR_HEIGHT,
      alignItems: "center",
      justifyContent: "center",
      gap: 2,
    },
    badge: {
      position: "absolute",
      top: 0,
      right: -6,
      width: 10,
      height: 10,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.danger,
    },
    captureButton: {
      width: 60,
      height: 60,
      alignItems: "center",
      justifyContent: "center",
      marginTop: -18,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.primary,
      boxShadow: "0 4px 12px rgba(16, 32, 46, 0.28)",
    },
  }),
);
