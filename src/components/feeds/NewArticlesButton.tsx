import { StyleSheet } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";

import { formatCount } from "../../services/format";
import { DURATION_MS, RADIUS, SPACE } from "../../theme/tokens";
import { LabeledButton } from "../LabeledButton";

/** Floats over the top of an article list. */
export function NewArticlesButton({ count, onPress }: { count: number; onPress: () => void }) {
  return (
    <Animated.View entering={FadeInUp.duration(DURATION_MS.medium)} style={styles.container}>
      <LabeledButton
        label={formatCount(count, "new article")}
        icon="arrow-up"
        isCompact
        onPress={onPress}
        style={styles.button}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", top: SPACE.xs, alignSelf: "center" },
  button: { paddingHorizontal: SPACE.lg, borderRadius: RADIUS.pill },
});
