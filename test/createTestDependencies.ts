import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { createDatabase } from "../src/database/createDatabase";
import { inProcessExtractor } from "../src/services/articles/inProcessExtractor";
import { createDependencies } from "../src/services/createDependencies";
import type { ExternalFile } from "../src/types/adapters/files";
import {
  createFakeAudioDevice,
  createFakeMediaPicker,
  createFakeShareReceiver,
} from "./fakes/createFakeCapture";
import { createFakeNetwork } from "./fakes/createFakeNetwork";
import { createFakeSystem } from "./fakes/createFakeSystem";
import { createFakeWebViews } from "./fakes/createFakeWebViews";
import { createNodeFileStore } from "./fakes/createNodeFileStore";
import { createNodeZipArchiver } from "./fakes/createNodeZipArchiver";
import { type NodeConnection, openNodeConnection } from "./fakes/openNodeConnection";
import { createTemporaryDirectory } from "./temporaryDirectories";

type TestOptions = {
  /** The default is a new in-memory database. */
  connection?: NodeConnection;
  /** The root of the FileStore. The default is a new temporary directory. */
  storageDirectory?: string;
};

export type TestDependencies = ReturnType<typeof createTestDependencies>;

/**
 * Real SQLite and real files, with fakes for the rest. The clock moves only through `advanceTime`.
 * Passing an earlier result as `options` simulates a restart with the same library.
 */
export function createTestDependencies(options: TestOptions = {}) {
  const { connection = openNodeConnection(), storageDirectory = createTemporaryDirectory() } =
    options;
  const fileStore = createNodeFileStore(storageDirectory);
  let now = Date.now();

  return createDependencies({
    ...createFakeNetwork(),
    ...createFakeSystem(),
    database: createDatabase(async () => connection),
    fileStore,
    zipArchiver: createNodeZipArchiver(fileStore),
    imageResizer: {
      writeThumbnail: async (sourcePath: string, targetPath: string) =>
        fileStore.writeBytes(targetPath, await fileStore.readBytes(sourcePath)),
    },
    articleExtractor: { ...inProcessExtractor },
    mediaPicker: createFakeMediaPicker(),
    shareReceiver: createFakeShareReceiver(),
    audioDevice: createFakeAudioDevice(() =>
      createExternalFile("recording.m4a", "AAC", "audio/mp4"),
    ),
    webViews: createFakeWebViews(),
    createUuid: (): string => randomUUID(),
    getNow: () => now,
    advanceTime(durationMs: number) {
      now += durationMs;
    },
    connection,
    storageDirectory,
  });
}

/** Writes a file outside app storage, as a picker or another app supplies it. */
export function createExternalFile(
  name: string,
  content: string | Uint8Array,
  mimeType: string | null = null,
): ExternalFile {
  const filePath = path.join(createTemporaryDirectory(), "content");
  fs.writeFileSync(filePath, content);
  return {
    uri: pathToFileURL(filePath).href,
    name,
    mimeType,
    sizeBytes: fs.statSync(filePath).size,
  };
}
