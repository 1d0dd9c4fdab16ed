import type { PropsWithChildren } from "react";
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
}>;

/** A screen's heading. `children` are its action buttons. */
export function TitleBar({ title, subtitle, hasBackButton, children }: TitleBarProps) {
  const navigation = useAppNavigation();
  return (
    <Row style={[styles.bar, hasBackButton && styles.barWithBackButton]}>
      {hasBackButton && <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />}
      <Column isFlexible>
        {title ? (
          <Typography
            role="heading"
            variant={hasBackButton ? "title" : "display"}
            numberOfLines={1}
          >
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
  barWithBackButton: { paddingLeft: SPACE.xs },
});
