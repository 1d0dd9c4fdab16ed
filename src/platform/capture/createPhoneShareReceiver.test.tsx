import { AppState } from "react-native";

import { createFakeSystem } from "../../../test/fakes/createFakeSystem";
import { describePlatform } from "../../../test/native/describePlatform";
import { disk, listNativeFiles, writeNativeFile } from "../../../test/native/mockFileSystem";
import {
  createSharedFile,
  openAppUrl,
  sendShare,
  shareIntentModule,
  storeShare,
  waitForDeliveries,
} from "../../../test/native/nativeShareIntent";
import type { SharedPayload } from "../../types/adapters/capture";
import { phoneFileStore } from "../files/phoneFileStore";
import { createPhoneShareReceiver } from "./createPhoneShareReceiver";

jest.mock(
  "expo-share-intent",
  () => jest.requireActual("../../../test/native/nativeShareIntent").shareIntentModule,
);
jest.mock(
  "expo-linking",
  () => jest.requireActual("../../../test/native/nativeShareIntent").linkingModule,
);

/** `contents` collects each shared text and the content of each shared file. */
function startApp({ settingsStorage, logger } = createFakeSystem()) {
  const contents: string[] = [];
  const listener = jest.fn(async ({ text, files }: SharedPayload) => {
    if (text) contents.push(text);
    for (const { uri } of files) {
      await phoneFileStore.copyFromUri(uri, "shares/1/file");
      contents.push(Buffer.from(await phoneFileStore.readBytes("shares/1/file")).toString());
    }
  });
  const shareReceiver = createPhoneShareReceiver(settingsStorage, logger);
  return { contents, listener, unsubscribe: shareReceiver.subscribe(listener) };
}

async function stopApp({ contents, unsubscribe }: ReturnType<typeof startApp>) {
  await waitForDeliveries();
  unsubscribe();
  return contents;
}

beforeEach(() => {
  jest.clearAllMocks();
  storeShare(null);
});

it("delivers the share that started the app", async () => {
  await sendShare({ text: "cold" });

  expect(await stopApp(startApp())).toEqual(["cold"]);
});

it("delivers the same text twice when it is shared twice while running", async () => {
  const app = startApp();

  await sendShare({ text: "warm" });
  await sendShare({ text: "warm" });

  expect(await stopApp(app)).toEqual(["warm", "warm"]);
});

it("does not deliver a share again to the next subscriber", async () => {
  await sendShare({ text: "once" });
  await stopApp(startApp());

  expect(await stopApp(startApp())).toEqual([]);
});

it("keeps three files that have the same name apart", async () => {
  const files = ["a", "b", "c"].map((content) => createSharedFile("photo.jpg", content));

  await sendShare({ files });

  expect(await stopApp(startApp())).toEqual(["a", "b", "c"]);
});

it("keeps the files of a share that arrives while the previous one is being stored", async () => {
  const app = startApp();
  app.listener.mockImplementationOnce(() => sendShare({ files: [createSharedFile("b.jpg", "b")] }));

  await sendShare({ files: [createSharedFile("a.jpg", "a")] });
  await waitForDeliveries();

  expect(await stopApp(app)).toEqual(["b"]);
});

it("delivers the next share after the listener failed", async () => {
  const app = startApp();
  app.listener.mockRejectedValueOnce(new Error("disk I/O error"));

  await sendShare({ text: "first" });
  await sendShare({ text: "second" });

  expect(await stopApp(app)).toEqual(["second"]);
});

describePlatform("ios", () => {
  it("deletes the extension's copies, and no file that the system owns", async () => {
    const systemFiles = [".metadata.plist", "Library/Preferences/group.plist"];
    for (const name of [...systemFiles, "screenshot_old.png"]) {
      writeNativeFile(`${disk.appGroupPath}/${name}`, "a");
    }

    await sendShare({ files: [createSharedFile("a.jpg", "a")] });
    await stopApp(startApp());

    expect(listNativeFiles(disk.appGroupPath)).toEqual(systemFiles);
  });

  it.each(["tuckleaf://library", "tuckleaf://dataUrl=tuckleafShareKey?nonce=1"])(
    "does not pass %s to the native module",
    async (url) => {
      await openAppUrl(url);

      await stopApp(startApp());

      expect(shareIntentModule.ShareIntentModule.getShareIntent).not.toHaveBeenCalled();
    },
  );
});

describePlatform("android", () => {
  it.each([
    ["ignores the launch share in a restored task", "7", []],
    ["delivers the same launch share in a new task", "8", ["cold"]],
  ])("%s", async (_title, launchTaskId, expectedContents) => {
    const system = createFakeSystem();
    storeShare({ text: "cold", launchTaskId: "7" });
    await stopApp(startApp(system));

    storeShare({ text: "cold", launchTaskId });

    expect(await stopApp(startApp(system))).toEqual(expectedContents);
  });

  it("delivers the share of a new activity when the app becomes active", async () => {
    const app = startApp();
    storeShare({ text: "new activity", launchTaskId: "7" });

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]("active");

    expect(await stopApp(app)).toEqual(["new activity"]);
  });
});
