import { screen, waitFor } from "@testing-library/react-native";
import { useImage } from "expo-image";

import { createBackup, listBackups } from "../../src/services/backup/localBackups";
import { createCollection } from "../../src/services/collections/collections";
import { listMatchingItemIds } from "../../src/services/items/listItems";
import { AppError } from "../../src/types/errors";
import { readFileBytes } from "../backup/backupFiles";
import { saveFile, saveNote } from "../backup/fillLibrary";
import { createExternalFile, createTestDependencies } from "../createTestDependencies";
import { findControl, pressControl, renderApp } from "../renderApp";

// Decoding is native, so the test reads the file that the viewer asks for.
jest.mock("expo-image", () => ({ ...jest.requireActual("expo-image"), useImage: jest.fn() }));

async function renderSettings(dependencies = createTestDependencies()) {
  await renderApp(dependencies);
  await pressControl("More", "tab");
  await pressControl(/^Settings/);
  return dependencies;
}

/** Opens Restore on a library of two notes whose one backup holds only the first. */
async function renderRestore() {
  const dependencies = createTestDependencies();
  await saveNote(dependencies, "Before");
  await createBackup(dependencies, "manual");
  await saveNote(dependencies, "After");
  await renderSettings(dependencies);
  await pressControl("Restore");
  return dependencies;
}

it("check 12: brings back 10 items and opens the image after Export, clearing and Import", async () => {
  const original = createTestDependencies();
  for (let index = 1; index <= 9; index += 1) await saveNote(original, `Note ${index}`);
  await saveFile(original, "harbor.jpg", "JPEG bytes");
  await renderSettings(original);
  await pressControl(/^Export,/);
  await waitFor(() => expect(original.externalApps.calls).toHaveLength(1));
  const zipBytes = readFileBytes({ uri: original.externalApps.calls[0].value });
  screen.unmount();
  await original.fileStore.deletePath("media");

  const cleared = await renderApp();
  cleared.mediaPicker.nextFiles = [createExternalFile("library.zip", zipBytes)];
  await pressControl("Import");
  expect(await screen.findByText("Added 10 items.")).toBeOnTheScreen();
  await pressControl("OK");
  await pressControl(/^harbor/);
  await pressControl(/full screen/);

  expect(await listMatchingItemIds(cleared, {})).toHaveLength(10);
  expect(await findControl(/^harbor/, "img")).toBeOnTheScreen();
  const [uri] = useImage.mock.lastCall;
  expect(Buffer.from(readFileBytes({ uri })).toString()).toBe("JPEG bytes");
});

it("says why a file can't be imported", async () => {
  const dependencies = await renderApp();
  dependencies.mediaPicker.nextFiles = [createExternalFile("feeds.opml", "<opml></opml>")];

  await pressControl("Import");

  expect(await screen.findByText(/Import it from the Feeds tab/)).toBeOnTheScreen();
});

it("shows progress while a backup runs", async () => {
  const dependencies = await renderSettings();
  jest.spyOn(dependencies.zipArchiver, "createArchive").mockReturnValue(new Promise(() => {}));

  await pressControl(/^Backup now/);

  expect(await screen.findByText("Compressing files…")).toBeOnTheScreen();
});

it("says why a backup failed", async () => {
  const dependencies = await renderSettings();
  const error = new AppError("storage_full", "injected failure");
  jest.spyOn(dependencies.zipArchiver, "createArchive").mockRejectedValue(error);

  await pressControl(/^Backup now/);

  expect(await screen.findByText(/isn't enough free space/)).toBeOnTheScreen();
});

it("adds a new backup to Storage used", async () => {
  await renderSettings();

  await pressControl(/^Backup now/);

  expect(await screen.findByText("Backups")).toBeOnTheScreen();
});

it("restores a local backup after confirmation", async () => {
  const dependencies = await renderRestore();

  await pressControl(/Manual · 1 item/);
  await pressControl("Replace library");
  await pressControl("OK");

  expect(await findControl(/Before restore · 2 items/)).toBeOnTheScreen();
  expect(await listMatchingItemIds(dependencies, {})).toHaveLength(1);
});

it("keeps the library when a restore is cancelled", async () => {
  const dependencies = await renderRestore();

  await pressControl(/Manual · 1 item/);
  await pressControl("Cancel");
  await dependencies.storageMutex.waitForUnlock();

  expect(await listMatchingItemIds(dependencies, {})).toHaveLength(2);
});

it("applies the settings of a restored backup", async () => {
  await renderRestore();
  await pressControl("Back");
  await pressControl("Weekly", "radio");
  await pressControl("Restore");

  await pressControl(/Manual · 1 item/);
  await pressControl("Replace library");
  await pressControl("OK");
  await pressControl("Back");

  expect(await findControl("Off", "radio")).toBeChecked();
});

it("closes a collection that the restored backup does not have", async () => {
  const dependencies = createTestDependencies();
  await createBackup(dependencies, "manual");
  await createCollection(dependencies, { name: "Later" });
  await renderApp(dependencies);
  await pressControl("Collections", "tab");
  await pressControl(/^Later/);
  await pressControl("More", "tab");
  await pressControl(/^Settings/);
  await pressControl("Restore");

  await pressControl(/Manual · 0 items/);
  await pressControl("Replace library");
  await pressControl("OK");
  await pressControl("Back");
  await pressControl("Back");
  await pressControl("Collections", "tab");

  expect(await screen.findByText("No collections yet")).toBeOnTheScreen();
});

it("deletes a backup after confirmation", async () => {
  const dependencies = await renderRestore();

  await pressControl(/^Delete the backup/);
  await pressControl("Delete backup");

  expect(await screen.findByText("No backups yet")).toBeOnTheScreen();
  expect(await listBackups(dependencies)).toEqual([]);
});
