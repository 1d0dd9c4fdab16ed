import { View, type ViewProps } from "react-native";

import { SPACE } from "../theme/tokens";

type FlexProps = ViewProps & {
  gap?: keyof typeof SPACE;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
};

export function Column({ gap, isFlexible, style, ...props }: FlexProps) {
  return <View style={[gap && { gap: SPACE[gap] }, isFlexible && { flex: 1 }, style]} {...props} />;
}

export function Row({ isWrapping, style, ...props }: FlexProps & { isWrapping?: boolean }) {
  const flexWrap = isWrapping ? "wrap" : "nowrap";
  return (
    <Column style={[{ flexDirection: "row", alignItems: "center", flexWrap }, style]} {...props} />
  );
}
