import { ScreenLayout } from "../components/ScreenLayout";
import { TitleBar } from "../components/TitleBar";

export function LibraryScreen() {
  return (
    <ScreenLayout>
      <TitleBar title="Library" />
    </ScreenLayout>
  );
}
