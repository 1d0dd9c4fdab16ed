import { StyleSheet } from "react-native";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";

import { useSaveToast } from "../../hooks/useSaveToast";
import { useTextActions } from "../../hooks/reader/useTextActions";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDependencies } from "../../hooks/useDependencies";
import { saveArticleQuote } from "../../services/reader/saveArticleQuote";
import { DURATION_MS, RADIUS, SPACE } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import type { ReaderArticle } from "../../types/reader";
import { LabeledButton } from "../LabeledButton";

type TextSelectionBarProps = {
  article: ReaderArticle;
  text: string;
  bottomInset: number;
  onDone: () => void;
};

/** Stands beside the system's selection menu. Adding items to that menu would remove Look Up. */
export function TextSelectionBar({ article, text, bottomInset, onDone }: TextSelectionBarProps) {
  const styles = useStyles();
  const dependencies = useDependencies();
  const { copyText } = useTextActions();
  const showSaveToast = useSaveToast();
  const [saveQuote] = useAsyncAction(async () => {
    showSaveToast(await saveArticleQuote(dependencies, article, text), "Quote saved");
    onDone();
  });

  function copySelection() {
    copyText(text);
    onDone();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(DURATION_MS.short)}
      exiting={FadeOut.duration(DURATION_MS.short)}
      style={[styles.bar, { bottom: bottomInset + SPACE.lg }]}
    >
      <LabeledButton
        label="Copy"
        icon="copy-outline"
        variant="plain"
        isCompact
        onPress={copySelection}
      />
      <LabeledButton label="Save as quote" icon="chatbox-outline" isCompact onPress={saveQuote} />
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    bar: {
      position: "absolute",
      maxWidth: "94%",
      alignSelf: "center",
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "center",
      gap: SPACE.xs,
      padding: SPACE.xs,
      borderRadius: RADIUS.lg,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: "0 4px 20px rgba(0, 0, 0, 0.18)",
    },
  }),
);
