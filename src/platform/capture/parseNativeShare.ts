import type { SharedPayload } from "../../types/adapters/capture";

type NativeFile = {
  /** Android only. */
  contentUri?: string;
  /** iOS only: the file URI of a copy in the App Group container. */
  path?: string;
  fileName?: string | null;
  mimeType?: string | null;
  fileSize?: number | string | null;
};

/** The value of expo-share-intent's `onChange` event. iOS sends it as JSON text. */
export type NativeShare = {
  text?: string | null;
  meta?: { title?: string | null };
  /** iOS only. `meta` is JSON text or empty. */
  weburls?: { url: string; meta: string }[];
  files?: NativeFile[];
  /** Android only: the task's id, if this share is the intent that the activity was created with. */
  launchTaskId?: string | null;
};

/** The library's own parser truncates URLs, and prefers Android copies that overwrite each other. */
export function parseNativeShare({ text, meta, weburls, files = [] }: NativeShare): SharedPayload {
  const webUrl = weburls?.[0];
  const pageMeta: NativeShare["meta"] = webUrl?.meta ? JSON.parse(webUrl.meta) : meta;
  return {
    text: webUrl?.url || text || null,
    title: pageMeta?.title || null,
    files: files.flatMap((file) => {
      const uri = file.contentUri ?? file.path;
      if (!uri) return [];
      const sizeBytes = Number(file.fileSize);
      return {
        uri,
        name: file.fileName || "Shared file",
        mimeType: file.mimeType || null,
        // Content providers report an unknown size as null, 0 or -1.
        sizeBytes: sizeBytes > 0 ? sizeBytes : null,
      };
    }),
  };
}
