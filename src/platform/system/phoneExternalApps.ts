import { viewDocument } from "@react-native-documents/viewer";
import { openSettings, openURL } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { openBrowserAsync } from "expo-web-browser";
import { Share } from "react-native";

import { resolveWebUrl } from "../../services/links/webUrls";
import type { ExternalApps } from "../../types/adapters/system";
import { AppError } from "../../types/errors";

export const phoneExternalApps: ExternalApps = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  async openFile(uri, mimeType) {
    try {
      await viewDocument({ uri, mimeType });
    } catch {
      await shareAsync(uri, { mimeType });
    }
  },

  async openUrl(url) {
    const webUrl = resolveWebUrl(url);
    try {
      await (webUrl ? openBrowserAsync(webUrl) : openURL(url));
    } catch (error) {
      throw new AppError("no_handler_app", `no app opens url ${url}`, {}, error);
    }
  },

  openAppSettings: () => openSettings(),
};
