import type { ExternalFile } from "./files";

/** Every method resolves to an empty array when the user cancels. */
export type MediaPicker = {
  pickImages: () => Promise<ExternalFile[]>;
  /** Rejects with camera_permission_denied. */
  takePhoto: () => Promise<ExternalFile[]>;
  pickFiles: (options: { mimeType: string; allowsMultiple: boolean }) => Promise<ExternalFile[]>;
  /** Returns images that were picked while Android had destroyed the app's activity. */
  getPendingImages: () => Promise<ExternalFile[]>;
};

export type SharedPayload = { text: string | null; title: string | null; files: ExternalFile[] };

export type ShareReceiver = {
  /**
   * Delivers each share once, including the one that started the app. The payload's files are
   * readable until the promise of `listener` settles. Returns a function that removes `listener`.
   */
  subscribe: (listener: (payload: SharedPayload) => Promise<void>) => () => void;
};
