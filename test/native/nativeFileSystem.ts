import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { Platform } from "react-native";

import { createTemporaryDirectory } from "../temporaryDirectories";

/** `sizeBytes` is what the provider declares; the descriptor of a pipe has a size of 0. */
type ProviderFile = { content: string; sizeBytes: number; isPipe?: boolean };

// The space makes every test fail for a URI that is not encoded or not decoded.
const rootPath = path.join(createTemporaryDirectory(), "App Data");

export const disk = {
  documentPath: path.join(rootPath, "Documents"),
  cachePath: path.join(rootPath, "Caches"),
  appGroupPath: path.join(rootPath, "AppGroup"),
  providerFiles: new Map<string, ProviderFile>(),
  availableBytes: null as number | null,
  isFull: false,
  openHandleCount: 0,
};

export function resetDisk() {
  fs.rmSync(rootPath, { recursive: true, force: true });
  for (const directory of [disk.documentPath, disk.cachePath, disk.appGroupPath]) {
    fs.mkdirSync(directory, { recursive: true });
  }
  disk.providerFiles.clear();
  Object.assign(disk, { availableBytes: 10 ** 9, isFull: false, openHandleCount: 0 });
}

/** Writes a file as native code would, and returns its URI. */
export function writeNativeFile(filePath: string, content: string | Uint8Array): string {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
  return pathToFileURL(filePath).href;
}

/** Returns the sorted paths of all files under `directory`, relative to it. */
export function listNativeFiles(directory: string): string[] {
  return [...fs.readdirSync(directory, { recursive: true, encoding: "utf8" })]
    .filter((name) => fs.statSync(path.join(directory, name)).isFile())
    .sort();
}

/** Call after writing, so that a full disk leaves partial output. */
export function assertDiskNotFull() {
  if (!disk.isFull) return;
  throw new Error(
    Platform.OS === "ios"
      ? "The file couldn’t be saved because there isn’t enough space."
      : "write failed: ENOSPC (No space left on device)",
  );
}

class NativeEntry {
  uri: string;

  constructor(uri: string) {
    this.uri = uri;
  }

  validatePath() {
    // java.net.URI rejects these characters.
    if (/[ [\]^|{}]/.test(this.uri)) throw new Error(`Illegal character in path: ${this.uri}`);
  }

  get nativePath() {
    return fileURLToPath(this.uri);
  }

  get stats() {
    return fs.existsSync(this.nativePath) ? fs.statSync(this.nativePath) : null;
  }

  get lastModified() {
    return this.stats && Math.floor(this.stats.mtimeMs);
  }

  get size(): number | null {
    if (this.uri.startsWith("content:")) return disk.providerFiles.get(this.uri)?.sizeBytes ?? null;
    if (!this.stats?.isDirectory()) return this.stats?.size ?? null;
    return listNativeFiles(this.nativePath)
      .map((name) => fs.statSync(path.join(this.nativePath, name)).size)
      .reduce((sum, size) => sum + size, 0);
  }

  info() {
    return { exists: true, size: this.size, modificationTime: this.lastModified };
  }

  /** Throws for a missing path. */
  delete() {
    fs.rmSync(this.nativePath, { recursive: true });
  }

  /** Creates no parent directory, and changes `uri`. */
  async move(destination: NativeEntry, { overwrite = false } = {}) {
    await Promise.resolve();
    const targetPath = destination.stats?.isDirectory()
      ? path.join(destination.nativePath, path.basename(this.nativePath))
      : destination.nativePath;
    if (fs.existsSync(targetPath) && !overwrite) throw new Error("Destination already exists");
    fs.renameSync(this.nativePath, targetPath);
    this.uri = pathToFileURL(targetPath).href;
  }
}

class FileSystemFile extends NativeEntry {
  get exists() {
    return this.stats?.isFile() ?? false;
  }

  create({ intermediates = false } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.nativePath), { recursive: true });
    fs.writeFileSync(this.nativePath, "", { flag: "wx" });
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.nativePath));
  }

  async copy(destination: NativeEntry) {
    await Promise.resolve();
    const providerFile = disk.providerFiles.get(this.uri);
    const content = providerFile?.content ?? fs.readFileSync(this.nativePath);
    fs.writeFileSync(destination.nativePath, providerFile?.isPipe ? "" : content, { flag: "wx" });
    assertDiskNotFull();
  }

  open(mode: "r" | "wa") {
    const { O_APPEND, O_RDONLY, O_WRONLY } = fs.constants;
    const descriptor = fs.openSync(this.nativePath, mode === "r" ? O_RDONLY : O_WRONLY | O_APPEND);
    disk.openHandleCount += 1;
    return {
      offset: 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes(bytes: Uint8Array) {
        fs.writeSync(descriptor, bytes);
        assertDiskNotFull();
      },
      close() {
        fs.closeSync(descriptor);
        disk.openHandleCount -= 1;
      },
    };
  }
}

class FileSystemDirectory extends NativeEntry {
  constructor(uri: string) {
    super(uri.endsWith("/") ? uri : `${uri}/`);
  }

  get exists() {
    return this.stats?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error("Unable to create: it already exists");
    if (!this.exists) fs.mkdirSync(this.nativePath, { recursive: intermediates });
  }

  listAsRecords() {
    return [...fs.readdirSync(this.nativePath, { withFileTypes: true })].map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: this.uri + encodeURIComponent(entry.name),
    }));
  }
}

/** Returns the real JavaScript of expo-file-system, over a native module that uses `disk`. */
export function loadFileSystemModule() {
  const nativeModule = {
    FileSystemFile,
    FileSystemDirectory,
    documentDirectory: pathToFileURL(disk.documentPath).href,
    cacheDirectory: pathToFileURL(disk.cachePath).href,
    appleSharedContainers: Platform.select({
      ios: { "group.app.tuckleaf": pathToFileURL(disk.appGroupPath).href },
    }),
    get availableDiskSpace() {
      return disk.availableBytes;
    },
  };
  const modulesCore = jest.requireMock("expo-modules-core");
  const { requireNativeModule } = modulesCore;
  modulesCore.requireNativeModule = (name: string) =>
    name === "FileSystem" ? nativeModule : requireNativeModule(name);
  return jest.requireActual("expo-file-system");
}

export const legacyFileSystemModule = {
  async copyAsync({ from, to }: { from: string; to: string }) {
    fs.writeFileSync(fileURLToPath(to), disk.providerFiles.get(from)!.content);
  },
};
