import { Platform } from "react-native";
import type { WebViewProps } from "react-native-webview";

import type { ReaderViewProps } from "../../types/adapters/webViews";

// A URL outside this list would go to another app without reaching onShouldStartLoadWithRequest.
const ALL_ORIGINS = ["*"];

/** Returns the props that the reader's and the browser's web views have in common. */
export function getSharedProps({
  onMessage,
  onTerminate,
}: Pick<ReaderViewProps, "onMessage" | "onTerminate">): WebViewProps {
  return {
    originWhitelist: ALL_ORIGINS,
    // The patch of react-native-webview denies capture on Android.
    mediaCapturePermissionGrantType: "deny",
    // A preview would load the link, and offer to open it, without asking the app.
    allowsLinkPreview: false,
    // Android's native prop is a number, and rejects this name.
    decelerationRate: Platform.OS === "ios" ? "normal" : undefined,
    autoManageStatusBarEnabled: false,
    onMessage: ({ nativeEvent }) => onMessage(nativeEvent.data),
    onContentProcessDidTerminate: onTerminate,
    onRenderProcessGone: onTerminate,
  };
}
