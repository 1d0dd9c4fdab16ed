import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useAppNavigation } from "../hooks/useAppNavigation";
import { SPACE } from "../theme/tokens";
import { Column, Row } from "./Flex";
import { IconButton } from "./IconButton";
import { Typography } from "./Typography";

type TitleBarProps = PropsWithChildren<{
  title?: string;
  subtitle?: string;
  hasBackButton?: boolean;
  /** A button in the position of the back button. */
  leading?: ReactNode;
}>;

/** A screen's heading. `children` are its action buttons. */
export function TitleBar({ title, subtitle, hasBackButton, leading, children }: TitleBarProps) {
  const navigation = useAppNavigation();
  const isCompact = hasBackButton || leading !== undefined;
  return (
    <Row style={[styles.bar, isCompact && styles.compactBar]}>
      {hasBackButton && <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />}
      {leading}
      <Column isFlexible>
        {title ? (
          <Typography role="heading" variant={isCompact ? "title" : "display"} numberOfLines={1}>
            {title}
          </Typography>
        ) : null}
        {subtitle ? (
          <Typography variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Typography>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 64, paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingVertical: SPACE.sm },
  compactBar: { paddingLeft: SPACE.xs },
});
