import type { Page } from "playwright-core";

import { getControl } from "./previewPage";

/** Opens each screen of the sample library in turn, and calls `onScreen` while it is shown. */
export async function visitEveryScreen(page: Page, onScreen: (name: string) => Promise<void>) {
  async function pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) await getControl(page, name).click();
  }

  async function visitScreen(name: string, ...buttonNames: (string | RegExp)[]) {
    await pressButtons(...buttonNames);
    await onScreen(name);
  }

  await visitScreen("library");
  await pressButtons("New capture");
  await getControl(page, "Address", "textbox").fill("slowroutes.example/tide-tables");
  await visitScreen("capture");
  await visitScreen("item", "Close", "Discard", /^The quiet return/);
  await visitScreen("reader", "Read");
  await visitScreen("browser", "Open in browser");
  await visitScreen("edit", "Close browser", "Back", "Edit");
  await visitScreen("image", "Back", "Back", /^View from the pass/, "View full screen");
  await visitScreen("note", "Close", "Back", /^Packing list/);
  await pressButtons("Back", "Search everything");
  await getControl(page, "Search", "textbox").fill("evening");
  await visitScreen("search");
  await pressButtons("Back");

  await getControl(page, "Collections", "tab").click();
  await visitScreen("collections");
  await visitScreen("collection", /^Spring trip/);

  await getControl(page, "Feeds", "tab").click();
  await visitScreen("feeds");
  await visitScreen("add-feed", "Add feed");
  await visitScreen("articles", "Back", /^All Articles/);
  await visitScreen("feed-reader", /^A hedgerow in January/);
  await pressButtons("Back");

  await getControl(page, "More", "tab").click();
  await visitScreen("more");
  await visitScreen("tags", /^Tags/);
  await visitScreen("tag", /^travel/);
  await visitScreen("watchers", "Back", "Back", /^Watchers/);
  await visitScreen("settings", "Back", /^Settings/);
  await visitScreen("restore", /^Restore/);
}
