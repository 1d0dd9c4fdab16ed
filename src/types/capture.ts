import type { ExternalFile } from "./adapters/files";

export type CapturedFile = ExternalFile & { durationSec?: number };

/** What a capture form saves. Each file becomes an image, audio or file item by its media type. */
export type CaptureContent = { notes?: string } & (
  | { kind: "link"; url: string; title?: string }
  | { kind: "note"; title: string; body: string }
  | { kind: "quote"; body: string; source: string; url: string }
  | { kind: "files"; files: CapturedFile[]; title?: string }
);

/** A share that is stored, but not yet saved to the library or discarded. */
export type ShareDraft = {
  id: string;
  content: CaptureContent;
  /** Why some of the shared files are missing, in the user's words. */
  warnings: string[];
};

/** The initial state of the Capture sheet. */
export type CaptureRequest = { collectionId?: string; images?: ExternalFile[] };
