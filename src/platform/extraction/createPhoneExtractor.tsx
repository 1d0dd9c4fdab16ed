import { Mutex } from "async-mutex";
import type { DOMProps } from "expo/dom";
import { type ComponentType, useSyncExternalStore } from "react";
import { AppState, StyleSheet, View } from "react-native";

import { inProcessExtractor } from "../../services/articles/inProcessExtractor";
import type { Logger } from "../../types/adapters/system";
import type { ArticleContent, ExtractedPage } from "../../types/articles";
import type { ArticleExtractor } from "../../types/dependencies";
import { AppError } from "../../types/errors";
import { createWebViewSession, type WebViewSession } from "./createWebViewSession";
import DomExtractor from "./DomExtractor";
import type { ExtractionRequest } from "./extractionMessages";

/** Keeps the web view between the pages of one batch, which arrive a download apart. */
export const IDLE_TIMEOUT_MS = 5_000;

const WEB_VIEW_PROPS: DOMProps = {
  // Expo's default web view ignores the next three props and always allows reading every file.
  useExpoDOMWebView: false,
  // Android loads the bundle from android_asset, which needs no file access.
  allowFileAccess: false,
  allowFileAccessFromFileURLs: false,
  // iOS resolves this path against the app bundle.
  allowingReadAccessToURL: "www.bundle",
};

export type PhoneExtractor = { articleExtractor: ArticleExtractor; ExtractorHost: ComponentType };

/**
 * `articleExtractor` works in a hidden web view while `ExtractorHost` is mounted and the app is
 * active. Otherwise, and whenever the web view fails, it works on the JS thread.
 */
export function createPhoneExtractor(logger: Logger): PhoneExtractor {
  const mutex = new Mutex();
  let session: WebViewSession | null = null;
  let sessionCount = 0;
  let notifyHost: (() => void) | null = null;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function openSession(): WebViewSession {
    clearTimeout(idleTimer);
    session ??= createWebViewSession(++sessionCount);
    notifyHost?.();
    return session;
  }

  function closeSession(reason: string): void {
    clearTimeout(idleTimer);
    session?.abortRequest(new Error(reason));
    session = null;
    notifyHost?.();
  }

  function handleTermination(): void {
    closeSession("the web view's process was terminated");
  }

  function subscribeHost(listener: () => void): () => void {
    notifyHost = listener;
    // In the background, iOS suspends the web view and Android pauses the timeout's timer.
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") closeSession("the app entered the background");
    });
    return () => {
      subscription.remove();
      notifyHost = null;
      closeSession("ExtractorHost was unmounted");
    };
  }

  async function extractInWebView(request: ExtractionRequest) {
    const response = await openSession().sendRequest(request);
    idleTimer = setTimeout(() => closeSession("the web view was idle"), IDLE_TIMEOUT_MS);
    if ("result" in response) return response.result;
    const { code, message, details } = response.error;
    throw code ? new AppError(code, message, details) : new Error(message);
  }

  async function extractWithFallback(request: ExtractionRequest) {
    if (notifyHost && AppState.currentState === "active") {
      try {
        return await extractInWebView(request);
      } catch (error) {
        if (error instanceof AppError) throw error;
        logger.logWarning("Extraction in the web view failed; extracting in process", error);
        closeSession("the previous request failed");
      }
    }
    return inProcessExtractor[request.operation](request.html, request.url);
  }

  function runRequest<Result>(request: ExtractionRequest) {
    return mutex.runExclusive(() => extractWithFallback(request)) as Promise<Result>;
  }

  function ExtractorHost() {
    const currentSession = useSyncExternalStore(subscribeHost, () => session);
    if (!currentSession) return null;
    return (
      <View aria-hidden style={styles.host}>
        <DomExtractor
          key={currentSession.id}
          takeRequest={currentSession.takeRequest}
          sendResponse={currentSession.sendResponse}
          dom={{
            ...WEB_VIEW_PROPS,
            onContentProcessDidTerminate: handleTermination,
            onRenderProcessGone: handleTermination,
            onError: ({ nativeEvent }) => closeSession(`load error: ${nativeEvent.description}`),
          }}
        />
      </View>
    );
  }

  const articleExtractor: ArticleExtractor = {
    extractPage: (html, url) => runRequest<ExtractedPage>({ operation: "extractPage", html, url }),
    sanitizeFragment: (html, url) =>
      runRequest<ArticleContent>({ operation: "sanitizeFragment", html, url }),
  };
  return { articleExtractor, ExtractorHost };
}

const styles = StyleSheet.create({
  // A view with display "none" gets no native web view.
  host: { position: "absolute", width: 1, height: 1, opacity: 0, pointerEvents: "none" },
});
