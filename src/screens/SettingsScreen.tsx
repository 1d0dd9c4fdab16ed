import { ScreenLayout } from "../components/ScreenLayout";
import { TitleBar } from "../components/TitleBar";

export function SettingsScreen() {
  return (
    <ScreenLayout>
      <TitleBar title="Settings" />
    </ScreenLayout>
  );
}
