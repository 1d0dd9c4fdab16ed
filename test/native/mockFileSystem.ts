// Import this module before the adapter under test.
import { resetDisk } from "./nativeFileSystem";

export { disk, listNativeFiles, writeNativeFile } from "./nativeFileSystem";

jest.mock("expo-file-system", () =>
  jest.requireActual("./nativeFileSystem").loadFileSystemModule(),
);
jest.mock(
  "expo-file-system/legacy",
  () => jest.requireActual("./nativeFileSystem").legacyFileSystemModule,
);
jest.mock("expo-crypto", () => {
  const { createHash, randomUUID } = jest.requireActual("node:crypto");
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: "SHA-256" },
    digestStringAsync: async (algorithm: string, text: string) =>
      createHash(algorithm).update(text).digest("hex"),
  };
});

beforeEach(resetDisk);
