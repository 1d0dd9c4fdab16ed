import { expect, it } from "vitest";

import { parseReaderMessage } from "./parseReaderMessage";

it.each(["https://example.com/a", "mailto:desk@example.com", "tel:+15550100"])(
  "accepts a link to %s",
  (url) => {
    const message = { type: "link", url, label: "A" };

    expect(parseReaderMessage(JSON.stringify(message))).toEqual(message);
  },
);

it.each([
  "not json",
  "null",
  '{"type":"unknown"}',
  '{"type":"link","url":"javascript:alert(1)","label":""}',
  '{"type":"link","url":"file:///a","label":""}',
  '{"type":"scroll","position":2,"progress":0,"isToolbarHidden":false}',
  '{"type":"scroll","position":null,"progress":0,"isToolbarHidden":false}',
])("rejects %s", (data) => {
  expect(parseReaderMessage(data)).toBeNull();
});
