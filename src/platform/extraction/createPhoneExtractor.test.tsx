import { act, render, screen } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import { createPhoneExtractor, IDLE_TIMEOUT_MS } from "./createPhoneExtractor";
import { EXTRACTION_TIMEOUT_MS } from "./createWebViewSession";

const mockInjectJavaScript = jest.fn();

// Only the native view is replaced, so these tests run Expo's own DOM component wrapper.
jest.mock("react-native-webview", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  return {
    WebView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
      return <View {...props} testID="web-view" />;
    },
  };
});

jest.mock("react-native/Libraries/Core/Devtools/getDevServer", () => ({
  default: () => ({ url: "http://localhost:8081/" }),
}));

const PAGE_URL = "https://example.com/a";
const PAGE_HTML = "<title>In process</title><p>Text.</p>";

function setUpExtractor() {
  const logWarning = jest.fn();
  const { articleExtractor, ExtractorHost } = createPhoneExtractor({ logWarning });
  render(<ExtractorHost />);

  /** Returns an object, since awaiting a returned promise would wait for the extraction. */
  async function startExtraction(html = PAGE_HTML) {
    const outcome = articleExtractor.extractPage(html, PAGE_URL).catch((error: unknown) => error);
    await advanceTime(0);
    return { outcome };
  }
  return { logWarning, startExtraction };
}

function queryWebView() {
  return screen.queryByTestId("web-view", { includeHiddenElements: true });
}

function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function callAction(actionId: string, ...args: object[]): Promise<void> {
  const data = JSON.stringify({ type: "$$native_action", data: { uid: "1", actionId, args } });
  await act(async () => void queryWebView()?.props.onMessage({ nativeEvent: { data } }));
}

function countInjections(text: string): number {
  return mockInjectJavaScript.mock.calls.filter(([script]) => script.includes(text)).length;
}

function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setAppState("active");
});

it("mounts the web view only while there is work", async () => {
  const { startExtraction } = setUpExtractor();
  expect(queryWebView()).toBeNull();

  await startExtraction();
  await callAction("sendResponse", { result: {} });
  expect(queryWebView()).not.toBeNull();

  await advanceTime(IDLE_TIMEOUT_MS);
  expect(queryWebView()).toBeNull();
});

it("lets the web view read only its own bundle", async () => {
  await setUpExtractor().startExtraction();

  expect(queryWebView()?.props).toMatchObject({
    allowFileAccess: false,
    allowFileAccessFromFileURLs: false,
    allowingReadAccessToURL: "www.bundle",
  });
});

it("sends concurrent pages once each, in turn, and returns each one's result", async () => {
  const { startExtraction } = setUpExtractor();
  const first = await startExtraction("first page");
  const second = await startExtraction("second page");

  await callAction("takeRequest");
  expect(countInjections("second page")).toBe(0);
  await callAction("sendResponse", { result: { title: "First" } });
  await callAction("takeRequest");
  await callAction("sendResponse", { result: { title: "Second" } });

  expect([countInjections("first page"), countInjections("second page")]).toEqual([1, 1]);
  expect([await first.outcome, await second.outcome]).toEqual([
    { title: "First" },
    { title: "Second" },
  ]);
});

it("rejects with the web view's AppError and does not extract again", async () => {
  const { startExtraction, logWarning } = setUpExtractor();
  const { outcome } = await startExtraction();
  const error = { code: "page_too_complex", message: "too deep", details: { maxDepth: 500 } };

  await callAction("sendResponse", { error });

  expect(await outcome).toMatchObject({ name: "AppError", ...error });
  expect(logWarning).not.toHaveBeenCalled();
});

it.each<[string, () => unknown]>([
  ["a timeout", () => jest.advanceTimersByTime(EXTRACTION_TIMEOUT_MS)],
  ["termination on iOS", () => queryWebView()?.props.onContentProcessDidTerminate()],
  ["termination on Android", () => queryWebView()?.props.onRenderProcessGone()],
  [
    "a load error",
    () => queryWebView()?.props.onError({ nativeEvent: { description: "missing" } }),
  ],
  ["a move to the background", () => setAppState("background")],
])("extracts in process and logs a warning after %s", async (_name, interrupt) => {
  const { startExtraction, logWarning } = setUpExtractor();
  const { outcome } = await startExtraction();

  await act(async () => void interrupt());

  expect(await outcome).toMatchObject({ title: "In process" });
  expect(logWarning).toHaveBeenCalledTimes(1);
  expect(queryWebView()).toBeNull();
});

it("uses a new web view for the page after a failure", async () => {
  const { startExtraction } = setUpExtractor();
  const first = await startExtraction();
  const second = await startExtraction();
  const failedWebView = queryWebView();

  await callAction("sendResponse", { error: { message: "TypeError" } });
  await callAction("sendResponse", { result: { title: "Second" } });

  expect(queryWebView() === failedWebView).toBe(false);
  expect([await first.outcome, await second.outcome]).toMatchObject([
    { title: "In process" },
    { title: "Second" },
  ]);
});

it.each([
  ["the app is not active", () => setAppState("background")],
  ["no host is mounted", () => screen.unmount()],
])("extracts in process without a warning when %s", async (_name, prepare) => {
  const { startExtraction, logWarning } = setUpExtractor();
  prepare();

  const { outcome } = await startExtraction();

  expect(await outcome).toMatchObject({ title: "In process" });
  expect(logWarning).not.toHaveBeenCalled();
});
