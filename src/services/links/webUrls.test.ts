import fc from "fast-check";
import { expect, it } from "vitest";

import { AppError } from "../../types/errors";
import { normalizeUrl } from "./normalizeUrl";
import { parseTypedUrl } from "./webUrls";

it.each([
  [" example.com/a ", "https://example.com/a"],
  ["example.com:8080/a", "https://example.com:8080/a"],
  ["http://example.com/a#b", "http://example.com/a#b"],
])("reads %j as %s", (input, expected) => {
  expect(parseTypedUrl(input)).toBe(expected);
});

it.each([
  ["  ", "url_required"],
  ["javascript:alert(1)", "url_scheme_unsupported"],
  ["file:///a", "url_scheme_unsupported"],
  ["ftp://example.com", "url_scheme_unsupported"],
  ["night trains", "url_invalid"],
  ["reader@example.com", "url_invalid"],
  ["https://", "url_invalid"],
  ["https://example.com/a https://example.com/b", "url_invalid"],
])("refuses %j with %s", (input, code) => {
  expect(() => parseTypedUrl(input)).toThrow(expect.objectContaining({ code }));
});

it("returns an http(s) URL or throws an AppError, for any input", () => {
  fc.assert(
    fc.property(
      fc.constantFrom("", "https://", "example.com/"),
      fc.string({ unit: "binary" }),
      (prefix, text) => {
        try {
          return /^https?:\/\//.test(normalizeUrl(parseTypedUrl(prefix + text)));
        } catch (error) {
          return error instanceof AppError;
        }
      },
    ),
  );
});
