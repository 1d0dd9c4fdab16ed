import { LabeledButton } from "../components/LabeledButton";
import { ImportButton } from "../components/backup/ImportButton";
import { LibraryView } from "../components/library/LibraryView";
import { ViewControls } from "../components/library/ViewControls";
import { SearchLauncher } from "../components/search/SearchField";
import { StatusMessage } from "../components/StatusMessage";
import { TitleBar } from "../components/TitleBar";
import { useAppNavigation } from "../hooks/useAppNavigation";
import { useAppDispatch } from "../store/createStore";
import { openCapture } from "../store/sessionSlice";

export function LibraryScreen() {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  return (
    <LibraryView
      titleBar={
        <TitleBar title="Library">
          <ViewControls />
        </TitleBar>
      }
      searchField={<SearchLauncher onPress={() => navigation.navigate("Search")} />}
      emptyMessage={
        <StatusMessage
          icon="leaf-outline"
          title="Your library is empty"
          message="Tuck away a link, a note or a photo. It stays on this phone, ready without a connection."
        >
          <LabeledButton label="Capture" icon="add" onPress={() => dispatch(openCapture({}))} />
          <ImportButton />
        </StatusMessage>
      }
    />
  );
}
