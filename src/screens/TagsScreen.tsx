import { GroupedList } from "../components/GroupedList";
import { ScreenLayout } from "../components/ScreenLayout";
import { QueryFallback, StatusMessage } from "../components/StatusMessage";
import { TagRow } from "../components/tags/TagRow";
import { TitleBar } from "../components/TitleBar";
import { useListTagsQuery } from "../store/libraryApi";

export function TagsScreen() {
  return (
    <ScreenLayout>
      <TitleBar title="Tags" hasBackButton />
      <TagList />
    </ScreenLayout>
  );
}

function TagList() {
  const query = useListTagsQuery();
  const tags = query.data;
  if (!tags) return <QueryFallback query={query} />;
  if (tags.length === 0) {
    return (
      <StatusMessage
        icon="pricetags-outline"
        title="No tags yet"
        message="Add tags when you capture something, or press and hold items in your library."
      />
    );
  }
  return (
    <GroupedList
      rows={tags}
      getKey={({ id }) => id}
      renderRow={(tag) => <TagRow key={tag.id} tag={tag} allTags={tags} />}
    />
  );
}
