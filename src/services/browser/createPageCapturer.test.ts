import { afterEach, expect, it, vi } from "vitest";

import { createTestDependencies } from "../../../test/createTestDependencies";
import { ARTICLE_URL, createArticlePage } from "../../../test/fixtures/readerFixtures";
import { MAX_PAGE_BYTES } from "../limits";
import { CAPTURE_TIMEOUT_MS, createPageCapturer } from "./createPageCapturer";

const REPLY = { requestId: "request-1", url: ARTICLE_URL, html: createArticlePage("Night trains") };

afterEach(() => vi.useRealTimers());

function createCapturer() {
  return createPageCapturer({ ...createTestDependencies(), createUuid: () => REPLY.requestId });
}

function captureWithReplies(replies: unknown[], capturer = createCapturer()) {
  return capturer.capturePage(ARTICLE_URL, () =>
    replies.forEach((reply) => capturer.handleMessage(JSON.stringify(reply))),
  );
}

it("ignores a message that precedes the request", async () => {
  const capturer = createCapturer();
  capturer.handleMessage(JSON.stringify({ ...REPLY, html: createArticlePage("Unrequested") }));

  expect(await captureWithReplies([REPLY], capturer)).toMatchObject({ title: "Night trains" });
});

it("ignores malformed replies and those with another requestId", async () => {
  const otherReply = { ...REPLY, requestId: "other", html: createArticlePage("Unrequested") };

  const page = await captureWithReplies(["text", null, { ...REPLY, html: 1 }, otherReply, REPLY]);

  expect(page).toMatchObject({ title: "Night trains" });
});

it("discards the HTML of a page at another URL", async () => {
  expect(await captureWithReplies([{ ...REPLY, url: "https://example.com/login" }])).toBeNull();
});

it("returns null when the page does not answer", async () => {
  vi.useFakeTimers();
  const capture = captureWithReplies([]);

  vi.advanceTimersByTime(CAPTURE_TIMEOUT_MS);

  expect(await capture).toBeNull();
});

it("refuses a page above MAX_PAGE_BYTES", async () => {
  const capture = captureWithReplies([{ ...REPLY, html: "a".repeat(MAX_PAGE_BYTES + 1) }]);

  await expect(capture).rejects.toMatchObject({ code: "response_too_large" });
});
