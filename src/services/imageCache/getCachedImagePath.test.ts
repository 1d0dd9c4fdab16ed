import { expect, it, vi } from "vitest";

import { createTestDependencies } from "../../../test/createTestDependencies";
import { AppError } from "../../types/errors";
import { getCachedImagePath, IMAGE_QUEUE_LIMITS } from "./getCachedImagePath";
import { subscribeToCachedImage } from "./subscribeToCachedImage";

const IMAGE_URL = "https://example.com/photo?id=1";
const IMAGE_RESPONSE = { headers: { "content-type": "image/png" }, body: "PNG" };

function createImageHost() {
  const dependencies = createTestDependencies();
  dependencies.httpFetcher.setResponse(IMAGE_URL, IMAGE_RESPONSE);
  return dependencies;
}

it("downloads an image once for simultaneous and later callers", async () => {
  const dependencies = createImageHost();
  const getPath = () => getCachedImagePath(dependencies, IMAGE_URL);

  const paths = [...(await Promise.all([getPath(), getPath()])), await getPath()];

  expect([...new Set(paths)]).toEqual([expect.stringMatching(/^cache\/images\/.+\.png$/)]);
  expect(dependencies.httpFetcher.requests).toHaveLength(1);
});

it("finds a cached image after a restart without a request", async () => {
  const dependencies = createImageHost();
  const path = await getCachedImagePath(dependencies, IMAGE_URL);
  const restarted = createTestDependencies(dependencies);

  expect(await getCachedImagePath(restarted, IMAGE_URL)).toBe(path);
  expect(restarted.httpFetcher.requests).toEqual([]);
});

it("downloads an image again after the system emptied the cache", async () => {
  const dependencies = createImageHost();
  await getCachedImagePath(dependencies, IMAGE_URL);
  await dependencies.fileStore.deletePath("cache");

  const path = await getCachedImagePath(dependencies, IMAGE_URL);

  expect(await dependencies.fileStore.getInfo(path!)).toMatchObject({ sizeBytes: 3 });
});

it("keeps only the downscaled file of a thumbnail", async () => {
  const dependencies = createImageHost();

  await getCachedImagePath(dependencies, IMAGE_URL, { isThumbnail: true });

  expect(await dependencies.fileStore.listNames("cache/images")).toEqual([
    expect.stringMatching(/\.webp$/),
  ]);
});

it.each(["file:///a.png", "data:image/png;base64,AAAA", "not a url"])(
  "makes no request for %s",
  async (url) => {
    const dependencies = createImageHost();

    expect(await getCachedImagePath(dependencies, url)).toBeNull();
    expect(dependencies.httpFetcher.requests).toEqual([]);
  },
);

it("returns null when the disk is full", async () => {
  const dependencies = createImageHost();
  vi.spyOn(dependencies.fileStore, "writeBytes").mockRejectedValue(
    new AppError("storage_full", "ENOSPC"),
  );

  expect(await getCachedImagePath(dependencies, IMAGE_URL)).toBeNull();
});

it("skips the download of a caller that has aborted", async () => {
  const dependencies = createImageHost();

  await getCachedImagePath(dependencies, IMAGE_URL, { signal: AbortSignal.abort() });

  expect(dependencies.httpFetcher.requests).toEqual([]);
});

it("serves a caller that shares its image with one that has aborted", async () => {
  const dependencies = createImageHost();

  const [, path] = await Promise.all([
    getCachedImagePath(dependencies, IMAGE_URL, { signal: AbortSignal.abort() }),
    getCachedImagePath(dependencies, IMAGE_URL),
  ]);

  expect(path).toMatch(/\.png$/);
});

it("bounds the number of simultaneous downloads", async () => {
  const dependencies = createTestDependencies();
  const urls = Array.from({ length: 20 }, (_, index) => `https://host${index}.example/a.png`);
  let activeCount = 0;
  let maxActiveCount = 0;
  for (const url of urls) {
    dependencies.httpFetcher.setResponse(url, async () => {
      maxActiveCount = Math.max(maxActiveCount, ++activeCount);
      await new Promise(setImmediate);
      activeCount -= 1;
      return IMAGE_RESPONSE;
    });
  }

  const paths = await Promise.all(urls.map((url) => getCachedImagePath(dependencies, url)));

  expect(paths).not.toContain(null);
  expect(maxActiveCount).toBeLessThanOrEqual(IMAGE_QUEUE_LIMITS.concurrency);
});

it("delivers a subscribed image after reconnection", async () => {
  const dependencies = createImageHost();
  const listener = vi.fn();
  dependencies.networkMonitor.setOnline(false);
  subscribeToCachedImage(dependencies, { url: IMAGE_URL }, listener);
  await vi.waitFor(() => expect(listener).toHaveBeenLastCalledWith(null), 20_000);

  dependencies.networkMonitor.setOnline(true);

  await vi.waitFor(
    () => expect(listener).toHaveBeenLastCalledWith(expect.stringMatching(/\.png$/)),
    20_000,
  );
});
