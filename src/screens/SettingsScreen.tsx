import appConfig from "../../app.json";
import { BackupSection } from "../components/backup/BackupSection";
import { StorageSection } from "../components/backup/StorageSection";
import { ListRow, SwitchRow } from "../components/ListRow";
import { ReaderSettingsControls } from "../components/reader/ReaderSettingsControls";
import { PaddedRow, RowGroup } from "../components/RowGroup";
import { ScreenLayout, ScrollBody } from "../components/ScreenLayout";
import { SegmentedControl } from "../components/SegmentedControl";
import { TitleBar } from "../components/TitleBar";
import { useAsyncAction } from "../hooks/useAsyncAction";
import { useConfirmation } from "../hooks/useConfirmation";
import { useDependencies } from "../hooks/useDependencies";
import { useSetting } from "../hooks/useSetting";
import { useToast } from "../hooks/useToast";

const VIEW_OPTIONS = [
  { value: "grid", label: "Grid" },
  { value: "list", label: "List" },
] as const;

export function SettingsScreen() {
  const { webViews } = useDependencies();
  const askConfirmation = useConfirmation();
  const showToast = useToast();
  const [view, setView] = useSetting("libraryView");
  const [isRefreshEnabled, setIsRefreshEnabled] = useSetting("isBackgroundRefreshEnabled");
  const [clearBrowsingData] = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: "Clear browsing data?",
      message: "This signs you out of sites in Tuckleaf's browser. Your saved pages stay.",
      confirmLabel: "Clear",
    });
    if (!isConfirmed) return;
    await webViews.clearBrowsingData();
    showToast({ message: "Browsing data cleared" });
  });

  return (
    <ScreenLayout>
      <TitleBar title="Settings" hasBackButton />
      <ScrollBody>
        <RowGroup title="Default view">
          <PaddedRow>
            <SegmentedControl
              label="Default view"
              options={VIEW_OPTIONS}
              value={view}
              onChange={setView}
            />
          </PaddedRow>
        </RowGroup>
        <RowGroup title="Reader">
          <PaddedRow>
            <ReaderSettingsControls />
          </PaddedRow>
        </RowGroup>
        <RowGroup
          title="Refresh"
          footnote="Checks feeds and watchers about once an hour while Tuckleaf is closed."
        >
          <SwitchRow
            title="Background refresh"
            icon="sync-outline"
            isOn={isRefreshEnabled}
            onChange={setIsRefreshEnabled}
          />
        </RowGroup>
        <BackupSection />
        <StorageSection />
        <RowGroup title="Browser">
          <ListRow title="Clear browsing data" icon="trash-outline" onPress={clearBrowsingData} />
        </RowGroup>
        <RowGroup
          title="About"
          footnote="Your library is stored on this phone. Tuckleaf has no account, server, ads or tracking, and connects only to the pages, feeds and watchers that you add."
        >
          <ListRow
            title="Tuckleaf"
            icon="leaf-outline"
            value={`Version ${appConfig.expo.version}`}
          />
        </RowGroup>
      </ScrollBody>
    </ScreenLayout>
  );
}
