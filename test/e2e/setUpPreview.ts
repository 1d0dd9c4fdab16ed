import { startPreviewServer } from "../../dev/server/previewProcess";

/** Starts one preview for all end-to-end tests, unless PREVIEW_URL names a running one. */
export default async function setUpPreview() {
  if (process.env.PREVIEW_URL) return undefined;
  const { url, stopServer } = await startPreviewServer();
  process.env.PREVIEW_URL = url;
  return stopServer;
}
