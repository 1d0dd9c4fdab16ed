import { removeDuplicates } from "../arrays";
import { getDomain, resolveWebUrl } from "../links/webUrls";
import { scanHtmlTags } from "../scanHtmlTags";

const MAX_DECLARED_FEEDS = 8;
const MAX_ANCHORS = 4;
const FEED_TYPE_PATTERN = /(rss|atom|rdf)\+xml|feed\+json|^(text|application)\/(xml|json)/i;
const FEED_PATH_PATTERN = /(^|[/.])(feed|rss|atom)(\.xml)?\/?$/i;
const USUAL_PATHS = ["feed", "rss", "feed.xml", "rss.xml", "atom.xml", "index.xml", "feed.json"];

/**
 * `declaredUrls` are the feeds in the page's `<link rel="alternate">` tags, comment feeds last.
 * `anchorUrls` are the ordinary links to the same site that look like feeds.
 */
export async function findFeedLinks(
  html: string,
  pageUrl: string,
): Promise<{ declaredUrls: string[]; anchorUrls: string[] }> {
  const articleFeeds: string[] = [];
  const commentFeeds: string[] = [];
  const anchors: string[] = [];
  let baseUrl: string | null = null;
  await scanHtmlTags(html, (name, { href, rel = "", type = "", title = "" }) => {
    if (!href) return;
    if (name === "base") baseUrl ??= resolveWebUrl(href, pageUrl);
    if (name === "a" && FEED_PATH_PATTERN.test(href)) anchors.push(href);
    // WordPress declares its REST API as an alternate of type application/json.
    if (name !== "link" || !/\balternate\b/i.test(rel) || href.includes("/wp-json/")) return;
    if (!FEED_TYPE_PATTERN.test(type)) return;
    (/\bcomments\b/i.test(`${href} ${title}`) ? commentFeeds : articleFeeds).push(href);
  });

  function resolveUrls(references: string[], maxCount: number): string[] {
    return removeDuplicates(references)
      .slice(0, maxCount)
      .flatMap((reference) => resolveWebUrl(reference, baseUrl ?? pageUrl) ?? []);
  }
  return {
    declaredUrls: resolveUrls([...articleFeeds, ...commentFeeds], MAX_DECLARED_FEEDS),
    anchorUrls: resolveUrls(anchors, MAX_ANCHORS).filter(
      (url) => getDomain(url) === getDomain(pageUrl),
    ),
  };
}

/** Returns the usual feed addresses under `pageUrl`, and then under the root of its site. */
export function listUsualFeedUrls(pageUrl: string): string[] {
  const { origin, pathname } = new URL(pageUrl);
  const directory = pathname.replace(/\/([^/]*\.(html?|php))?$/, "");
  return removeDuplicates([directory, ""]).flatMap((prefix) =>
    USUAL_PATHS.map((path) => `${origin}${prefix}/${path}`),
  );
}
