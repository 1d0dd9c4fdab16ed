import { ImageManipulator } from "expo-image-manipulator";

import { disk, listNativeFiles, writeNativeFile } from "../../../test/native/mockFileSystem";
import { phoneFileStore } from "./phoneFileStore";
import { phoneImageResizer } from "./phoneImageResizer";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", WEBP: "webp" },
}));

/** Each saved file holds its format and width as text. */
function mockSourceImage(sourceWidth: number) {
  const release = jest.fn();
  let currentWidth = sourceWidth;
  const context = {
    release,
    resize({ width }: { width: number }) {
      currentWidth = width;
      return context;
    },
    renderAsync: jest.fn(async (width = currentWidth) => ({
      width,
      release,
      saveAsync: async ({ format }: { format: string }) => ({
        uri: writeNativeFile(`${disk.cachePath}/ImageManipulator/output`, `${format} ${width}`),
      }),
    })),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return context;
}

async function createThumbnail(targetPath = "media/1/thumbnail.jpg") {
  await phoneImageResizer.writeThumbnail("media/1/photo.png", targetPath, 720);
  return Buffer.from(await phoneFileStore.readBytes(targetPath)).toString();
}

it("scales a wide image down to maxWidth", async () => {
  mockSourceImage(4000);

  expect(await createThumbnail()).toBe("jpeg 720");
});

it("does not enlarge a narrow image", async () => {
  mockSourceImage(300);

  expect(await createThumbnail()).toBe("jpeg 300");
});

it("writes WebP for a .webp target", async () => {
  mockSourceImage(300);

  expect(await createThumbnail("media/1/thumbnail.webp")).toBe("webp 300");
});

it("leaves no copy in the cache", async () => {
  mockSourceImage(4000);

  await createThumbnail();

  expect(listNativeFiles(disk.cachePath)).toEqual([]);
});

it("releases the context and both bitmaps", async () => {
  const { release } = mockSourceImage(4000);

  await createThumbnail();

  expect(release).toHaveBeenCalledTimes(3);
});

it("releases the context when the source cannot be decoded", async () => {
  const { release, renderAsync } = mockSourceImage(4000);
  renderAsync.mockRejectedValue(new Error("Could not load the image"));

  await expect(createThumbnail()).rejects.toThrow("Could not load the image");

  expect(release).toHaveBeenCalledTimes(1);
});
