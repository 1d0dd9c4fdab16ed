import { LibraryView } from "../components/library/LibraryView";
import { ViewControls } from "../components/library/ViewControls";
import { StatusMessage } from "../components/StatusMessage";
import { TitleBar } from "../components/TitleBar";
import { formatCount } from "../services/format";
import { useListTagsQuery } from "../store/libraryApi";
import type { RouteProps } from "../types/navigation";

export function TagItemsScreen({ route }: RouteProps<"TagItems">) {
  const { tagId } = route.params;
  const tag = useListTagsQuery().data?.find(({ id }) => id === tagId);
  return (
    <LibraryView
      scope={{ tagId }}
      titleBar={
        <TitleBar
          title={tag && `#${tag.name}`}
          subtitle={tag && formatCount(tag.itemCount, "item")}
          hasBackButton
        >
          <ViewControls />
        </TitleBar>
      }
      emptyMessage={
        <StatusMessage
          icon="pricetag-outline"
          title="Nothing has this tag"
          message="Press and hold items in your library, then choose Add Tag."
        />
      }
    />
  );
}
