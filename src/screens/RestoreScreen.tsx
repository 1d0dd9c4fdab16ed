import { ScreenLayout } from "../components/ScreenLayout";
import { TitleBar } from "../components/TitleBar";

export function RestoreScreen() {
  return (
    <ScreenLayout>
      <TitleBar title="Restore" />
    </ScreenLayout>
  );
}
