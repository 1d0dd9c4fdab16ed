import type { HttpResponse } from "../../types/adapters/network";
import type { ExtractedPage } from "../../types/articles";
import type { Dependencies } from "../../types/dependencies";
import { decodeText } from "../decodeText";
import { getFileMimeType } from "../files/mediaTypes";
import { MAX_PAGE_BYTES } from "../limits";
import { fetchResource } from "../network/fetchResource";
import { decodeUrlText } from "./webUrls";

const PAGE_HEADERS = { Accept: "text/html,application/xhtml+xml,*/*;q=0.8" };
const PDF_SIGNATURE_PATTERN = /^[^<]*%PDF-\d/;
const PDF_HEADER_BYTES = 1024;

/** `name` is null when neither the response nor its URL names a file. */
export type DownloadedFile = { name: string | null; mimeType: string; bytes: Uint8Array };

export type LinkContent = { page: ExtractedPage } | { file: DownloadedFile };

export function fetchPage(dependencies: Dependencies, url: string, signal?: AbortSignal) {
  return fetchResource(dependencies, url, {
    maxBytes: MAX_PAGE_BYTES,
    headers: PAGE_HEADERS,
    signal,
  });
}

/** Fetches `url`, and returns the extracted page or, for another media type, the file. */
export async function downloadLink(
  dependencies: Dependencies,
  url: string,
  signal?: AbortSignal,
): Promise<LinkContent> {
  const response = await fetchPage(dependencies, url, signal);
  const name = getFileName(response);
  const mimeType = getResponseMimeType(response, name);
  if (!mimeType.includes("html")) return { file: { name, mimeType, bytes: response.body } };
  const html = decodeText(response.body, response.headers["content-type"]);
  return { page: await dependencies.articleExtractor.extractPage(html, response.finalUrl) };
}

function getResponseMimeType({ body, headers }: HttpResponse, name: string | null): string {
  const header = String.fromCharCode(...body.subarray(0, PDF_HEADER_BYTES));
  if (PDF_SIGNATURE_PATTERN.test(header)) return "application/pdf";
  const contentType = headers["content-type"];
  if (!contentType || body.length === 0) return "text/html";
  const mimeType = getFileMimeType({ name: name ?? "", mimeType: contentType });
  // Without the signature, it is an error message that was sent under the PDF's content type.
  return mimeType === "application/pdf" ? "text/html" : mimeType;
}

function getFileName({ headers, finalUrl }: HttpResponse): string | null {
  const disposition = headers["content-disposition"] ?? "";
  const match =
    /filename\*=utf-8'[^']*'([^;]+)/i.exec(disposition) ??
    /filename="([^"]+)"/i.exec(disposition) ??
    /filename=([^";]+)/i.exec(disposition) ??
    /\/([^/]+\.[a-z\d]+)$/i.exec(new URL(finalUrl).pathname);
  return match?.[1] ? decodeUrlText(match[1].trim()) : null;
}
