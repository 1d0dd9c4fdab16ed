import punycode from "punycode/punycode.js";

/** Returns the identity of the valid URL `url`: lowercase ASCII host, no fragment, no utm_*. */
export function normalizeUrl(url: string): string {
  const parsedUrl = new URL(url);
  // Expo's URL leaves an international host in Unicode, whereas Node's converts it to Punycode.
  const hostname = punycode.toASCII(parsedUrl.hostname.normalize("NFC").toLowerCase());
  const port = parsedUrl.port && `:${parsedUrl.port}`;
  const parameters = parsedUrl.search
    .slice(1)
    .split("&")
    .filter((parameter) => parameter !== "" && !/^utm_/i.test(parameter));
  const query = parameters.length > 0 ? `?${parameters.join("&")}` : "";
  // "#/…" and "#!…" are client-side routes, which name different pages.
  const route = /^#[/!]./.test(parsedUrl.hash) ? parsedUrl.hash : "";
  return `${parsedUrl.protocol}//${hostname}${port}${parsedUrl.pathname}${query}${route}`;
}
