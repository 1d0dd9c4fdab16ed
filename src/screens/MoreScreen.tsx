import { ListRow } from "../components/ListRow";
import { RowGroup } from "../components/RowGroup";
import { ScreenLayout, ScrollBody } from "../components/ScreenLayout";
import { TitleBar } from "../components/TitleBar";
import { useAppNavigation } from "../hooks/useAppNavigation";
import { usePausedWatcherCount } from "../hooks/usePausedWatcherCount";

export function MoreScreen() {
  const navigation = useAppNavigation();
  const pausedCount = usePausedWatcherCount();
  return (
    <ScreenLayout>
      <TitleBar title="More" />
      <ScrollBody>
        <RowGroup>
          <ListRow
            title="Tags"
            subtitle="Browse, rename and merge"
            icon="pricetags-outline"
            hasChevron
            onPress={() => navigation.navigate("Tags")}
          />
          <ListRow
            title="Watchers"
            subtitle={pausedCount > 0 ? `${pausedCount} paused` : "Save the new links on a page"}
            icon={pausedCount > 0 ? "alert-circle-outline" : "eye-outline"}
            color={pausedCount > 0 ? "danger" : undefined}
            hasChevron
            onPress={() => navigation.navigate("Watchers")}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            title="Settings"
            subtitle="Reading, backup, import and storage"
            icon="settings-outline"
            hasChevron
            onPress={() => navigation.navigate("Settings")}
          />
        </RowGroup>
      </ScrollBody>
    </ScreenLayout>
  );
}
