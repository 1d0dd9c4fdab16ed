import fs from "node:fs";
import path from "node:path";
import { type Browser, chromium } from "playwright-core";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome", "chrome.exe"];
const OFFLINE_ARGS = ["--disable-background-networking", "--disable-component-update"];

/** Launches the headless Chromium that CHROMIUM_PATH names, else the first one on PATH. */
export async function launchChromium(args: string[] = []): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: [...OFFLINE_ARGS, ...args] });
}

function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (fs.existsSync(configuredPath)) return configuredPath;
    throw new Error(`CHROMIUM_PATH "${configuredPath}" does not exist`);
  }
  const executablePath = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => fs.existsSync(candidate));
  if (executablePath) return executablePath;
  throw new Error(
    `PATH contains none of ${EXECUTABLE_NAMES.join(", ")}; install Chromium or set CHROMIUM_PATH`,
  );
}
