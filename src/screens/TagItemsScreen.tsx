import { ScreenLayout } from "../components/ScreenLayout";
import { TitleBar } from "../components/TitleBar";

export function TagItemsScreen() {
  return (
    <ScreenLayout>
      <TitleBar title="TagItems" />
    </ScreenLayout>
  );
}
