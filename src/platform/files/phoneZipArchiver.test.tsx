import { zipSync } from "fflate";

import { disk, listNativeFiles } from "../../../test/native/mockFileSystem";
import { zip } from "../../../test/native/nativeZipArchive";
import { phoneFileStore as fileStore } from "./phoneFileStore";
import { phoneZipArchiver as zipArchiver } from "./phoneZipArchiver";

jest.mock("react-native-zip-archive", () =>
  jest.requireActual("../../../test/native/nativeZipArchive"),
);

const ARCHIVE_PATH = "backups/Backup (1).zip";
const BYTES = new Uint8Array([1, 2]);

async function createArchive(includesMedia: boolean) {
  await fileStore.writeBytes("temporary/1/library.json", BYTES);
  await zipArchiver.createArchive(ARCHIVE_PATH, { contentDirectory: "temporary/1", includesMedia });
}

function writeArchive(names: string[]) {
  const entries = Object.fromEntries(names.map((name) => [name, BYTES]));
  return fileStore.writeBytes(ARCHIVE_PATH, zipSync(entries));
}

async function listEntryNames() {
  return (await zipArchiver.listEntries(ARCHIVE_PATH)).map(({ name }) => name);
}

beforeEach(() => jest.clearAllMocks());

it("puts the content at the root and the media under media/", async () => {
  await fileStore.writeBytes("media/1/Café (2), final.jpg", BYTES);

  await createArchive(true);

  expect(await listEntryNames()).toEqual(["library.json", "media/1/Café (2), final.jpg"]);
});

it("archives a library that has no media directory yet", async () => {
  await createArchive(true);

  expect(await listEntryNames()).toEqual(["library.json"]);
});

it("leaves out the media unless includesMedia is true", async () => {
  await fileStore.writeBytes("media/1/a.jpg", BYTES);

  await createArchive(false);

  expect(await listEntryNames()).toEqual(["library.json"]);
});

it("keeps no entry of an archive that it replaces", async () => {
  await writeArchive(["old.txt"]);

  await createArchive(false);

  expect(await listEntryNames()).toEqual(["library.json"]);
});

it("uses the fastest compression", async () => {
  await createArchive(true);

  expect(zip).toHaveBeenCalledWith(expect.anything(), expect.anything(), { compressionLevel: 1 });
});

it("leaves no partial archive when the disk is full", async () => {
  disk.isFull = true;
  const sources = { contentDirectory: "temporary/1", includesMedia: true };

  await expect(zipArchiver.createArchive(ARCHIVE_PATH, sources)).rejects.toMatchObject({
    code: "storage_full",
  });

  expect(listNativeFiles(disk.documentPath)).toEqual([]);
});

it("recognizes a full disk behind an error that names no cause", async () => {
  disk.availableBytes = 0;
  zip.mockRejectedValueOnce(new Error("unable to zip"));

  await expect(createArchive(true)).rejects.toMatchObject({ code: "storage_full" });
});

it("starts an operation only after the previous one has finished", async () => {
  await writeArchive(["old.txt"]);
  await fileStore.writeBytes("temporary/1/new.txt", BYTES);
  const sources = { contentDirectory: "temporary/1", includesMedia: false };

  const [, names] = await Promise.all([
    zipArchiver.createArchive(ARCHIVE_PATH, sources),
    listEntryNames(),
  ]);

  expect(names).toEqual(["new.txt"]);
});

it("lists files with their sizes, without directories", async () => {
  await writeArchive(["media/", "media/a"]);

  expect(await zipArchiver.listEntries(ARCHIVE_PATH)).toEqual([{ name: "media/a", sizeBytes: 2 }]);
});

it("rejects a file that is not a zip", async () => {
  await fileStore.writeBytes(ARCHIVE_PATH, BYTES);

  await expect(listEntryNames()).rejects.toMatchObject({ code: "backup_corrupt" });
});

it("extracts only the named files and directories", async () => {
  await writeArchive(["library.json", "media/1/a.jpg", "other.txt"]);

  await zipArchiver.extractEntries(ARCHIVE_PATH, ["library.json", "media"], "temporary/2");

  expect(listNativeFiles(`${disk.documentPath}/temporary/2`)).toEqual([
    "library.json",
    "media/1/a.jpg",
  ]);
});

it("does not call an archive corrupt when extraction fills the disk", async () => {
  await writeArchive(["a"]);
  disk.isFull = true;

  await expect(
    zipArchiver.extractEntries(ARCHIVE_PATH, ["a"], "temporary/2"),
  ).rejects.toMatchObject({ code: "storage_full" });
});

it("extracts a name that iOS decomposed to its composed path", async () => {
  await writeArchive(["media/1/Cafe\u0301.jpg"]);

  await zipArchiver.extractEntries(ARCHIVE_PATH, ["media"], "temporary/2");

  expect(await fileStore.readBytes("temporary/2/media/1/Caf\u00e9.jpg")).toEqual(BYTES);
});
