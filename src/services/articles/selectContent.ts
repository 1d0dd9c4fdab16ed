import { Readability } from "@mozilla/readability";

import { PLAYER_URL_PATTERN } from "./content/embeds";
import { isElement } from "./elements";
import { measureText, type TextSize } from "./measureText";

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
const MAX_INTRODUCTION_LENGTH = 1000;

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
  if (!result?.content || !isElement(result.content)) return null;
  const content =
    linkList && isElement(linkList) && !isProse(result.content) ? linkList : result.content;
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
  const size = getSize(container);
  const isMainText = size.textLength > getSize(body).textLength / 2;
  return isMainText && isMostlyLinks(size) ? container : null;
}

/** Distinguishes an article that is followed by many teasers from a list with an introduction. */
function isProse(content: Element): boolean {
  const size = measureText(content)(content);
  return size.textLength > MAX_INTRODUCTION_LENGTH && !isMostlyLinks(size);
}

function isMostlyLinks({ textLength, linkLength }: TextSize): boolean {
  return linkLength >= textLength * MIN_LINK_LIST_SHARE;
}
