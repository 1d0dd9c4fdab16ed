import { expect, it } from "vitest";

import { parseNativeShare } from "./parseNativeShare";

it("keeps shared text and its title unchanged", () => {
  const text = "(see https://example.com/café,A_(b)).";

  expect(parseNativeShare({ text, meta: { title: "A" } })).toEqual({ text, title: "A", files: [] });
});

it.each([
  ["", null],
  ['{"title":"Night trains"}', "Night trains"],
])("reads an iOS web URL with the meta '%s'", (meta, title) => {
  const payload = parseNativeShare({ weburls: [{ url: "https://example.com/a", meta }] });

  expect(payload).toEqual({ text: "https://example.com/a", title, files: [] });
});

it("drops a file entry that has no URI", () => {
  const { files } = parseNativeShare({ files: [{ contentUri: "content://media/1" }, {}] });

  expect(files).toMatchObject([{ uri: "content://media/1" }]);
});

it.each([
  ["12", 12],
  [12, 12],
  ["-1", null],
  [null, null],
])("reads the fileSize %j as %j", (fileSize, sizeBytes) => {
  const { files } = parseNativeShare({ files: [{ path: "file:///a", fileSize }] });

  expect(files).toMatchObject([{ sizeBytes }]);
});

it("returns an empty payload for a share without content", () => {
  expect(parseNativeShare({ text: null })).toEqual({ text: null, title: null, files: [] });
});
