import type { CaptureContent, CapturedFile } from "../../types/capture";
import type { ItemType } from "../../types/items";
import type { EditableText } from "../items/editItem";

/** The fields of a capture form. Each type of item uses some of them. */
export type CaptureInput = EditableText & { files: CapturedFile[] };

export const EMPTY_CAPTURE_INPUT: CaptureInput = {
  title: "",
  url: "",
  body: "",
  source: "",
  files: [],
};

export function isInputEmpty({ title, url, body, source, files }: CaptureInput): boolean {
  return files.length === 0 && [title, url, body, source].every((text) => text.trim() === "");
}

export function toCaptureContent(type: ItemType, input: CaptureInput): CaptureContent {
  const isTextType = type === "link" || type === "note" || type === "quote";
  return { ...input, kind: isTextType ? type : "files" };
}
