import { expect, it } from "vitest";

import { interpretSharedText } from "./interpretSharedText";

it.each([
  ["Night trains https://example.com/a", "Night trains"],
  ["Night trains - https://example.com/a", "Night trains"],
  ["Night trains (https://example.com/a)", "Night trains"],
  ["https://example.com/a", "Page title"],
])("reads %j as a link titled %j", (text, title) => {
  expect(interpretSharedText(text, "Page title")).toMatchObject({
    kind: "link",
    url: "https://example.com/a",
    title,
  });
});

it("reads text without a URL as a note", () => {
  expect(interpretSharedText("edit notes.md tonight", "")).toEqual({
    kind: "note",
    title: "",
    body: "edit notes.md tonight",
  });
});

it.each([
  ["a second URL", "https://example.com/a and https://example.com/b"],
  ["a long passage", `${"A sentence worth keeping. ".repeat(6)}https://example.com/a`],
])("keeps text with %s in the link's notes", (_description, text) => {
  expect(interpretSharedText(text, "")).toMatchObject({
    url: "https://example.com/a",
    notes: text,
  });
});

it.each([
  ["Book before Friday", "Book before Friday"],
  ["Page title", ""],
])(
  "given the words %j beside the URL of a page titled 'Page title', keeps the notes %j",
  (words, notes) => {
    expect(interpretSharedText(`${words} https://example.com/a`, "Page title").notes).toBe(notes);
  },
);
