import { type PropsWithChildren, type ReactNode, use, useEffect, useRef, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { useEchoedText } from "../hooks/useEchoedText";
import { FieldFocusContext } from "../hooks/useFocusedFieldScroll";
import { FONTS, RADIUS, SPACE } from "../theme/tokens";
import { createStyleHook, useTheme } from "../theme/useTheme";
import { Column } from "./Flex";
import { Typography } from "./Typography";

export const URL_INPUT_PROPS = {
  inputMode: "url",
  autoCapitalize: "none",
  autoCorrect: false,
} satisfies TextInputProps;

type TextFieldProps = Omit<TextInputProps, "onFocus" | "onBlur"> & {
  label: string;
  error?: string | null;
  /** A control inside the field's border, such as Paste. */
  trailing?: ReactNode;
  /** Content under the field, which stays visible with it above the keyboard. */
  accessory?: ReactNode;
};

export function TextField(fieldProps: TextFieldProps) {
  const { label, error, trailing, accessory, style, ...props } = fieldProps;
  const textProps = useEchoedText(fieldProps);
  const styles = useStyles();
  const { colors } = useTheme();
  const revealField = use(FieldFocusContext);
  const containerRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (error) revealField(containerRef);
  }, [error, revealField]);

  return (
    <View ref={containerRef} collapsable={false}>
      <LabeledControl label={label} error={error}>
        <View
          style={[
            styles.frame,
            isFocused && styles.focusedFrame,
            Boolean(error) && styles.invalidFrame,
          ]}
        >
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.primary}
            {...props}
            {...textProps}
            onFocus={() => {
              setIsFocused(true);
              revealField(containerRef);
            }}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, props.multiline && styles.multilineInput, style]}
          />
          {trailing}
        </View>
        {accessory}
      </LabeledControl>
    </View>
  );
}

/** A form control with its label above and its error below. */
export function LabeledControl({
  label,
  error,
  children,
}: PropsWithChildren<{ label: string; error?: string | null }>) {
  useAnnouncement(error);
  return (
    <Column gap="sm">
      <Typography variant="label" color="textMuted">
        {label}
      </Typography>
      {children}
      {error ? (
        <Typography role="alert" variant="caption" color="danger">
          {error}
        </Typography>
      ) : null}
    </Column>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    frame: {
      flexDirection: "row",
      alignItems: "center",
      borderRadius: RADIUS.md,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    focusedFrame: { borderColor: colors.primary },
    invalidFrame: { borderColor: colors.danger },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      paddingHorizontal: 14,
      paddingVertical: SPACE.md,
      fontFamily: FONTS.sans,
      fontSize: 16,
      color: colors.text,
    },
    multilineInput: { minHeight: 112, maxHeight: 220, textAlignVertical: "top" },
  }),
);
