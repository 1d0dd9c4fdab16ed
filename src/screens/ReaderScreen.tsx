import { ScreenLayout } from "../components/ScreenLayout";
import { TitleBar } from "../components/TitleBar";

export function ReaderScreen() {
  return (
    <ScreenLayout>
      <TitleBar title="Reader" />
    </ScreenLayout>
  );
}
