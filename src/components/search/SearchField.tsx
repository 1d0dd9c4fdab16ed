import { StyleSheet, TextInput } from "react-native";

import { FONTS, RADIUS, SPACE } from "../../theme/tokens";
import { createStyleHook, useTheme } from "../../theme/useTheme";
import { Row } from "../Flex";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { Touchable } from "../Touchable";
import { Typography } from "../Typography";

const PROMPT = "Search everything";
const MAX_QUERY_LENGTH = 200;

/** Looks like the search field, and opens the Search screen. */
export function SearchLauncher({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={PROMPT}
      onPress={onPress}
      pressedScale={0.99}
      style={[styles.frame, styles.launcher]}
    >
      <Icon name="search-outline" size={19} />
      <Typography color="textMuted" numberOfLines={1}>
        {PROMPT}
      </Typography>
    </Touchable>
  );
}

type SearchFieldProps = { text: string; onChange: (text: string) => void; onBack: () => void };

export function SearchField({ text, onChange, onBack }: SearchFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row style={styles.bar}>
      <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      <Row isFlexible style={styles.frame}>
        <Icon name="search-outline" size={19} />
        <TextInput
          aria-label="Search"
          placeholder={PROMPT}
          placeholderTextColor={colors.textMuted}
          value={text}
          onChangeText={onChange}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
        />
        {text !== "" && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="textMuted"
            onPress={() => onChange("")}
          />
        )}
      </Row>
    </Row>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    frame: {
      minHeight: 46,
      flexDirection: "row",
      alignItems: "center",
      gap: SPACE.sm,
      paddingLeft: SPACE.md,
      borderRadius: RADIUS.md,
      backgroundColor: colors.surfaceMuted,
    },
    launcher: { marginHorizontal: SPACE.lg, marginBottom: SPACE.xs },
    bar: {
      paddingLeft: SPACE.xs,
      paddingRight: SPACE.lg,
      paddingTop: SPACE.sm,
      paddingBottom: SPACE.xs,
    },
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: "stretch",
      fontFamily: FONTS.sans,
      fontSize: 16,
      color: colors.text,
    },
  }),
);
