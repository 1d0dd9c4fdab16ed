import type { CaptureContent, CapturedFile } from "../../types/capture";
import type { Dependencies } from "../../types/dependencies";
import type { CaptureOptions } from "../../types/items";
import { createThumbnail } from "../files/createThumbnail";
import { assertFileSize, copyExternalFile, discardPath } from "../files/fileOperations";
import { createStoredName, getFileItemType, getFileMimeType } from "../files/mediaTypes";
import { getItemDirectory, splitFileName } from "../files/storagePaths";
import { formatDate } from "../format";
import { buildItem, type NewItem } from "../items/itemWrites";
import { MAX_FILE_BYTES } from "../limits";
import { collapseWhitespace } from "../text";

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i;
const UNNAMED_TITLES = { image: "Photo", audio: "Recording", file: "File" };

/** Copies the files into app storage and returns their unsaved items. A failure leaves no file. */
export async function copyFileItems(
  dependencies: Dependencies,
  { files, title = "", notes = "" }: CaptureContent & { kind: "files" },
  options: CaptureOptions,
): Promise<NewItem[]> {
  for (const file of files) assertFileSize(file.name, file.sizeBytes, MAX_FILE_BYTES);
  const customTitle = collapseWhitespace(title);
  const items: NewItem[] = [];
  try {
    for (const file of files) {
      const type = getFileItemType(getFileMimeType(file));
      const defaultTitle = getDefaultFileTitle(file, dependencies.getNow());
      const item = buildItem(
        dependencies,
        { type, notes, title: customTitle || defaultTitle, hasCustomTitle: customTitle !== "" },
        options,
      );
      items.push(item);
      Object.assign(item, await copyMedia(dependencies, item, file));
    }
    return items;
  } catch (error) {
    await discardItemFiles(dependencies, items);
    throw error;
  }
}

export async function discardItemFiles(dependencies: Dependencies, items: NewItem[]) {
  for (const item of items) await discardPath(dependencies, getItemDirectory(item.id));
}

/** Returns the file's name without its extension or, for a generated name, its type and the date. */
export function getDefaultFileTitle(file: CapturedFile, now: number): string {
  const stem = collapseWhitespace(splitFileName(file.name).stem);
  const typeName = UNNAMED_TITLES[getFileItemType(getFileMimeType(file))];
  const isGenerated = stem === "" || stem === typeName || UUID_PATTERN.test(stem);
  return isGenerated ? `${typeName}, ${formatDate(now)}` : stem;
}

async function copyMedia(dependencies: Dependencies, item: NewItem, file: CapturedFile) {
  const { audioDevice, fileStore } = dependencies;
  const mimeType = getFileMimeType(file);
  const mediaPath = `${getItemDirectory(item.id)}/${createStoredName(file.name, mimeType)}`;
  const sizeBytes = await copyExternalFile(dependencies, file, mediaPath, MAX_FILE_BYTES);
  const thumbnailPath =
    item.type === "image" ? await createThumbnail(dependencies, item.id, mediaPath) : null;
  const durationSec =
    item.type === "audio"
      ? (file.durationSec ?? (await audioDevice.readDurationSec(fileStore.getUri(mediaPath))))
      : null;
  return {
    mimeType,
    mediaPath,
    sizeBytes,
    thumbnailPath,
    durationSec: durationSec === null ? null : Math.round(durationSec),
  };
}
