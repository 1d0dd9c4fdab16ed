import { afterEach, describe, expect, it, vi } from "vitest";
import { URL as PhoneUrl } from "whatwg-url-minimum";

import { normalizeUrl } from "./normalizeUrl";

afterEach(() => vi.unstubAllGlobals());

describe.each([
  ["Node", URL],
  ["Expo", PhoneUrl],
])("with %s's URL class", (_name, UrlClass) => {
  it.each([
    ["https://EXAMPLE.com/Path#section", "https://example.com/Path"],
    ["https://example.com:443", "https://example.com/"],
    ["http://example.com:8080/a", "http://example.com:8080/a"],
    ["https://example.com/a?utm_source=x&id=1&UTM_Medium=y", "https://example.com/a?id=1"],
    ["https://example.com/a?q=a%20b+c", "https://example.com/a?q=a%20b+c"],
    ["https://example.com/#!/doc/1", "https://example.com/#!/doc/1"],
    ["https://Bücher.example/café", "https://xn--bcher-kva.example/caf%C3%A9"],
  ])("normalizes %s to %s", (url, expected) => {
    vi.stubGlobal("URL", UrlClass);

    expect(normalizeUrl(url)).toBe(expected);
  });
});
