import { StyleSheet } from "react-native";

import { RADIUS } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import { Row } from "../Flex";
import { IconButton } from "../IconButton";
import { Typography } from "../Typography";

type StepperProps = {
  /** Completes the buttons' labels, as in "Increase text size". */
  name: string;
  value: number;
  range: { min: number; max: number; step: number };
  onChange: (value: number) => void;
};

export function Stepper({ name, value, range: { min, max, step }, onChange }: StepperProps) {
  const styles = useStyles();
  const fractionDigits = Number.isInteger(step) ? 0 : 1;
  const valueText = value.toFixed(fractionDigits);

  function changeValue(offset: number) {
    onChange(Number(Math.min(max, Math.max(min, value + offset)).toFixed(fractionDigits)));
  }

  return (
    <Row style={styles.track}>
      <IconButton
        icon="remove"
        label={`Decrease ${name}`}
        isDisabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <Typography
        variant="label"
        accessibilityLiveRegion="polite"
        aria-label={`${name} ${valueText}`}
      >
        {valueText}
      </Typography>
      <IconButton
        icon="add"
        label={`Increase ${name}`}
        isDisabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </Row>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    track: {
      justifyContent: "space-between",
      borderRadius: RADIUS.md,
      backgroundColor: colors.surfaceMuted,
    },
  }),
);
