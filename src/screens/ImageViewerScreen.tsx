import { StatusBar } from "expo-status-bar";

import { IconButton } from "../components/IconButton";
import { ScreenLayout } from "../components/ScreenLayout";
import { TitleBar } from "../components/TitleBar";
import { ZoomableImage } from "../components/ZoomableImage";
import { useAsyncAction } from "../hooks/useAsyncAction";
import { useDependencies } from "../hooks/useDependencies";
import { getFileMimeType } from "../services/files/mediaTypes";
import { ThemeScope } from "../theme/useTheme";
import type { RouteProps } from "../types/navigation";

export function ImageViewerScreen({ route, navigation }: RouteProps<"ImageViewer">) {
  const { path, label } = route.params;
  const { fileStore, externalApps } = useDependencies();
  const uri = fileStore.getUri(path);
  const [shareImage] = useAsyncAction(() =>
    externalApps.shareFile(uri, getFileMimeType({ name: path, mimeType: null })),
  );
  return (
    <ThemeScope value="dark">
      <StatusBar style="light" />
      <ScreenLayout isWide>
        <TitleBar
          leading={
            <IconButton icon="close" label="Close" color="text" onPress={navigation.goBack} />
          }
        >
          <IconButton icon="share-outline" label="Share" color="text" onPress={shareImage} />
        </TitleBar>
        <ZoomableImage uri={uri} label={label} />
      </ScreenLayout>
    </ThemeScope>
  );
}
