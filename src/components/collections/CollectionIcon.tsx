import { StyleSheet, View } from "react-native";

import { RADIUS } from "../../theme/tokens";
import { Icon } from "../Icon";

export function CollectionIcon({ color }: { color: string }) {
  return (
    <View style={[styles.tile, { backgroundColor: color }]}>
      <Icon name="albums" size={20} color="surface" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 42,
    height: 42,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.md,
  },
});
