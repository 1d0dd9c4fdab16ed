import { ScreenLayout } from "../components/ScreenLayout";
import { TitleBar } from "../components/TitleBar";

export function MoreScreen() {
  return (
    <ScreenLayout>
      <TitleBar title="More" />
    </ScreenLayout>
  );
}
