import { ScreenLayout } from "../components/ScreenLayout";
import { TitleBar } from "../components/TitleBar";

export function FeedsScreen() {
  return (
    <ScreenLayout>
      <TitleBar title="Feeds" />
    </ScreenLayout>
  );
}
