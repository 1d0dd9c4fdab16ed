import { disk, listNativeFiles, writeNativeFile } from "../../../test/native/mockFileSystem";
import { phoneFileStore as fileStore } from "./phoneFileStore";

function writeText(path: string, text: string) {
  return fileStore.writeBytes(path, Buffer.from(text));
}

async function readText(path: string, range?: { offset: number; length: number }) {
  return Buffer.from(await fileStore.readBytes(path, range)).toString();
}

describe("paths", () => {
  it("gives media/ a parent directory of its own", async () => {
    await writeText("media/1/a.jpg", "a");
    await writeText("backups/b.zip", "b");

    expect(listNativeFiles(disk.documentPath)).toEqual(["backups/b.zip", "library/media/1/a.jpg"]);
  });

  it("puts cache/ in the operating system's cache", async () => {
    await writeText("cache/a.jpg", "a");

    expect(listNativeFiles(disk.cachePath)).toEqual(["cache/a.jpg"]);
  });

  it.each(["Tax return (2), final.pdf", "Café 東京 🌿.jpg", "50% #1?.txt", "a[1]|b%20c.txt"])(
    "keeps the file name %s",
    async (name) => {
      await writeText(`shares/1/${name}`, "a");

      expect(listNativeFiles(disk.documentPath)).toEqual([`shares/1/${name}`]);
      expect(await fileStore.listNames("shares/1")).toEqual([name]);
    },
  );

  it("lists a name that iOS decomposed in its composed form", async () => {
    writeNativeFile(`${disk.documentPath}/backups/Cafe\u0301.zip`, "a");

    expect(await fileStore.listNames("backups")).toEqual(["Caf\u00e9.zip"]);
  });

  it.each(["", "/", "../a", "media/../../SQLite"])("refuses the path '%s'", async (path) => {
    await expect(fileStore.deletePath(path)).rejects.toThrow("not inside app storage");
  });
});

describe("writing and reading", () => {
  it("replaces an existing file", async () => {
    await writeText("media/1/a", "first");
    await writeText("media/1/a", "2nd");

    expect(await readText("media/1/a")).toBe("2nd");
  });

  it("leaves only the previous content when the disk is full", async () => {
    await writeText("backups/a", "first");
    disk.isFull = true;

    await expect(writeText("backups/a", "2nd")).rejects.toMatchObject({ code: "storage_full" });

    expect(listNativeFiles(disk.documentPath)).toEqual(["backups/a"]);
    expect(await readText("backups/a")).toBe("first");
  });

  it("appends to a file that does not exist yet", async () => {
    await fileStore.appendBytes("temporary/1/a", Buffer.from("ab"));
    await fileStore.appendBytes("temporary/1/a", Buffer.from("cd"));

    expect(await readText("temporary/1/a")).toBe("abcd");
  });

  it("closes the handle when an append fills the disk", async () => {
    disk.isFull = true;

    await expect(fileStore.appendBytes("temporary/a", Buffer.from("a"))).rejects.toMatchObject({
      code: "storage_full",
    });

    expect(disk.openHandleCount).toBe(0);
  });

  it("reads a short range at the end of a file", async () => {
    await writeText("temporary/a", "abcdef");

    expect(await readText("temporary/a", { offset: 4, length: 10 })).toBe("ef");
  });
});

describe("copyFromUri", () => {
  it("returns the size of the finished copy", async () => {
    const sourceUri = writeNativeFile(`${disk.cachePath}/My photo.jpg`, "pixels");

    expect(await fileStore.copyFromUri(sourceUri, "media/1/a.jpg")).toBe(6);
  });

  it("copies from a content provider that serves a pipe", async () => {
    disk.providerFiles.set("content://mail/1", { content: "pixels", sizeBytes: 6, isPipe: true });

    await fileStore.copyFromUri("content://mail/1", "media/1/a.jpg");

    expect(await readText("media/1/a.jpg")).toBe("pixels");
  });

  it("rejects an empty copy of a file with a declared size", async () => {
    disk.providerFiles.set("content://drive/1", { content: "", sizeBytes: 6 });

    await expect(fileStore.copyFromUri("content://drive/1", "media/1/a")).rejects.toMatchObject({
      code: "file_unreadable",
    });
  });

  it("rejects a missing source", async () => {
    await expect(
      fileStore.copyFromUri(fileStore.getUri("cache/missing"), "media/1/a"),
    ).rejects.toMatchObject({ code: "file_unreadable" });
  });

  it("leaves no partial file when the disk is full", async () => {
    const sourceUri = writeNativeFile(`${disk.cachePath}/a.jpg`, "pixels");
    disk.isFull = true;

    await expect(fileStore.copyFromUri(sourceUri, "media/1/a.jpg")).rejects.toMatchObject({
      code: "storage_full",
    });

    expect(listNativeFiles(disk.documentPath)).toEqual([]);
  });
});

describe("directories", () => {
  it("moves a directory under a parent that does not exist yet", async () => {
    await writeText("shares/1/a.jpg", "a");

    await fileStore.movePath("shares/1", "media/2");

    expect(listNativeFiles(disk.documentPath)).toEqual(["library/media/2/a.jpg"]);
  });

  it("refuses to move onto an existing directory", async () => {
    await writeText("shares/1/a.jpg", "a");
    await writeText("media/2/b.jpg", "b");

    await expect(fileStore.movePath("shares/1", "media/2")).rejects.toThrow("media/2 exists");
  });

  it("deletes a directory with its contents", async () => {
    await writeText("media/1/a.jpg", "a");

    await fileStore.deletePath("media/1");

    expect(await fileStore.getInfo("media/1")).toBeNull();
  });

  it("ignores the deletion of a missing path", async () => {
    await expect(fileStore.deletePath("media/1")).resolves.toBeUndefined();
  });

  it("lists no names for a missing directory", async () => {
    expect(await fileStore.listNames("media")).toEqual([]);
  });

  it("reports the total size of a directory", async () => {
    await writeText("media/1/a", "abc");
    await writeText("media/2/b", "de");

    expect(await fileStore.getInfo("media")).toMatchObject({ sizeBytes: 5 });
  });

  it("reports unknown free space as null", async () => {
    disk.availableBytes = null;

    expect(await fileStore.getAvailableBytes()).toBeNull();
  });
});
