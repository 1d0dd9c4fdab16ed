import { LabeledButton } from "../components/LabeledButton";
import { LibraryView } from "../components/library/LibraryView";
import { ViewControls } from "../components/library/ViewControls";
import { StatusMessage } from "../components/StatusMessage";
import { TitleBar } from "../components/TitleBar";
import { useCollection } from "../hooks/library/useCollection";
import { formatCount } from "../services/format";
import { useAppDispatch } from "../store/createStore";
import { openCapture } from "../store/sessionSlice";
import type { RouteProps } from "../types/navigation";

export function CollectionItemsScreen({ route }: RouteProps<"CollectionItems">) {
  const { collectionId } = route.params;
  const dispatch = useAppDispatch();
  const collection = useCollection(collectionId);
  return (
    <LibraryView
      scope={{ collectionId }}
      titleBar={
        <TitleBar
          title={collection?.name}
          subtitle={collection && formatCount(collection.itemCount, "item")}
          hasBackButton
        >
          <ViewControls />
        </TitleBar>
      }
      emptyMessage={
        <StatusMessage
          icon="albums-outline"
          title="This collection is empty"
          message="Capture something new, or press and hold items in your library to move them here."
        >
          <LabeledButton
            label="Capture"
            icon="add"
            onPress={() => dispatch(openCapture({ collectionId }))}
          />
        </StatusMessage>
      }
    />
  );
}
