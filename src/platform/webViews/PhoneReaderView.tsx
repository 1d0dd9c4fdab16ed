import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

import type { ReaderViewProps } from "../../types/adapters/webViews";
import { CACHE_URI, DOCUMENT_URI } from "../files/storageUris";
import { getSharedProps } from "./getSharedProps";

export function PhoneReaderView({ ref, uri, onLoad, onError, ...events }: ReaderViewProps) {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (data) => webViewRef.current?.postMessage(data) }),
    [],
  );
  return (
    <WebView
      {...getSharedProps(events)}
      ref={webViewRef}
      source={{ uri }}
      allowFileAccess
      allowingReadAccessToURL={uri.startsWith(CACHE_URI) ? CACHE_URI : DOCUMENT_URI}
      // iOS also asks about the document itself, whose path it may have standardized.
      onShouldStartLoadWithRequest={({ url }) => url.startsWith("file:")}
      onLoad={onLoad}
      onError={onError}
      dataDetectorTypes={["none"]}
      setBuiltInZoomControls={false}
      // The document applies the system's font scale itself, on both platforms.
      textZoom={100}
      showsVerticalScrollIndicator={false}
      style={styles.webView}
    />
  );
}

// An opaque web view is white until its first paint.
const styles = StyleSheet.create({ webView: { backgroundColor: "transparent" } });
