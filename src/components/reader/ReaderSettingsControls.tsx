import type { PropsWithChildren } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useSetting } from "../../hooks/useSetting";
import {
  READER_LINE_HEIGHT_RANGE,
  READER_SIZE_RANGE,
} from "../../services/settings/defaultSettings";
import type { ReaderSettings } from "../../types/settings";
import { Column, Row } from "../Flex";
import { SegmentedControl } from "../SegmentedControl";
import { Typography } from "../Typography";
import { Stepper } from "./Stepper";

const FONT_OPTIONS = [
  { value: "serif", label: "Serif" },
  { value: "sans", label: "Sans" },
] as const;

const THEME_OPTIONS = [
  { value: null, label: "Auto" },
  { value: "light", label: "Light" },
  { value: "sepia", label: "Sepia" },
  { value: "dark", label: "Dark" },
] as const;

const WIDTH_OPTIONS = [
  { value: "narrow", label: "Narrow" },
  { value: "wide", label: "Wide" },
] as const;

const LABEL_WIDTH = 84;

/** The five reading settings, without outer padding. */
export function ReaderSettingsControls() {
  const [settings, setSettings] = useSetting("reader");

  function bindSetting<Key extends keyof ReaderSettings>(key: Key) {
    return {
      value: settings[key],
      onChange: (value: ReaderSettings[Key]) => setSettings({ ...settings, [key]: value }),
    };
  }

  return (
    <Column gap="sm">
      <ReaderOption label="Font">
        <SegmentedControl label="Font" options={FONT_OPTIONS} {...bindSetting("font")} />
      </ReaderOption>
      <ReaderOption label="Size">
        <Stepper name="text size" range={READER_SIZE_RANGE} {...bindSetting("size")} />
      </ReaderOption>
      <ReaderOption label="Line height">
        <Stepper
          name="line height"
          range={READER_LINE_HEIGHT_RANGE}
          {...bindSetting("lineHeight")}
        />
      </ReaderOption>
      <ReaderOption label="Theme" minControlWidth={220}>
        <SegmentedControl label="Theme" options={THEME_OPTIONS} {...bindSetting("theme")} />
      </ReaderOption>
      <ReaderOption label="Width">
        <SegmentedControl label="Width" options={WIDTH_OPTIONS} {...bindSetting("width")} />
      </ReaderOption>
    </Column>
  );
}

type ReaderOptionProps = PropsWithChildren<{ label: string; minControlWidth?: number }>;

/** Spare width goes to the label first, which aligns the controls. Without any, the control wraps. */
function ReaderOption({ label, minControlWidth = 180, children }: ReaderOptionProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="xs" isWrapping>
      <Typography variant="label" style={[styles.label, { maxWidth: LABEL_WIDTH * fontScale }]}>
        {label}
      </Typography>
      <View style={[styles.control, { flexBasis: minControlWidth * fontScale }]}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 100 },
  control: { flexGrow: 1, flexShrink: 1 },
});
