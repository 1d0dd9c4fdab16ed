import { ScreenLayout } from "../components/ScreenLayout";
import { TitleBar } from "../components/TitleBar";

export function BrowserScreen() {
  return (
    <ScreenLayout>
      <TitleBar title="Browser" />
    </ScreenLayout>
  );
}
