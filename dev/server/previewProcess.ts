import { type ChildProcess, spawn, type StdioOptions } from "node:child_process";
import { once } from "node:events";
import net, { type AddressInfo } from "node:net";
import path from "node:path";
import { setTimeout as waitForTimeout } from "node:timers/promises";

const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");
const EXPO_CLI_PATH = path.join(PROJECT_DIRECTORY, "node_modules/expo/bin/cli");
const POLL_INTERVAL_MS = 250;

export function spawnPreview(port: number, stdio: StdioOptions): ChildProcess {
  const args = [EXPO_CLI_PATH, "start", "dev", "--web", "--localhost", "--port", String(port)];
  const env = {
    ...process.env,
    NODE_ENV: "development" as const,
    BROWSER: "none",
    // Otherwise Expo downloads a desktop debugger, which a web preview cannot use.
    EXPO_UNSTABLE_HEADLESS: "1",
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_NO_TYPESCRIPT_SETUP: "1",
  };
  const child = spawn(process.execPath, args, { cwd: PROJECT_DIRECTORY, env, stdio });
  process.once("exit", () => child.kill());
  process.once("SIGTERM", () => child.kill());
  return child;
}

/** Starts the preview on a free port, and resolves when its bundle is built. */
export async function startPreviewServer(): Promise<{ url: string; stopServer: () => void }> {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const child = spawnPreview(port, ["ignore", "ignore", "inherit"]);
  while (child.exitCode === null) {
    const response = await fetch(url).catch(() => null);
    const bundlePath = (await response?.text())?.match(/src="([^"]+\.bundle[^"]*)"/)?.[1];
    if (bundlePath) {
      await (await fetch(new URL(bundlePath, url))).arrayBuffer();
      return { url, stopServer: () => void child.kill() };
    }
    await waitForTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`expo start exited with exitCode ${child.exitCode}`);
}

async function findFreePort(): Promise<number> {
  const server = net.createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}
