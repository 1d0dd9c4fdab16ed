import { ScreenLayout } from "../components/ScreenLayout";
import { TitleBar } from "../components/TitleBar";

export function AddFeedScreen() {
  return (
    <ScreenLayout>
      <TitleBar title="AddFeed" />
    </ScreenLayout>
  );
}
