import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

import { LabeledButton } from "../components/LabeledButton";
import { CollectionFormSheet } from "../components/collections/CollectionFormSheet";
import { CollectionRow } from "../components/collections/CollectionRow";
import { SuggestionStrip } from "../components/collections/SuggestionStrip";
import { GroupedList } from "../components/GroupedList";
import { IconButton } from "../components/IconButton";
import { ScreenLayout } from "../components/ScreenLayout";
import { QueryFallback, StatusMessage } from "../components/StatusMessage";
import { TitleBar } from "../components/TitleBar";
import { useListCollectionsQuery, useListSuggestionsQuery } from "../store/libraryApi";

export function CollectionsScreen() {
  const query = useListCollectionsQuery();
  // The tab stays mounted. Skipping keeps saves elsewhere from recomputing the suggestions.
  const { data: suggestions = [] } = useListSuggestionsQuery(undefined, { skip: !useIsFocused() });
  const [isCreating, setIsCreating] = useState(false);

  function renderCollections() {
    if (!query.data) return <QueryFallback query={query} />;
    if (query.data.length === 0) {
      return (
        <StatusMessage
          icon="albums-outline"
          title="No collections yet"
          message="Gather items around a trip, a project or anything else."
        >
          <LabeledButton label="Create a collection" onPress={() => setIsCreating(true)} />
        </StatusMessage>
      );
    }
    return (
      <GroupedList
        rows={query.data}
        getKey={({ id }) => id}
        renderRow={(collection) => <CollectionRow key={collection.id} collection={collection} />}
      />
    );
  }

  return (
    <ScreenLayout>
      <TitleBar title="Collections">
        <IconButton icon="add" label="New collection" onPress={() => setIsCreating(true)} />
      </TitleBar>
      <SuggestionStrip suggestions={suggestions} />
      {renderCollections()}
      {isCreating && <CollectionFormSheet onClose={() => setIsCreating(false)} />}
    </ScreenLayout>
  );
}
