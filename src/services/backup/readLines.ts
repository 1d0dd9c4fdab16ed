import { utf8toString } from "@exodus/bytes/utf8.js";

import type { FileStore } from "../../types/adapters/files";
import { AppError } from "../../types/errors";
import { MEGABYTE } from "../limits";

const CHUNK_BYTES = MEGABYTE;

/** `offsetBytes` is the number of bytes read so far; `pendingLength` is the unfinished line's. */
export type LineBatch = { lines: string[]; offsetBytes: number; pendingLength: number };

/** Yields the lines that each chunk of a UTF-8 file completes. */
export async function* readLines(
  fileStore: Pick<FileStore, "readBytes">,
  path: string,
): AsyncGenerator<LineBatch> {
  let pendingLine = "";
  for (let offsetBytes = 0, isLastChunk = false; !isLastChunk;) {
    const chunk = await fileStore.readBytes(path, { offset: offsetBytes, length: CHUNK_BYTES });
    isLastChunk = chunk.length < CHUNK_BYTES;
    const bytes = isLastChunk ? chunk : removeLastCharacter(chunk);
    offsetBytes += bytes.length;
    const lines = decodeChunk(bytes).split("\n");
    lines[0] = pendingLine + lines[0];
    pendingLine = isLastChunk ? "" : (lines.pop() ?? "");
    yield { lines, offsetBytes, pendingLength: pendingLine.length };
  }
}

/** The last character can be incomplete. It has up to three continuation bytes, 10xxxxxx. */
function removeLastCharacter(bytes: Uint8Array): Uint8Array {
  let end = bytes.length - 1;
  while (end > bytes.length - 4 && (bytes[end] ?? 0) >> 6 === 0b10) end -= 1;
  return bytes.subarray(0, end);
}

function decodeChunk(bytes: Uint8Array): string {
  try {
    return utf8toString(bytes);
  } catch (error) {
    throw new AppError("backup_json_invalid", "bytes are not valid UTF-8", {}, error);
  }
}
