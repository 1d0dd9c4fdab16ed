import { ScreenLayout } from "../components/ScreenLayout";
import { TitleBar } from "../components/TitleBar";

export function ImageViewerScreen() {
  return (
    <ScreenLayout>
      <TitleBar title="ImageViewer" />
    </ScreenLayout>
  );
}
