import { act, screen, waitFor } from "@testing-library/react-native";

import { createCollection } from "../../src/services/collections/collections";
import { createTestDependencies } from "../createTestDependencies";
import { createLinksResponse, listTitles } from "../libraryFixtures";
import { enterText, findControl, pressControl, renderApp } from "../renderApp";

const PAGE_URL = "https://example.com/news";

async function fillWatcherForm(dependencies = createTestDependencies()) {
  await renderApp(dependencies);
  await pressControl("More", "tab");
  await pressControl(/^Watchers/);
  await pressControl("Add watcher");
  await enterText("Page address", PAGE_URL);
  return dependencies;
}

/** Saving makes the first check. */
async function saveAndFailFiveChecks() {
  await pressControl("Save");
  await screen.findByText("Couldn't reach example.com.");
  for (let checkCount = 1; checkCount < 5; checkCount += 1) await pressControl("Check now");
  await screen.findByText("Paused");
}

it("check 10: two links added after the baseline become items in the target collection", async () => {
  const dependencies = createTestDependencies();
  const { id: collectionId } = await createCollection(dependencies, { name: "News" });
  dependencies.httpFetcher.setResponse(PAGE_URL, createLinksResponse(["a"]));
  await fillWatcherForm(dependencies);
  await pressControl("Collection: None");
  await pressControl("News", "radio");
  await pressControl("Save");
  await screen.findByText(/0 new links/);
  dependencies.httpFetcher.setResponse(PAGE_URL, createLinksResponse(["a", "b", "c"]));

  await pressControl("Check now");

  await screen.findByText(/Last check: .* 2 new links/);
  expect(await listTitles(dependencies, { collectionId })).toEqual([
    "example.com/c",
    "example.com/b",
  ]);
});

it("check 11: an unreachable watcher pauses after five checks, and Resume reactivates it", async () => {
  const { notifier } = await fillWatcherForm();

  await saveAndFailFiveChecks();
  expect(notifier.notifications).toMatchObject([{ title: "Watcher paused" }]);

  await pressControl("Resume");
  expect(await screen.findByText("Active")).toBeOnTheScreen();
});

it("asks for notification permission when the first watcher is added", async () => {
  const { notifier } = await fillWatcherForm();

  await pressControl("Save");

  await waitFor(() => expect(notifier.permissionRequestCount).toBe(1));
});

it("shows a pause on the More tab when notifications are denied", async () => {
  const { notifier } = await fillWatcherForm();
  notifier.isPermitted = false;
  await saveAndFailFiveChecks();

  await pressControl("Back");

  expect(await findControl("More, 1 paused watcher", "tab")).toBeOnTheScreen();
});

it("opens the Watchers screen when the notification is tapped", async () => {
  const { notifier } = await renderApp();

  await act(async () => notifier.tapNotification());

  expect(await findControl("Watchers", "heading")).toBeOnTheScreen();
});
