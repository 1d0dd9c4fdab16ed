import { ScreenLayout } from "../components/ScreenLayout";
import { TitleBar } from "../components/TitleBar";

export function FeedArticlesScreen() {
  return (
    <ScreenLayout>
      <TitleBar title="FeedArticles" />
    </ScreenLayout>
  );
}
