import { execFile } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import type { Page } from "playwright-core";

import {
  createWebViewSession,
  type WebViewSession,
} from "../../src/platform/extraction/createWebViewSession";

const PROJECT_DIRECTORY = path.join(__dirname, "../..");
const INITIAL_PROPS = { names: ["takeRequest", "sendResponse"], props: {} };

/** Bundles the DOM component as a native release build does, and returns the URL of its page. */
export async function exportDomExtractor(outputDirectory: string): Promise<string> {
  const options = {
    "--platform": "ios",
    "--dev": "false",
    "--entry-file": "src/platform/extraction/DomExtractor.tsx",
    "--bundle-output": path.join(outputDirectory, "main.js"),
    "--assets-dest": outputDirectory,
  };
  await promisify(execFile)("npx", ["expo", "export:embed", ...Object.entries(options).flat()], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  const bundleDirectory = path.join(outputDirectory, "www.bundle");
  const fileName = fs.readdirSync(bundleDirectory).find((name) => name.endsWith(".html"));
  if (!fileName) throw new Error(`bundleDirectory ${bundleDirectory} has no HTML file`);
  return pathToFileURL(path.join(bundleDirectory, fileName)).href;
}

/** Loads the DOM component in `page`, standing in for the native half of Expo's message bridge. */
export async function openDomExtractor(page: Page, bundleUrl: string): Promise<WebViewSession> {
  const session = createWebViewSession(1);
  page.on("pageerror", session.abortRequest);

  await page.exposeFunction("postNativeMessage", async (message: string) => {
    const { type, data } = JSON.parse(message);
    // Expo sends the props again once the component is ready.
    if (type === "$$dom_ready") return dispatchEvent(page, "$$props", INITIAL_PROPS);
    const { uid, actionId, args } = data;
    const result =
      actionId === "takeRequest"
        ? await session.takeRequest()
        : await session.sendResponse(args[0]);
    await dispatchEvent(page, "$$native_action_result", { uid, actionId, result });
  });
  const injectedJson = JSON.stringify({ EXPO_DOM_HOST_OS: "ios", initialProps: INITIAL_PROPS });
  await page.addInitScript(`window.ReactNativeWebView = {
    injectedObjectJson: () => ${JSON.stringify(injectedJson)},
    postMessage: (message) => void postNativeMessage(message),
  };`);
  await page.goto(bundleUrl);
  return session;
}

async function dispatchEvent(page: Page, type: string, data: object): Promise<void> {
  const options = JSON.stringify({ detail: { type, data } });
  await page.evaluate(`window.dispatchEvent(new CustomEvent("$$dom_event", ${options}))`);
}
