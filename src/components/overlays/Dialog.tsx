import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useRequiredContext } from "../../hooks/useRequiredContext";
import { RADIUS, SPACE } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import { Column } from "../Flex";
import { Typography } from "../Typography";
import { Overlay } from "./Overlay";
import { OverlayProgressContext } from "./OverlayLayer";

type DialogProps = PropsWithChildren<{ title: string; message?: string; onClose: () => void }>;

/** A centered message. `children` are its buttons or other content. */
export function Dialog(props: DialogProps) {
  return (
    <Overlay onClose={props.onClose}>
      <DialogPanel {...props} />
    </Overlay>
  );
}

function DialogPanel({ title, message, children }: DialogProps) {
  const styles = useStyles();
  const progress = useRequiredContext(OverlayProgressContext, "Overlay");
  const zoomStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.94 + 0.06 * progress.get() }],
  }));
  return (
    <Animated.View role="alertdialog" aria-label={title} style={[styles.panel, zoomStyle]}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Column gap="sm">
          <Typography role="heading" variant="title">
            {title}
          </Typography>
          {message ? <Typography color="textMuted">{message}</Typography> : null}
        </Column>
        <Column gap="sm">{children}</Column>
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    panel: {
      width: "88%",
      maxWidth: 380,
      maxHeight: "88%",
      margin: "auto",
      borderRadius: RADIUS.xl,
      backgroundColor: colors.surface,
    },
    content: { gap: SPACE.xl, padding: SPACE.xl },
  }),
);
