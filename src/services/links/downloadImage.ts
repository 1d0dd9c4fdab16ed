import type { Dependencies } from "../../types/dependencies";
import { getFileMimeType, getMimeExtension, GENERIC_MIME_TYPE } from "../files/mediaTypes";
import { MAX_IMAGE_BYTES } from "../limits";
import { fetchResource } from "../network/fetchResource";

// AVIF is omitted, because older phones cannot decode it.
const IMAGE_HEADERS = { Accept: "image/webp,image/jpeg,image/png,image/*;q=0.8" };

/** `extension` includes its dot. */
export type DownloadedImage = { bytes: Uint8Array; extension: string };

/** Returns null when the request fails or the response is not an image. */
export async function downloadImage(
  dependencies: Pick<Dependencies, "httpFetcher">,
  url: string,
  signal?: AbortSignal,
): Promise<DownloadedImage | null> {
  const options = { maxBytes: MAX_IMAGE_BYTES, headers: IMAGE_HEADERS, signal };
  const response = await fetchResource(dependencies, url, options).catch(() => null);
  if (!response || response.body.length === 0) return null;
  const mimeType = getFileMimeType({
    name: new URL(response.finalUrl).pathname,
    mimeType: response.headers["content-type"] ?? null,
  });
  if (!mimeType.startsWith("image/") && mimeType !== GENERIC_MIME_TYPE) return null;
  // Decoders identify a raster format by its content, so an unknown one can be named .jpg.
  return { bytes: response.body, extension: getMimeExtension(mimeType) || ".jpg" };
}
