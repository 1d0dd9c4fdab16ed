import type { PropsWithChildren } from "react";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";

import { LIST_END_PADDING, RADIUS, SPACE } from "../theme/tokens";
import { createStyleHook, useTheme } from "../theme/useTheme";
import { LabeledButton } from "./LabeledButton";
import { Icon, type IconName } from "./Icon";
import { Typography } from "./Typography";

type StatusMessageProps = PropsWithChildren<{ icon: IconName; title: string; message?: string }>;

/** An empty, error or offline state that fills its parent. `children` are the next steps. */
export function StatusMessage({ icon, title, message, children }: StatusMessageProps) {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={34} color="primary" />
      </View>
      <Typography role="heading" variant="title" style={styles.text}>
        {title}
      </Typography>
      {message ? (
        <Typography color="textMuted" style={styles.text}>
          {message}
        </Typography>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

/** Stands in for a query's data: a spinner while it loads, and Retry after an error. */
export function QueryFallback({ query }: { query: { isError: boolean; refetch: () => unknown } }) {
  const styles = useStyles();
  const { colors } = useTheme();
  if (!query.isError) {
    return (
      <ActivityIndicator
        accessibilityLabel="Loading"
        color={colors.primary}
        style={styles.container}
      />
    );
  }
  return (
    <StatusMessage
      icon="alert-circle-outline"
      title="Couldn't load this"
      message="Nothing in your library was changed."
    >
      <LabeledButton label="Retry" onPress={query.refetch} />
    </StatusMessage>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: "center",
      justifyContent: "center",
      gap: SPACE.sm,
      padding: SPACE.xl,
      paddingBottom: LIST_END_PADDING,
    },
    iconCircle: {
      width: 76,
      height: 76,
      alignItems: "center",
      justifyContent: "center",
      marginBottom: SPACE.sm,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.primaryContainer,
    },
    text: { width: "100%", maxWidth: 340, textAlign: "center" },
    actions: { width: "100%", maxWidth: 280, gap: SPACE.sm, marginTop: SPACE.lg },
  }),
);
