import { execFile } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { describe, expect, it } from "vitest";

import { createTemporaryDirectory } from "../temporaryDirectories";

type ManifestElement = { $: Record<string, string> };
type IntentFilter = { action: ManifestElement[]; data?: ManifestElement[] };

const PROJECT_ROOT = path.resolve(__dirname, "../..");

/** Generates the native projects in a copy, so that the repository stays unchanged. */
async function prebuildProject() {
  const directory = createTemporaryDirectory();
  for (const name of ["app.json", "package.json", "assets", "plugins"]) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  }
  const modulesDirectory = path.join(PROJECT_ROOT, "node_modules");
  fs.symlinkSync(modulesDirectory, path.join(directory, "node_modules"), "junction");

  const runExpo = (...expoArguments: string[]) =>
    promisify(execFile)(process.execPath, [`${modulesDirectory}/expo/bin/cli`, ...expoArguments], {
      cwd: directory,
      env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    });
  const { stdout } = await runExpo("config", "--type", "introspect", "--json");
  await runExpo("prebuild", "--no-install");
  return { directory, config: JSON.parse(stdout) };
}

const { directory, config } = await prebuildProject();
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;

function readGeneratedFile(relativePath: string) {
  return fs.readFileSync(path.join(directory, relativePath), "utf8");
}

function getName(element: ManifestElement) {
  return element.$["android:name"];
}

/** Gradle merges these into the app's manifest. */
function listLibraryPermissions() {
  const { packages } = JSON.parse(fs.readFileSync(`${PROJECT_ROOT}/package-lock.json`, "utf8"));
  return Object.keys(packages)
    .map((name) => path.join(PROJECT_ROOT, name, "android/src/main/AndroidManifest.xml"))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .map((manifestPath) => fs.readFileSync(manifestPath, "utf8"))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map((match) => match[1]);
}

it("configures no hosted service", () => {
  expect(JSON.stringify(config.extra ?? {})).not.toContain("eas");
  expect(config.updates).toEqual({ enabled: false });
  expect(config.android).not.toHaveProperty("googleServicesFile");
});

describe("iOS", () => {
  it("has the App Group as its only entitlement", () => {
    expect(entitlements).toEqual({
      "com.apple.security.application-groups": ["group.app.tuckleaf"],
    });
  });

  it("declares the background modes for recording and for the task", () => {
    expect([...infoPlist.UIBackgroundModes].sort()).toEqual(["audio", "processing"]);
  });

  it("permits the background task's identifier", () => {
    expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
      "com.expo.modules.backgroundtask.processing",
    ]);
  });

  it("allows http, without a key that would override that", () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  it("names Tuckleaf and the reason for each permission, and has no others", () => {
    const reason = expect.stringMatching(/^Tuckleaf uses .+ to .+\.$/);
    const descriptions = Object.entries(infoPlist).filter(([key]) => /UsageDescription$/.test(key));

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: reason,
      NSLocalNetworkUsageDescription: reason,
      NSMicrophoneUsageDescription: reason,
      NSPhotoLibraryAddUsageDescription: reason,
      NSPhotoLibraryUsageDescription: reason,
    });
  });

  it("builds every target for iPhone and iPad", () => {
    const project = readGeneratedFile("ios/Tuckleaf.xcodeproj/project.pbxproj");

    expect(new Set(project.match(/(?<=TARGETED_DEVICE_FAMILY = ).*(?=;)/g))).toEqual(
      new Set(['"1,2"']),
    );
  });

  it.each([
    ["Text", "<true/>"],
    ["WebURLWithMaxCount", "<integer>1<"],
    ["ImageWithMaxCount", "<integer>50<"],
    ["MovieWithMaxCount", "<integer>50<"],
    ["FileWithMaxCount", "<integer>50<"],
  ])("activates the share extension for %s", (rule, value) => {
    const plist = readGeneratedFile("ios/SavetoTuckleaf/ShareExtension-Info.plist");

    expect(plist).toMatch(new RegExp(`NSExtensionActivationSupports${rule}</key>\\s*${value}`));
  });

  it("does not let a page's <base> replace the shared URL", () => {
    expect(readGeneratedFile("ios/SavetoTuckleaf/ShareExtension-Info.plist")).not.toContain(
      "SupportsWebPage",
    );
  });
});

describe("Android", () => {
  it.each(["SEND", "SEND_MULTIPLE"])("receives text, images and files through %s", (action) => {
    const filter = application.activity[0]["intent-filter"].find((candidate: IntentFilter) =>
      candidate.action.map(getName).includes(`android.intent.action.${action}`),
    );

    expect(filter.data).toEqual([{ $: { "android:mimeType": "*/*" } }]);
  });

  it("turns cloud backup off", () => {
    expect(application.$["android:allowBackup"]).toBe("false");
  });

  it("allows http in release builds", () => {
    expect(application.$["android:usesCleartextTraffic"]).toBe("true");
  });

  it("requests only the permissions that the app uses, those of libraries included", () => {
    const elements: ManifestElement[] = manifest["uses-permission"];
    const permissions = new Set([...elements.map(getName), ...listLibraryPermissions()]);
    for (const element of elements) {
      if (element.$["tools:node"] === "remove") permissions.delete(getName(element));
    }

    expect([...permissions].sort()).toEqual([
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.CAMERA",
      "android.permission.FOREGROUND_SERVICE",
      "android.permission.FOREGROUND_SERVICE_MICROPHONE",
      "android.permission.INTERNET",
      "android.permission.MODIFY_AUDIO_SETTINGS",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.RECORD_AUDIO",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("limits the storage permission to the versions whose camera needs it", () => {
    expect(readGeneratedFile("android/app/src/main/AndroidManifest.xml")).toContain(
      'WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"',
    );
  });

  it("has a foreground service for recording only", () => {
    expect(application.service).toMatchObject([
      { $: { "android:foregroundServiceType": "microphone" } },
    ]);
  });

  it.each([
    ["firebase_messaging_auto_init_enabled", "false"],
    ["android.webkit.WebView.MetricsOptOut", "true"],
  ])("sets %s to %s", (name, value) => {
    expect(application["meta-data"]).toContainEqual({
      $: { "android:name": name, "android:value": value },
    });
  });

  it.each([
    "mipmap-xxxhdpi/ic_launcher_foreground.webp",
    "mipmap-xxxhdpi/ic_launcher_monochrome.webp",
    "drawable-xxxhdpi/notification_icon.png",
    "drawable-xxxhdpi/splashscreen_logo.png",
    "drawable-night-xxxhdpi/splashscreen_logo.png",
  ])("generates %s", (resource) => {
    expect(readGeneratedFile(`android/app/src/main/res/${resource}`)).not.toBe("");
  });
});
