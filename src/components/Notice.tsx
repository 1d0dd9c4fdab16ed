import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { RADIUS, SPACE } from "../theme/tokens";
import { createStyleHook } from "../theme/useTheme";
import { Column, Row } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { Typography } from "./Typography";

type NoticeProps = PropsWithChildren<{ message: string; icon?: IconName; isError?: boolean }>;

/** An inline explanation or error. `children` are its action buttons. */
export function Notice({ message, icon, isError, children }: NoticeProps) {
  const styles = useStyles();
  const color = isError ? "danger" : "textMuted";
  const defaultIcon = isError ? "alert-circle-outline" : "information-circle-outline";
  useAnnouncement(isError ? message : null);
  return (
    <Row gap="sm" style={styles.notice}>
      <Icon name={icon ?? defaultIcon} size={20} color={color} />
      <Column isFlexible style={styles.message}>
        <Typography role={isError ? "alert" : undefined} variant="caption" color={color}>
          {message}
        </Typography>
      </Column>
      {children}
    </Row>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    notice: {
      paddingLeft: SPACE.md,
      paddingRight: SPACE.sm,
      borderRadius: RADIUS.md,
      backgroundColor: colors.surfaceMuted,
    },
    message: { paddingVertical: SPACE.md },
  }),
);
