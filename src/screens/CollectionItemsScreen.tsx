import { ScreenLayout } from "../components/ScreenLayout";
import { TitleBar } from "../components/TitleBar";

export function CollectionItemsScreen() {
  return (
    <ScreenLayout>
      <TitleBar title="CollectionItems" />
    </ScreenLayout>
  );
}
