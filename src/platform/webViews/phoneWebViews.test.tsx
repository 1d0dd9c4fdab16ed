import "../../../test/native/mockFileSystem";
import { act, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Linking } from "react-native";
import NativeWebViewModule from "react-native-webview/lib/NativeRNCWebViewModule";
import { Commands } from "react-native-webview/lib/RNCWebViewNativeComponent";

import { describePlatform } from "../../../test/native/describePlatform";
import { CACHE_URI, DOCUMENT_URI, getStorageUri } from "../files/storageUris";
import { phoneWebViews } from "./phoneWebViews";

// Only the native side is replaced, so events pass through the library's own JavaScript.
jest.mock("react-native-webview/lib/NativeRNCWebViewModule", () => ({
  shouldStartLoadWithLockIdentifier: jest.fn(),
}));
jest.mock("react-native-webview/lib/RNCWebViewNativeComponent", () => ({
  __esModule: true,
  default: jest.requireActual("react-native").View,
  Commands: { injectJavaScript: jest.fn() },
}));

const { BrowserView, ReaderView } = phoneWebViews;
const PAGE = { url: "https://example.com/a", title: "A", canGoBack: false, canGoForward: false };
const OTHER_URL = "https://other.example/b";

beforeEach(() => jest.clearAllMocks());

function getNativeProps() {
  return screen.root.find((node) => "newSource" in node.props).props;
}

function emitEvent(name: string, nativeEvent: object) {
  act(() => getNativeProps()[name]({ nativeEvent, persist() {}, isDefaultPrevented: () => false }));
}

function renderBrowser() {
  const events = {
    onRequest: jest.fn(({ url }) => url.startsWith("https:")),
    onPageChange: jest.fn(),
    onProgress: jest.fn(),
    onFailure: jest.fn(),
    onDownload: jest.fn(),
    onMessage: jest.fn(),
    onTerminate: jest.fn(),
  };
  render(<BrowserView ref={createRef()} initialUrl={PAGE.url} {...events} />);
  return events;
}

function renderReader(path: string) {
  const events = {
    onLoad: jest.fn(),
    onError: jest.fn(),
    onMessage: jest.fn(),
    onTerminate: jest.fn(),
  };
  render(<ReaderView ref={createRef()} uri={getStorageUri(path)} {...events} />);
}

it("denies pages files, capture and third-party cookies, and keeps their sign-ins", () => {
  renderBrowser();

  expect(getNativeProps()).toMatchObject({
    allowFileAccess: false,
    mediaCapturePermissionGrantType: "deny",
    thirdPartyCookiesEnabled: false,
  });
  expect(getNativeProps().incognito).toBeUndefined();
});

it("refuses another scheme without handing it to the system", () => {
  const { onRequest } = renderBrowser();

  emitEvent("onShouldStartLoadWithRequest", { url: "mailto:desk@example.com", lockIdentifier: 7 });

  expect(onRequest).toHaveBeenCalledWith({ url: "mailto:desk@example.com", isTopFrame: true });
  expect(NativeWebViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(false, 7);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

it("opens a new window in place only if its URL is allowed", () => {
  renderBrowser();

  emitEvent("onOpenWindow", { targetUrl: "javascript:alert(1)" });
  emitEvent("onOpenWindow", { targetUrl: OTHER_URL });

  const scripts = jest.mocked(Commands.injectJavaScript).mock.calls.map(([, script]) => script);
  expect(scripts).toEqual([`location.assign("${OTHER_URL}");true;`]);
});

it("reports a URL only after its response has arrived", () => {
  const { onPageChange } = renderBrowser();

  emitEvent("onLoadingProgress", { ...PAGE, progress: 0.5 });
  emitEvent("onLoadingProgress", { ...PAGE, url: OTHER_URL, progress: Math.fround(0.1) });

  expect(onPageChange.mock.calls).toEqual([[PAGE]]);
});

it.each([
  ["temporary/reader/index.html", DOCUMENT_URI],
  ["cache/reader/index.html", CACHE_URI],
])("lets the reader document %s read its own storage root", (path, rootUri) => {
  renderReader(path);

  expect(getNativeProps()).toMatchObject({
    allowFileAccess: true,
    allowingReadAccessToURL: rootUri,
  });
});

it("does not let the reader navigate to the web", () => {
  renderReader("temporary/reader/index.html");

  emitEvent("onShouldStartLoadWithRequest", { url: OTHER_URL, lockIdentifier: 7 });

  expect(NativeWebViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(false, 7);
});

describePlatform("ios", () => {
  it.each([
    [-1009, "unreachable"],
    [-1001, "timeout"],
    [-1202, "insecure"],
  ])("reports error %d for the requested URL as %s", (code, cause) => {
    const { onFailure } = renderBrowser();

    emitEvent("onShouldStartLoadWithRequest", { url: OTHER_URL, isTopFrame: true });
    emitEvent("onLoadingError", { ...PAGE, code, description: "" });

    expect(onFailure).toHaveBeenCalledWith({ url: OTHER_URL, cause, hasPreviousPage: true });
  });

  it("reports a terminated content process", () => {
    const { onTerminate } = renderBrowser();

    emitEvent("onContentProcessDidTerminate", PAGE);

    expect(onTerminate).toHaveBeenCalledTimes(1);
  });
});

describePlatform("android", () => {
  it("reports an error page as a history entry of its own", () => {
    const { onFailure } = renderBrowser();

    emitEvent("onLoadingError", {
      url: OTHER_URL,
      code: -2,
      description: "net::ERR_NAME_NOT_RESOLVED",
    });

    expect(onFailure).toHaveBeenCalledWith({
      url: OTHER_URL,
      cause: "unreachable",
      hasPreviousPage: false,
    });
  });

  it("reports a bad certificate for a followed link, but not for an image", () => {
    const { onFailure } = renderBrowser();
    emitEvent("onShouldStartLoadWithRequest", { url: OTHER_URL, lockIdentifier: 7 });

    emitEvent("onLoadingSubResourceError", { url: "https://images.example/a.png" });
    emitEvent("onLoadingSubResourceError", { url: OTHER_URL });

    expect(onFailure.mock.calls).toEqual([
      [{ url: OTHER_URL, cause: "insecure", hasPreviousPage: true }],
    ]);
  });

  it("reports a render process that is gone", () => {
    const { onTerminate } = renderBrowser();

    emitEvent("onRenderProcessGone", { didCrash: true });

    expect(onTerminate).toHaveBeenCalledTimes(1);
  });
});
