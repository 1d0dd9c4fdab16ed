import type { HttpResponse } from "../../types/adapters/network";
import type { Dependencies } from "../../types/dependencies";
import { hasErrorCode } from "../../types/errors";
import { getFileMimeType, getMimeExtension, GENERIC_MIME_TYPE } from "../files/mediaTypes";
import { MAX_IMAGE_BYTES } from "../limits";
import { fetchResource } from "../network/fetchResource";

// AVIF is omitted, because older phones cannot decode it.
const IMAGE_HEADERS = { Accept: "image/webp,image/jpeg,image/png,image/*;q=0.8" };

/** `extension` includes its dot. */
export type DownloadedImage = { bytes: Uint8Array; extension: string };

/** `image` is null after a failure. `isRetryable` tells whether a later request may succeed. */
export async function downloadImage(
  dependencies: Pick<Dependencies, "httpFetcher">,
  url: string,
  signal?: AbortSignal,
): Promise<{ image: DownloadedImage | null; isRetryable: boolean }> {
  try {
    const options = { maxBytes: MAX_IMAGE_BYTES, headers: IMAGE_HEADERS, signal };
    return {
      image: readImage(await fetchResource(dependencies, url, options)),
      isRetryable: false,
    };
  } catch (error) {
    return { image: null, isRetryable: isTransientError(error) };
  }
}

function readImage({ body, headers, finalUrl }: HttpResponse): DownloadedImage | null {
  const mimeType = getFileMimeType({
    name: new URL(finalUrl).pathname,
    mimeType: headers["content-type"] ?? null,
  });
  const isImage = mimeType.startsWith("image/") || mimeType === GENERIC_MIME_TYPE;
  if (!isImage || body.length === 0) return null;
  // Decoders identify a raster format by its content, so an unknown one can be named .jpg.
  return { bytes: body, extension: getMimeExtension(mimeType) || ".jpg" };
}

function isTransientError(error: unknown): boolean {
  if (hasErrorCode(error, "http_status")) {
    const status = Number(error.details.status);
    return status === 429 || status >= 500;
  }
  return hasErrorCode(error, "network_unreachable", "request_timeout", "request_aborted");
}
