import { expect, it } from "vitest";

import { yieldToEventLoop } from "../yieldToEventLoop";
import { createHostQueue } from "./createHostQueue";

/** Adds tasks that never end, whose host is the first letter of their key. */
async function listStartedKeys(limits, keys) {
  const queue = createHostQueue(limits);
  const startedKeys = [];
  for (const key of keys)
    queue.addTask({ key, host: key[0] }, () => new Promise(() => startedKeys.push(key)));
  await yieldToEventLoop();
  return startedKeys;
}

it("starts another host's task while one host is at its limit", async () => {
  expect(await listStartedKeys({ concurrency: 2, hostConcurrency: 1 }, ["a1", "a2", "b1"])).toEqual(
    ["a1", "b1"],
  );
});

it("limits the overall concurrency", async () => {
  expect(await listStartedKeys({ concurrency: 2, hostConcurrency: 2 }, ["a1", "b1", "c1"])).toEqual(
    ["a1", "b1"],
  );
});

it("runs an active key only once", async () => {
  expect(await listStartedKeys({ concurrency: 2, hostConcurrency: 2 }, ["a1", "a1"])).toEqual([
    "a1",
  ]);
});
