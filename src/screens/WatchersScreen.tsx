import { ScreenLayout } from "../components/ScreenLayout";
import { TitleBar } from "../components/TitleBar";

export function WatchersScreen() {
  return (
    <ScreenLayout>
      <TitleBar title="Watchers" />
    </ScreenLayout>
  );
}
