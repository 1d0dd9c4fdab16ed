import { useState } from "react";
import type { TextInputProps } from "react-native";

type ControlledProps = Pick<TextInputProps, "value" | "onChangeText">;

/**
 * Shows typed text until `props` is next replaced. In a sheet, a parent's new `value` arrives one
 * commit late, and TextInput would revert each keystroke natively, which breaks autocorrect and IMEs.
 */
export function useEchoedText(props: ControlledProps): ControlledProps {
  const [echo, setEcho] = useState<{ text: string; props: ControlledProps } | null>(null);
  return {
    value: echo?.props === props ? echo.text : props.value,
    onChangeText(text) {
      setEcho({ text, props });
      props.onChangeText?.(text);
    },
  };
}
