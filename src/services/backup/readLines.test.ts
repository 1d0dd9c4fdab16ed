import { expect, it } from "vitest";

import { createTestDependencies } from "../../../test/createTestDependencies";
import { MEGABYTE } from "../limits";
import { readLines } from "./readLines";

async function readAllLines(bytes) {
  const { fileStore } = createTestDependencies();
  await fileStore.writeBytes("input", bytes);
  const lines = [];
  for await (const batch of readLines(fileStore, "input")) lines.push(...batch.lines);
  return lines;
}

it.each([0, 1, 2, 3, 4, 5, 6])(
  "keeps a character that starts %i bytes before the end of a chunk",
  async (byteCount) => {
    const paddingLength = MEGABYTE - byteCount;

    const [first, ...rest] = await readAllLines(Buffer.from(`${"a".repeat(paddingLength)}😀\nb`));

    expect([first.slice(paddingLength), ...rest]).toEqual(["😀", "b"]);
  },
);

it("refuses bytes that are not UTF-8", async () => {
  const continuationBytes = new Uint8Array(MEGABYTE + 1).fill(0x80);

  await expect(readAllLines(continuationBytes)).rejects.toMatchObject({
    code: "backup_json_invalid",
  });
});
