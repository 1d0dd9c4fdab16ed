import { expect, it } from "vitest";

import { decodeText } from "./decodeText";

it.each([
  ["windows-1251", [0xcc, 0xe8, 0xf0], "Мир"],
  ["Shift_JIS", [0x93, 0x8c, 0x8b, 0x9e], "東京"],
])("decodes %s that only a meta tag declares", (charset, bytes, expected) => {
  const metaTag = `<meta charset="${charset}">`;

  expect(decodeText(Uint8Array.from([...Buffer.from(metaTag), ...bytes]))).toBe(metaTag + expected);
});

it("uses the charset of the content type", () => {
  expect(decodeText(Uint8Array.of(0xe9), 'text/html; charset="ISO-8859-1"')).toBe("é");
});

it("prefers a byte order mark to the content type", () => {
  expect(decodeText(Uint8Array.of(0xff, 0xfe, 0xe9, 0), "text/html; charset=utf-8")).toBe("é");
});
