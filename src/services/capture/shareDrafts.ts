import {
  deleteShareDraftRow,
  insertShareDraft,
  selectShareDrafts,
} from "../../database/shareDrafts";
import type { SharedPayload } from "../../types/adapters/capture";
import type { ExternalFile } from "../../types/adapters/files";
import type { CaptureContent, ShareDraft } from "../../types/capture";
import type { Dependencies } from "../../types/dependencies";
import { AppError } from "../../types/errors";
import type { Organization } from "../../types/items";
import { removeDuplicates } from "../arrays";
import { describeError } from "../describeError";
import { copyExternalFile, discardPath } from "../files/fileOperations";
import { createSafeFileName, SHARES_DIRECTORY } from "../files/storagePaths";
import { MAX_FILE_BYTES } from "../limits";
import { interpretSharedText } from "./interpretSharedText";
import { type CaptureResult, saveCapture } from "./saveCapture";

type StoredFile = Omit<ExternalFile, "uri"> & { path: string };
type StoredShare = { text: string; title: string; files: StoredFile[]; warnings: string[] };

/** Stores `payload`, with copies of its files, so that it survives until the user saves it. */
export async function receiveShare(dependencies: Dependencies, payload: SharedPayload) {
  const { database, createUuid, getNow, notifyChange } = dependencies;
  const id = createUuid();
  const text = payload.text?.trim() ?? "";
  const { files, errors } = await copySharedFiles(dependencies, id, payload.files);
  try {
    if (files.length === 0 && text === "") {
      throw errors[0] ?? new AppError("share_empty", "payload has no text and no files");
    }
    const warnings = removeDuplicates(errors.map(describeError));
    const share: StoredShare = { text, title: payload.title ?? "", files, warnings };
    await insertShareDraft(database, { id, content: JSON.stringify(share), createdAt: getNow() });
  } catch (error) {
    await discardPath(dependencies, getDraftDirectory(id));
    throw error;
  }
  notifyChange({ table: "shareDrafts" });
}

/** Returns the unsaved shares, oldest first. */
export async function listShareDrafts({
  database,
  fileStore,
}: Dependencies): Promise<ShareDraft[]> {
  return (await selectShareDrafts(database)).map((row) => {
    const { text, title, files, warnings } = JSON.parse(row.content) as StoredShare;
    const readableFiles = files.map(({ path, ...file }) => ({
      ...file,
      uri: fileStore.getUri(path),
    }));
    const content: CaptureContent =
      files.length > 0
        ? { kind: "files", files: readableFiles, notes: text }
        : interpretSharedText(text, title);
    return { id: row.id, content, warnings };
  });
}

/** Saves `content` and deletes the draft in one transaction, so a share is never saved twice. */
export async function saveShareDraft(
  dependencies: Dependencies,
  { id, content }: Pick<ShareDraft, "id" | "content">,
  organization: Partial<Organization> = {},
): Promise<CaptureResult> {
  const result = await saveCapture(dependencies, content, {
    ...organization,
    origin: "share",
    async prepareCommit(transaction) {
      if ((await deleteShareDraftRow(transaction, id)) === 0) {
        throw new AppError("not_found", `draftId ${id} was already saved or discarded`);
      }
    },
  });
  await releaseDraft(dependencies, id);
  return result;
}

export async function discardShareDraft(dependencies: Dependencies, draftId: string) {
  await deleteShareDraftRow(dependencies.database, draftId);
  await releaseDraft(dependencies, draftId);
}

async function releaseDraft(dependencies: Dependencies, draftId: string) {
  await discardPath(dependencies, getDraftDirectory(draftId));
  dependencies.notifyChange({ table: "shareDrafts" });
}

async function copySharedFiles(
  dependencies: Dependencies,
  draftId: string,
  sources: ExternalFile[],
) {
  const files: StoredFile[] = [];
  const errors: unknown[] = [];
  for (const [index, source] of sources.entries()) {
    const path = `${getDraftDirectory(draftId)}/${index}-${createSafeFileName(source.name)}`;
    try {
      const sizeBytes = await copyExternalFile(dependencies, source, path, MAX_FILE_BYTES);
      files.push({ path, name: source.name, mimeType: source.mimeType, sizeBytes });
    } catch (error) {
      errors.push(error);
      await discardPath(dependencies, path);
    }
  }
  return { files, errors };
}

function getDraftDirectory(draftId: string): string {
  return `${SHARES_DIRECTORY}/${draftId}`;
}
