import { Image, useImage } from "expo-image";
import { useEffect, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { fitContainer, ResumableZoom } from "react-native-zoom-toolkit";

import { StatusMessage } from "./StatusMessage";

const MAX_ZOOM_SCALE = 5;
// Enough detail to zoom into. Android refuses to draw a bitmap of more than 25 million pixels.
const MAX_DECODED_SIZE = 4096;

/** An image that fills its parent, with pinch and double-tap zoom. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }) {
  const { width, height } = useWindowDimensions();
  const [frameSize, setFrameSize] = useState({ width, height });
  const [hasFailed, setHasFailed] = useState(false);
  const image = useImage(uri, {
    maxWidth: MAX_DECODED_SIZE,
    maxHeight: MAX_DECODED_SIZE,
    onError: () => setHasFailed(true),
  });

  // On iOS, useImage copies the file to the disk cache, where it would outlive a deleted item.
  useEffect(() => () => void Image.clearDiskCache(), []);

  if (hasFailed) {
    return (
      <StatusMessage
        icon="image-outline"
        title="Couldn't show this image"
        message="Use Share to open it in another app."
      />
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}
      style={styles.frame}
    >
      {image && (
        <ResumableZoom maxScale={MAX_ZOOM_SCALE} extendGestures>
          <Image source={image} style={fitContainer(image.width / image.height, frameSize)} />
        </ResumableZoom>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: "hidden" } });
