import { ScreenLayout } from "../components/ScreenLayout";
import { TitleBar } from "../components/TitleBar";

export function TagsScreen() {
  return (
    <ScreenLayout>
      <TitleBar title="Tags" />
    </ScreenLayout>
  );
}
