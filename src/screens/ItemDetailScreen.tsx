import { ScreenLayout } from "../components/ScreenLayout";
import { TitleBar } from "../components/TitleBar";

export function ItemDetailScreen() {
  return (
    <ScreenLayout>
      <TitleBar title="ItemDetail" />
    </ScreenLayout>
  );
}
