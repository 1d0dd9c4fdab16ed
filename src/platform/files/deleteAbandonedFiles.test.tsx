import { disk, listNativeFiles, writeNativeFile } from "../../../test/native/mockFileSystem";
import { DAY_MS } from "../../services/limits";
import { deleteAbandonedFiles } from "./deleteAbandonedFiles";

const logger = { logWarning: jest.fn() };

it.each(["ImagePicker", "DocumentPicker", "ImageManipulator"])(
  "deletes a two-day-old copy in the cache's %s directory",
  (directory) => {
    writeNativeFile(`${disk.cachePath}/${directory}/a`, "a");

    deleteAbandonedFiles(logger, Date.now() + 2 * DAY_MS);

    expect(listNativeFiles(disk.cachePath)).toEqual([]);
  },
);

it("deletes old recordings and partial writes, and no file of the library", () => {
  for (const directory of ["Audio", "ExpoAudio", "staging", "SQLite", "library/media"]) {
    writeNativeFile(`${disk.documentPath}/${directory}/a`, "a");
  }

  deleteAbandonedFiles(logger, Date.now() + 2 * DAY_MS);

  expect(listNativeFiles(disk.documentPath)).toEqual(["SQLite/a", "library/media/a"]);
});

it("keeps a photo that was just taken", () => {
  writeNativeFile(`${disk.cachePath}/ImagePicker/a.jpg`, "a");

  deleteAbandonedFiles(logger, Date.now());

  expect(listNativeFiles(disk.cachePath)).toEqual(["ImagePicker/a.jpg"]);
});
