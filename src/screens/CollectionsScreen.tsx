import { ScreenLayout } from "../components/ScreenLayout";
import { TitleBar } from "../components/TitleBar";

export function CollectionsScreen() {
  return (
    <ScreenLayout>
      <TitleBar title="Collections" />
    </ScreenLayout>
  );
}
