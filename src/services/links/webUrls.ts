import { AppError } from "../../types/errors";

// A colon followed by a port number is not a scheme separator: "example.com:8080/a".
const SCHEME_PATTERN = /^([a-z][a-z\d+.-]*):(?!\d{1,5}(?:[/?#]|$))/i;
const BARE_HOST_PATTERN = /^(?:[^\s/?#@.:]+(?:\.[^\s/?#@.:]+)+|localhost)(?::\d+)?(?:[/?#]|$)/i;

/** Returns the absolute http(s) URL for `reference`, or null for another scheme or invalid input. */
export function resolveWebUrl(reference: string, baseUrl?: string): string | null {
  try {
    const url = new URL(reference, baseUrl);
    return url.protocol === "http:" || url.protocol === "https:" ? url.href : null;
  } catch {
    return null;
  }
}

/** Returns the trimmed `input`, with "https://" added if it has no scheme. Accepts only http(s). */
export function parseTypedUrl(input: string): string {
  const text = input.trim();
  if (text === "") throw new AppError("url_required", "input is empty");
  const scheme = SCHEME_PATTERN.exec(text)?.[1];
  if (scheme && !/^https?$/i.test(scheme)) {
    throw new AppError("url_scheme_unsupported", `scheme "${scheme}" is not http or https`);
  }
  const url = scheme ? text : `https://${text}`;
  const hasHost = scheme ? /^https?:\/\/[^/]/i.test(text) : BARE_HOST_PATTERN.test(text);
  // A path may contain spaces, but a line break or a second URL means that several were pasted.
  const hasExtraText = /[\r\n]|\shttps?:\/\//i.test(text);
  if (!hasHost || hasExtraText || resolveWebUrl(url) === null) {
    throw new AppError("url_invalid", `input "${text}" is not one valid URL`);
  }
  return url;
}

/** Returns the host of the valid URL `url`, without "www.". */
export function getDomain(url: string): string {
  return new URL(url).hostname.toLowerCase().replace(/^www\./, "");
}

/** Decodes percent escapes for display and search. Text with an invalid escape is unchanged. */
export function decodeUrlText(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}
