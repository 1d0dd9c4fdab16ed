import { useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useDebounce } from "use-debounce";

import { LabeledButton } from "../components/LabeledButton";
import { GroupedList } from "../components/GroupedList";
import { isFilterActive } from "../components/library/FilterChips";
import { ScreenLayout } from "../components/ScreenLayout";
import { SearchField } from "../components/search/SearchField";
import { SearchFilters } from "../components/search/SearchFilters";
import { SearchResultRow } from "../components/search/SearchResultRow";
import { QueryFallback, StatusMessage } from "../components/StatusMessage";
import { matchesWordBeginnings } from "../services/search/searchTerms";
import { useSearchItemsInfiniteQuery } from "../store/libraryApi";
import type { RouteProps } from "../types/navigation";
import type { SearchFilter } from "../types/search";

const SEARCH_DEBOUNCE_MS = 150;

export function SearchScreen({ navigation }: RouteProps<"Search">) {
  const [typedText, setTypedText] = useState("");
  const [filter, setFilter] = useState<SearchFilter>({});
  const [text] = useDebounce(typedText.trim(), SEARCH_DEBOUNCE_MS);
  // Each text has its own cache entry, so a slow earlier query cannot replace a newer result.
  const query = useSearchItemsInfiniteQuery({ text, filter });
  const results = query.data?.pages.flatMap((page) => page.results) ?? [];

  function renderResults() {
    if (text === "") {
      return (
        <StatusMessage
          icon="search-outline"
          title="Find anything you saved"
          message="Search titles, article text, notes, quotes, tags and addresses."
        />
      );
    }
    if (query.isError || (results.length === 0 && !query.currentData))
      return <QueryFallback query={query} />;
    if (results.length === 0) {
      return (
        <StatusMessage
          icon="search-outline"
          title={`Nothing found for “${text}”`}
          message={
            matchesWordBeginnings(text)
              ? "Check the spelling, or try fewer words."
              : "Type more of the word, or check the spelling."
          }
        >
          {isFilterActive(filter) && (
            <LabeledButton label="Clear filters" variant="tonal" onPress={() => setFilter({})} />
          )}
        </StatusMessage>
      );
    }
    return (
      <GroupedList
        rows={results}
        queryKey={JSON.stringify([text, filter])}
        getKey={({ item }) => item.id}
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
        renderRow={(result) => (
          <SearchResultRow
            result={result}
            onPress={() => navigation.navigate("ItemDetail", { itemId: result.item.id })}
          />
        )}
      />
    );
  }

  return (
    <ScreenLayout>
      <SearchField text={typedText} onChange={setTypedText} onBack={navigation.goBack} />
      <SearchFilters filter={filter} onChange={setFilter} />
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.results}>
        {renderResults()}
      </KeyboardAvoidingView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ results: { flex: 1 } });
