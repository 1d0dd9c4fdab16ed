import { StyleSheet, Text } from "react-native";

import { createStyleHook } from "../../theme/useTheme";
import type { SearchResult, TextSegment } from "../../types/search";
import { getSourceLabel } from "../library/itemPresentation";
import { RowContent } from "../library/RowContent";
import { Touchable } from "../Touchable";

export function SearchResultRow({
  result: { item, title, context },
  onPress,
}: {
  result: SearchResult;
  onPress: () => void;
}) {
  const contextText = context.map((segment) => segment.text).join("");
  return (
    <Touchable
      aria-label={`${item.title}, ${getSourceLabel(item)}, ${contextText}`}
      onPress={onPress}
      pressedScale={1}
    >
      <RowContent
        item={item}
        title={<HighlightedText segments={title} />}
        detail={contextText !== "" && <HighlightedText segments={context} />}
      />
    </Touchable>
  );
}

function HighlightedText({ segments }: { segments: TextSegment[] }) {
  const styles = useStyles();
  return segments.map(({ text, isMatch }, index) => (
    <Text key={index} style={isMatch && styles.match}>
      {text}
    </Text>
  ));
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({ match: { color: colors.text, backgroundColor: colors.highlight } }),
);
