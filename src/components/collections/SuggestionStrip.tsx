import { ScrollView, StyleSheet } from "react-native";

import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDependencies } from "../../hooks/useDependencies";
import { useToast } from "../../hooks/useToast";
import { acceptSuggestion, dismissSuggestion } from "../../services/collections/suggestions";
import { formatCount } from "../../services/format";
import { SPACE } from "../../theme/tokens";
import type { CollectionSuggestion } from "../../types/items";
import { LabeledButton } from "../LabeledButton";
import { Column, Row } from "../Flex";
import { Surface } from "../Surface";
import { Typography } from "../Typography";

export function SuggestionStrip({ suggestions }: { suggestions: CollectionSuggestion[] }) {
  if (suggestions.length === 0) return null;
  return (
    <Column>
      <Typography role="heading" variant="label" color="textMuted" style={styles.heading}>
        Suggestions
      </Typography>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      >
        {suggestions.map((suggestion) => (
          <SuggestionCard key={`${suggestion.basis}:${suggestion.name}`} suggestion={suggestion} />
        ))}
      </ScrollView>
    </Column>
  );
}

function SuggestionCard({ suggestion }: { suggestion: CollectionSuggestion }) {
  const { name, basis, itemCount } = suggestion;
  const dependencies = useDependencies();
  const showToast = useToast();
  const [runDismiss] = useAsyncAction(() => dismissSuggestion(dependencies, suggestion));
  const [runCreate] = useAsyncAction(async () => {
    const { collection, itemIds } = await acceptSuggestion(dependencies, suggestion);
    showToast({ message: `Moved ${formatCount(itemIds.length, "item")} to ${collection.name}` });
  });
  return (
    <Surface isPadded style={styles.card}>
      <Column>
        <Typography variant="heading" numberOfLines={1}>
          {name}
        </Typography>
        <Typography variant="caption" color="textMuted">
          {formatCount(itemCount, "item")} {basis === "tag" ? "with this tag" : "from this site"}
        </Typography>
      </Column>
      <Row gap="sm">
        <LabeledButton
          label="Create"
          accessibilityLabel={`Create ${name}`}
          variant="tonal"
          isCompact
          onPress={runCreate}
        />
        <LabeledButton
          label="Dismiss"
          accessibilityLabel={`Dismiss ${name}`}
          variant="plain"
          isCompact
          onPress={runDismiss}
        />
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.lg + SPACE.xs },
  cards: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  card: { minWidth: 200, maxWidth: 290 },
});
