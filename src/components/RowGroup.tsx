import { Children, Fragment, isValidElement, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "../theme/tokens";
import { createStyleHook } from "../theme/useTheme";
import { Column } from "./Flex";
import { Surface } from "./Surface";
import { Typography } from "./Typography";

/** A card of rows with separators, an optional heading above and an optional note below. */
export function RowGroup({
  title,
  footnote,
  children,
}: PropsWithChildren<{ title?: string; footnote?: string }>) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title ? (
        <Typography role="heading" variant="label" color="textMuted" style={styles.text}>
          {title}
        </Typography>
      ) : null}
      <Surface>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={styles.separator} />}
              {row}
            </Fragment>
          ))}
      </Surface>
      {footnote ? (
        <Typography variant="caption" color="textMuted" style={styles.text}>
          {footnote}
        </Typography>
      ) : null}
    </Column>
  );
}

/** A row of a RowGroup for content that has no padding of its own. */
export function PaddedRow({ children }: PropsWithChildren) {
  return <View style={useStyles().paddedRow}>{children}</View>;
}

/** One row of a virtualized list that looks like part of a RowGroup. */
export function GroupedCell({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    text: { paddingHorizontal: SPACE.xs },
    paddedRow: { gap: SPACE.sm, padding: SPACE.md },
    separator: { height: 1, backgroundColor: colors.border },
    cell: {
      overflow: "hidden",
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    firstCell: {
      borderTopWidth: 1,
      borderTopLeftRadius: RADIUS.lg,
      borderTopRightRadius: RADIUS.lg,
    },
    lastCell: { borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg },
  }),
);
