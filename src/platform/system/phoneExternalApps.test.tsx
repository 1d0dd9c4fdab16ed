import { viewDocument } from "@react-native-documents/viewer";
import { openURL } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { openBrowserAsync } from "expo-web-browser";
import { Share } from "react-native";

import { phoneExternalApps as externalApps } from "./phoneExternalApps";

jest.mock("@react-native-documents/viewer", () => ({ viewDocument: jest.fn() }));
jest.mock("expo-linking", () => ({ openURL: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it("shares text as the message, which both platforms read", async () => {
  const shareSpy = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await externalApps.shareText("https://example.com/a");

  expect(shareSpy).toHaveBeenCalledWith({ message: "https://example.com/a" });
});

it("opens a file in the system viewer instead of the share sheet", async () => {
  await externalApps.openFile("file:///a.pdf", "application/pdf");

  expect(viewDocument).toHaveBeenCalledWith({ uri: "file:///a.pdf", mimeType: "application/pdf" });
  expect(shareAsync).not.toHaveBeenCalled();
});

it("offers the share sheet when no viewer accepts the file", async () => {
  jest.mocked(viewDocument).mockRejectedValueOnce(new Error("UNABLE_TO_OPEN_FILE_TYPE"));

  await externalApps.openFile("file:///a.gpx", "application/gpx+xml");

  expect(shareAsync).toHaveBeenCalledWith("file:///a.gpx", { mimeType: "application/gpx+xml" });
});

it("opens a web URL in the browser, in its encoded form", async () => {
  await externalApps.openUrl("HTTPS://example.com/a b");

  expect(openBrowserAsync).toHaveBeenCalledWith("https://example.com/a%20b");
});

it("opens another scheme in its own app", async () => {
  await externalApps.openUrl("mailto:a@example.com");

  expect(openURL).toHaveBeenCalledWith("mailto:a@example.com");
});

it("rejects a scheme that no app handles", async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error("No Activity found to handle Intent"));

  await expect(externalApps.openUrl("tel:1")).rejects.toMatchObject({ code: "no_handler_app" });
});
