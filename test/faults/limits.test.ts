import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import { Readable } from "node:stream";
import { fileURLToPath } from "node:url";
import { expect, it, onTestFinished } from "vitest";

import { MEGABYTE } from "../../src/services/limits";
import { createExternalFile } from "../createTestDependencies";
import { createProcessRunner } from "./createProcessRunner";

const runProcess = createProcessRunner("limitsChild.ts");
const MEGABYTE_CHUNK = "x".repeat(MEGABYTE);

/** Serves `chunkCount` copies of `chunk` on loopback, without declaring a length. */
async function serveChunks(chunk, chunkCount) {
  const server = http.createServer((_request, response) =>
    Readable.from(Array(chunkCount).fill(chunk)).pipe(response),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}/`;
}

it.each([
  ["page", "The download is larger than 10 MB.", MEGABYTE_CHUNK, 500],
  ["page", "This page has more than 100,000 elements.", "<br>".repeat(100_000), 20],
  ["page", "This page is nested more than 500 levels deep.", "<div>".repeat(100_000), 20],
  ["feed", "The download is larger than 25 MB.", MEGABYTE_CHUNK, 500],
  ["image", "skipped", MEGABYTE_CHUNK, 16],
])(
  "answers an oversized %s with %j under a capped heap",
  async (inputKind, expected, chunk, chunkCount) => {
    const url = await serveChunks(chunk, chunkCount);

    expect((await runProcess({ inputKind, url })).output).toBe(expected);
  },
);

it.each([
  ["capture", 200],
  ["opml", 50],
])("refuses a %s file over %d MB under a capped heap", async (inputKind, maxMegabytes) => {
  const file = { ...createExternalFile("large", ""), sizeBytes: maxMegabytes * MEGABYTE + 1 };
  fs.truncateSync(fileURLToPath(file.uri), file.sizeBytes);

  expect((await runProcess({ inputKind, file })).output).toBe(
    `“large” is larger than ${maxMegabytes} MB.`,
  );
});
