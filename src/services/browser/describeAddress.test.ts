import { expect, it } from "vitest";

import { getDisplayHost } from "./describeAddress";

it.each([
  ["https://www.Example.com/a", "example.com"],
  ["https://example.com@other.example/", "other.example"],
  ["https://bücher.example/", "xn--bcher-kva.example"],
])("shows %s as %s", (url, expected) => {
  expect(getDisplayHost(url)).toBe(expected);
});
