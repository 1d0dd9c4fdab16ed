import { expect, it } from "vitest";

import { getRequestPolicy } from "./getRequestPolicy";

it.each([
  ["https://example.com/", "load", "load"],
  ["HTTP://example.com/", "load", "load"],
  ["mailto:desk@example.com", "confirm", "block"],
  ["maps://?q=station", "confirm", "block"],
  ["about:blank", "block", "load"],
  ["data:text/html,a", "block", "load"],
  ["blob:https://example.com/1", "block", "load"],
  ["FILE:///a", "block", "block"],
  ["content://media/1", "block", "block"],
  ["javascript:alert(1)", "block", "block"],
  [" javascript:alert(1)", "block", "block"],
  ["intent://scan#Intent;end", "block", "block"],
  ["tuckleaf://a", "block", "block"],
  ["https://", "block", "block"],
  ["", "block", "block"],
])(
  "answers %j with %s in the top frame and %s in a subframe",
  (url, topFramePolicy, subframePolicy) => {
    expect(getRequestPolicy({ url, isTopFrame: true })).toBe(topFramePolicy);
    expect(getRequestPolicy({ url, isTopFrame: false })).toBe(subframePolicy);
  },
);
