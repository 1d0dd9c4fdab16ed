import type { ReactNode } from "react";
import { StyleSheet, Switch, View } from "react-native";

import { type ColorName, PALETTES, SPACE } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { Column, Row } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";

export type ListRowProps = {
  title: string;
  subtitle?: string;
  /** Short text at the end of the row, such as a count. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** A separate control beside the pressable area. */
  trailing?: ReactNode;
  color?: ColorName;
  hasChevron?: boolean;
  /** Set to true or false to make the row one choice of several. */
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  color,
  hasChevron,
  isChecked,
  isDisabled,
  onPress,
}: ListRowProps) {
  const contentStyle = [styles.content, Boolean(trailing) && styles.contentBeforeControl];
  const content = (
    <>
      {icon && <Icon name={icon} color={color ?? "primary"} />}
      {leading}
      <Column isFlexible>
        <Typography color={color} numberOfLines={2}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" color="textMuted">
            {subtitle}
          </Typography>
        ) : null}
      </Column>
      {value ? <Typography color="textMuted">{value}</Typography> : null}
      {isChecked && <Icon name="checkmark" color="primary" />}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable
          role={isChecked === undefined ? "button" : "radio"}
          aria-label={[title, subtitle, value].filter(Boolean).join(", ")}
          aria-checked={isChecked}
          disabled={isDisabled}
          onPress={() => onPress()}
          pressedScale={1}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing ? <View style={styles.control}>{trailing}</View> : null}
    </Row>
  );
}

type SwitchRowProps = Pick<ListRowProps, "title" | "subtitle" | "icon"> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps) {
  const { colors } = useTheme();
  const trackColor = { false: colors.textMuted, true: colors.primary };
  return (
    <ListRow
      {...props}
      trailing={
        <Switch
          accessibilityLabel={props.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={trackColor}
          thumbColor={PALETTES.light.surface}
          style={styles.switch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  contentBeforeControl: { paddingRight: SPACE.sm },
  control: { paddingRight: SPACE.xs },
  switch: { marginRight: SPACE.md },
});
