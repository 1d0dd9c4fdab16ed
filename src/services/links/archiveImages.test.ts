import { beforeEach, expect, it } from "vitest";

import { createTestDependencies } from "../../../test/createTestDependencies";
import { listNamedFiles } from "../../../test/faults/libraryIntegrity";
import {
  ARTICLE_URL,
  createImageResponse,
  createPageResponse,
  saveFetchedLink,
} from "../../../test/libraryFixtures";
import { selectArticleHtml } from "../../database/articles";
import { listImageSources } from "../articles/imageSources";
import { deleteItems } from "../items/bulkActions";
import { getItemDetail } from "../items/getItem";
import { HOUR_MS, MAX_IMAGE_BYTES } from "../limits";
import { processPendingLinks } from "./processPendingLinks";
import { refetchLink } from "./updateSavedCopy";

const IMAGE_URL = "https://example.com/photo?id=1&size=2";
const ILLUSTRATED_PAGE = createPageResponse({ content: '<img src="/photo?id=1&amp;size=2">' });

let dependencies;
beforeEach(() => {
  dependencies = createTestDependencies();
  dependencies.httpFetcher.setResponse(IMAGE_URL, createImageResponse("photo bytes"));
});

async function listSources(itemId) {
  return listImageSources(await selectArticleHtml(dependencies.database, itemId));
}

function runNextAttempt() {
  dependencies.advanceTime(HOUR_MS);
  return processPendingLinks(dependencies);
}

async function readText(path) {
  return Buffer.from(await dependencies.fileStore.readBytes(path)).toString();
}

it("points the article at a local copy of its image", async () => {
  const [source] = await listSources(await saveFetchedLink(dependencies, ILLUSTRATED_PAGE));

  expect(await readText(source)).toBe("photo bytes");
});

it("resolves og:image against the URL after redirects", async () => {
  dependencies.httpFetcher.setResponse(
    "https://example.org/cover.jpg",
    createImageResponse("cover bytes"),
  );
  const page = createPageResponse({ head: '<meta property="og:image" content="/cover.jpg">' });

  const itemId = await saveFetchedLink(dependencies, {
    ...page,
    finalUrl: "https://example.org/moved",
  });

  expect(await readText((await getItemDetail(dependencies, itemId)).thumbnailPath)).toBe(
    "cover bytes",
  );
});

it.each([
  ["missing", { status: 404 }],
  ["an HTML page", createPageResponse()],
  ["over 15 MB", createImageResponse(new Uint8Array(MAX_IMAGE_BYTES + 1))],
])("completes the article without an image that is %s", async (_description, response) => {
  dependencies.httpFetcher.setResponse(IMAGE_URL, response);

  const itemId = await saveFetchedLink(dependencies, ILLUSTRATED_PAGE);

  expect((await getItemDetail(dependencies, itemId)).extractStatus).toBe("ok");
  expect(dependencies.fileStore.listAllFiles()).toEqual([]);
});

it("requests at most 100 images", async () => {
  const content = Array.from(
    { length: 120 },
    (_, index) => `<p>This is stop ${index} of the journey.<img src="/${index}.png"></p>`,
  ).join("");

  await saveFetchedLink(dependencies, createPageResponse({ content }));

  expect(dependencies.httpFetcher.requests.filter(({ url }) => url !== ARTICLE_URL)).toHaveLength(
    100,
  );
});

it("downloads an image after reconnection when the connection dropped during its request", async () => {
  dependencies.httpFetcher.setResponse(IMAGE_URL, () =>
    dependencies.networkMonitor.setOnline(false),
  );
  const itemId = await saveFetchedLink(dependencies, ILLUSTRATED_PAGE);
  dependencies.httpFetcher.setResponse(IMAGE_URL, createImageResponse());
  dependencies.networkMonitor.setOnline(true);

  await processPendingLinks(dependencies);

  expect(await listSources(itemId)).toEqual([expect.stringMatching(/^media\//)]);
});

it("downloads an image on a later attempt after its server failed", async () => {
  dependencies.httpFetcher.setResponse(IMAGE_URL, { status: 503 });
  const itemId = await saveFetchedLink(dependencies, ILLUSTRATED_PAGE);
  dependencies.httpFetcher.setResponse(IMAGE_URL, createImageResponse());

  await runNextAttempt();

  expect(await listSources(itemId)).toEqual([expect.stringMatching(/^media\//)]);
});

it("completes the article after three attempts at an image whose server stays down", async () => {
  dependencies.httpFetcher.setResponse(IMAGE_URL, { status: 503 });
  const itemId = await saveFetchedLink(dependencies, ILLUSTRATED_PAGE);

  await runNextAttempt();
  await runNextAttempt();

  expect((await getItemDetail(dependencies, itemId)).extractStatus).toBe("ok");
});

it("deletes the images that a newer copy no longer uses", async () => {
  const itemId = await saveFetchedLink(dependencies, ILLUSTRATED_PAGE);
  dependencies.httpFetcher.setResponse(ARTICLE_URL, createPageResponse());

  await refetchLink(dependencies, itemId);
  await processPendingLinks(dependencies);

  expect(dependencies.fileStore.listAllFiles()).toEqual(
    await listNamedFiles(dependencies.database),
  );
});

it("deletes the images with their item", async () => {
  const itemId = await saveFetchedLink(dependencies, ILLUSTRATED_PAGE);

  await deleteItems(dependencies, [itemId]);

  expect(dependencies.fileStore.listAllFiles()).toEqual([]);
});
