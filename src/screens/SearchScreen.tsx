import { ScreenLayout } from "../components/ScreenLayout";
import { TitleBar } from "../components/TitleBar";

export function SearchScreen() {
  return (
    <ScreenLayout>
      <TitleBar title="Search" />
    </ScreenLayout>
  );
}
