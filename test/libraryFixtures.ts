import { saveCapture } from "../src/services/capture/saveCapture";
import { listItems } from "../src/services/items/listItems";
import { processPendingLinks } from "../src/services/links/processPendingLinks";
import { saveLink } from "../src/services/links/saveLink";
import { searchItems } from "../src/services/search/searchItems";

export const ARTICLE_URL = "https://example.com/trains";

const PARAGRAPH =
  "<p>The sleeper leaves at dusk, crosses two borders in the dark, and arrives in time for breakfast by the sea.</p>";

/** A page with an article of `paragraphCount` paragraphs, followed by `content`. */
export function createPageResponse({
  title = "Night trains",
  head = "",
  content = "",
  paragraphCount = 8,
} = {}) {
  return {
    headers: { "content-type": "text/html; charset=utf-8" },
    body: `<html><head><title>${title}</title>${head}</head>
      <body><article>${PARAGRAPH.repeat(paragraphCount)}${content}${PARAGRAPH}</article></body></html>`,
  };
}

export function createImageResponse(body = "PNG") {
  return { headers: { "content-type": "image/png" }, body };
}

/** A page that links to `/<name>` for each of `names`. */
export function createLinksResponse(names) {
  return { body: names.map((name) => `<a href="/${name}">${name}</a>`).join("") };
}

/** Saves ARTICLE_URL, lets the queue fetch `response` for it, and returns the item id. */
export async function saveFetchedLink(dependencies, response = createPageResponse()) {
  dependencies.httpFetcher.setResponse(ARTICLE_URL, response);
  const { itemId } = await saveLink(dependencies, { url: ARTICLE_URL });
  await processPendingLinks(dependencies);
  return itemId;
}

export async function saveNote(dependencies, title, { body = "", ...options } = {}) {
  return (await saveCapture(dependencies, { kind: "note", title, body }, options)).itemId;
}

export async function listTitles(dependencies, filter = {}, sort = "newest") {
  return (await listItems(dependencies, { filter, sort })).entries.map((entry) => entry.title);
}

export async function searchTitles(dependencies, text, filter = {}) {
  return (await searchItems(dependencies, { text, filter })).results.map(({ item }) => item.title);
}
