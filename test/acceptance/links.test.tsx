import { act, screen, waitFor } from "@testing-library/react-native";

import { FETCH_PRIORITY, saveLink } from "../../src/services/links/saveLink";
import { createTestDependencies } from "../createTestDependencies";
import {
  ARTICLE_URL,
  createImageResponse,
  createPageResponse,
  listTitles,
  saveFetchedLink,
} from "../libraryFixtures";
import { enterText, findControl, pressControl, renderApp } from "../renderApp";

function createServedDependencies(options) {
  const dependencies = createTestDependencies(options);
  const head = '<meta property="og:image" content="/cover.png">';
  dependencies.httpFetcher.setResponse(
    ARTICLE_URL,
    createPageResponse({ title: "Night trains", head }),
  );
  dependencies.httpFetcher.setResponse("https://example.com/cover.png", createImageResponse());
  return dependencies;
}

async function captureLink(url) {
  await pressControl("New capture");
  await enterText("Address", url);
  await pressControl("Save");
}

it("check 2: a link saved offline is pending, and gains its title and thumbnail online", async () => {
  const dependencies = createServedDependencies();
  dependencies.networkMonitor.setOnline(false);
  await renderApp(dependencies);
  await captureLink(ARTICLE_URL);
  await findControl(/^example\.com\/trains, .*Pending/);

  await act(async () => dependencies.networkMonitor.setOnline(true));

  expect(await findControl(/^Night trains/)).toBeOnTheScreen();
  expect(await screen.findByLabelText("Thumbnail")).toBeOnTheScreen();
});

it("check 3: the same URL with a utm parameter opens the existing item", async () => {
  const dependencies = createTestDependencies();
  await saveFetchedLink(dependencies);
  await renderApp(dependencies);

  await captureLink(`${ARTICLE_URL}?utm_source=mail`);

  expect(await screen.findByText("Already in library")).toBeOnTheScreen();
  expect(await findControl("Night trains", "heading")).toBeOnTheScreen();
  expect(await listTitles(dependencies)).toHaveLength(1);
});

it("shows the card while the page's request is still open", async () => {
  const { httpFetcher } = await renderApp();
  httpFetcher.setResponse(ARTICLE_URL, () => new Promise(() => {}));

  await captureLink(ARTICLE_URL);

  expect(await findControl(/^example\.com\/trains, .*Pending/)).toBeOnTheScreen();
});

it("fetches a link that was pending when the app last ended", async () => {
  const previousDependencies = createTestDependencies();
  await saveLink(previousDependencies, { url: ARTICLE_URL });

  await renderApp(createServedDependencies(previousDependencies));

  expect(await findControl(/^Night trains/)).toBeOnTheScreen();
});

it("fills in a failed card after Retry", async () => {
  const previousDependencies = createTestDependencies();
  await saveFetchedLink(previousDependencies, { body: "" });
  await renderApp(createServedDependencies(previousDependencies));

  await pressControl("Retry");

  expect(await findControl(/^Night trains/)).toBeOnTheScreen();
});

it("moves an imported link to the front of the queue when it is opened", async () => {
  const dependencies = createTestDependencies();
  const { database, networkMonitor } = dependencies;
  networkMonitor.setOnline(false);
  await saveLink(dependencies, { url: ARTICLE_URL, title: "Imported" });
  await database.runStatement("UPDATE items SET fetchPriority = ?", [FETCH_PRIORITY.bulk]);
  await renderApp(dependencies);

  await pressControl(/^Imported/);

  await waitFor(async () =>
    expect(await database.getRows("SELECT fetchPriority FROM items")).toEqual([
      { fetchPriority: FETCH_PRIORITY.interactive },
    ]),
  );
});
