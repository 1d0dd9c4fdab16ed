import { Readability } from "@mozilla/readability";

import { PLAYER_URL_PATTERN } from "./content/embeds";
import { isElement } from "./elements";
import { measureText } from "./measureText";

const READABILITY_OPTIONS = {
  allowedVideoRegex: PLAYER_URL_PATTERN,
  // The sanitizer removes classes in less time.
  keepClasses: true,
  // Quoted posts and references are dense with links; removeBoilerplate finds navigation.
  linkDensityModifier: 0.15,
  serializer: (node: Node) => node,
};

/** Readability reads each element about this often, and once more for each of its ancestors. */
const ELEMENT_COST = 20;
/** About five times the cost of a very long encyclopedia article. */
const MAX_READABILITY_COST = 1_000_000;

const MIN_LINK_LIST_SHARE = 0.5;
const MIN_LINK_LIST_COUNT = 5;

/** The metadata as Readability found it. */
export type ContentMetadata = {
  title: string;
  byline?: string | null;
  excerpt?: string | null;
  siteName?: string | null;
  publishedTime?: string | null;
  dir?: string | null;
};

/** Returns the element that holds the main content of `document`, whose chrome is removed. */
export function selectContent(
  document: Document,
): { content: Element; metadata: ContentMetadata } | null {
  const { body } = document;
  // Readability would block the thread for minutes on such a page.
  if (estimateCost(body, 0) > MAX_READABILITY_COST) {
    return { content: body, metadata: { title: document.title } };
  }
  const linkList = findLinkList(body)?.cloneNode(true);
  const result = new Readability(document, READABILITY_OPTIONS).parse();
  const content = linkList ?? result?.content;
  if (!result || !content || !isElement(content)) return null;
  const { title, byline, excerpt, siteName, publishedTime, dir } = result;
  return {
    content,
    metadata: { title: title ?? "", byline, excerpt, siteName, publishedTime, dir },
  };
}

function estimateCost(element: Element, depth: number): number {
  let cost = ELEMENT_COST + depth;
  for (let child = element.firstElementChild; child; child = child.nextElementSibling) {
    cost += estimateCost(child, depth + 1);
  }
  return cost;
}

/** Returns the page's only article if it is mostly links, of which Readability keeps only some. */
function findLinkList(body: Element): Element | null {
  const articles = body.getElementsByTagName("article");
  const [container, otherContainer] =
    articles.length > 0 ? articles : body.getElementsByTagName("main");
  if (!container || otherContainer) return null;
  if (container.getElementsByTagName("a").length < MIN_LINK_LIST_COUNT) return null;
  const getSize = measureText(body);
  const { textLength, linkLength } = getSize(container);
  const isMainText = textLength > getSize(body).textLength / 2;
  return isMainText && linkLength >= textLength * MIN_LINK_LIST_SHARE ? container : null;
}
