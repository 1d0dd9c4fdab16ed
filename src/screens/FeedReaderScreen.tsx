import { ScreenLayout } from "../components/ScreenLayout";
import { TitleBar } from "../components/TitleBar";

export function FeedReaderScreen() {
  return (
    <ScreenLayout>
      <TitleBar title="FeedReader" />
    </ScreenLayout>
  );
}
