import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useDependencies } from "../../hooks/useDependencies";
import { useWatcherActions } from "../../hooks/useWatcherActions";
import { formatAge, formatCount, joinDetails } from "../../services/format";
import { RADIUS, SPACE } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import type { Watcher } from "../../types/watchers";
import { LabeledButton } from "../LabeledButton";
import { Column, Row } from "../Flex";
import { Notice } from "../Notice";
import { MenuButton } from "../overlays/MenuButton";
import { Surface } from "../Surface";
import { Typography } from "../Typography";
import { WatcherFormSheet } from "./WatcherFormSheet";

export function WatcherCard({ watcher }: { watcher: Watcher }) {
  const { url, filter, intervalHours, lastCheckedAt, lastError, newLinkCount } = watcher;
  const styles = useStyles();
  const { getNow } = useDependencies();
  const { runCheck, isChecking, runResume, confirmDeletion } = useWatcherActions(watcher);
  const [isEditing, setIsEditing] = useState(false);
  const isPaused = watcher.status === "paused";
  const address = url.replace(/^https?:\/\//i, "");

  return (
    <Surface isPadded>
      <Row gap="sm" style={styles.header}>
        <View style={[styles.badge, isPaused && styles.pausedBadge]}>
          <Typography variant="overline" color={isPaused ? "onPrimary" : "primary"}>
            {isPaused ? "Paused" : "Active"}
          </Typography>
        </View>
        <MenuButton
          title={address}
          options={[
            { title: "Edit", icon: "create-outline", onPress: () => setIsEditing(true) },
            { title: "Delete", icon: "trash-outline", color: "danger", onPress: confirmDeletion },
          ]}
        />
      </Row>
      <Column gap="xs">
        <Typography variant="heading" numberOfLines={2}>
          {address}
        </Typography>
        <Typography variant="caption" color="textMuted">
          {joinDetails(`Every ${intervalHours} h`, filter && `links containing “${filter}”`)}
        </Typography>
        <Typography variant="caption" color="textMuted">
          {lastCheckedAt === null
            ? "Not checked yet"
            : joinDetails(
                `Last check: ${formatAge(lastCheckedAt, getNow())}`,
                !lastError && formatCount(newLinkCount, "new link"),
              )}
        </Typography>
      </Column>
      {lastError ? <Notice message={lastError} isError /> : null}
      {isPaused ? (
        <LabeledButton label="Resume" icon="play" isCompact onPress={runResume} />
      ) : (
        <LabeledButton
          label="Check now"
          icon="refresh"
          variant="tonal"
          isCompact
          isBusy={isChecking}
          onPress={runCheck}
        />
      )}
      {isEditing && <WatcherFormSheet watcher={watcher} onClose={() => setIsEditing(false)} />}
    </Surface>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    header: { justifyContent: "space-between", marginVertical: -SPACE.md, marginRight: -SPACE.md },
    badge: {
      paddingHorizontal: SPACE.sm,
      paddingVertical: 3,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.primaryContainer,
    },
    pausedBadge: { backgroundColor: colors.danger },
  }),
);
