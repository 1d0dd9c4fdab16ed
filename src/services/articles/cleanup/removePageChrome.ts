import { INLINE_TAGS } from "../content/sanitizeTree";
import {
  createNameSet,
  findElements,
  getNameWords,
  isText,
  removeAttributes,
  visitElements,
} from "../elements";
import { getProseLength, type GetTextSize, measureText } from "../measureText";

const CHROME_TAGS = createNameSet(`
  aside button canvas dialog footer input nav select style svg template textarea`);
const LANDMARK_TAGS = createNameSet("h1 main");
const CHROME_ROLES = createNameSet(`
  alertdialog banner complementary contentinfo dialog menu menubar navigation search toolbar
  tooltip`);

/** Names of elements that are never content, even inside a sentence or on a very short page. */
const OVERLAY_NAME_PATTERN = createWordPattern([
  "sr only|screen reader|visually ?hidden|off screen|skip link|editsection|avatar",
  "cookies? ?(?:banner|bar|consent|law|notice|popup|wall)|consent|gdpr",
]);

const BOX_NAME_PATTERN = createWordPattern([
  // Navigation and controls
  "nav|navbar|navbox|navigation|menu|breadcrumbs?|pagination|pager|toolbar|modal|noprint",
  // Promotion
  "newsletters?|subscribe|sign ?up|promo|cta|ads?|advert|advertisement|advertising|sponsored",
  "related|recommended|recommendations?|recirc|trending|popular|read (?:more|next|also)",
  // Reactions
  "share|sharing|social (?:links|icons|buttons)|comments",
  // Facts that the reader's header shows
  "byline|dateline|author|bio|timestamp|(?:post|entry|article) (?:meta|date|info)|tags",
  "date (?:created|published|modified)|read(?:ing)? time",
]);

const HIDDEN_STYLE_PATTERN = /display\s*:\s*none|visibility\s*:\s*hidden/i;
/** Inside these, a name such as "author" describes the content. */
const CONTENT_TAGS = createNameSet("blockquote code figcaption h1 h2 h3 h4 h5 h6 pre table");
const CONTENT_PART_TAGS = createNameSet("code img td th");
const WORD_PATTERN = /[^\s|•·/–—-]/;

/** Past one of these limits, an element may be the article despite its name; past both, its tag. */
const MAX_CHROME_PROSE_SHARE = 0.4;
const MAX_CHROME_PROSE_LENGTH = 1000;
const MIN_HOVER_CARD_LENGTH = 80;

/** Removes navigation, controls, hidden elements and the boxes around and inside an article. */
export function removePageChrome(body: Element): void {
  const getSize = measureText(body);
  const bodyProseLength = getProseLength(getSize(body));
  const landmarkWrappers = findLandmarkWrappers(body);

  visitElements(body, (element) => {
    const proseLength = getProseLength(getSize(element));
    const isLong = proseLength > MAX_CHROME_PROSE_LENGTH;
    const isMajor = proseLength > bodyProseLength * MAX_CHROME_PROSE_SHARE;
    const hasLandmark = landmarkWrappers.has(element);
    // Scripts reveal a streamed article, and a formula is often hidden behind its image.
    if ((isMajor && hasLandmark) || element.firstElementChild?.localName === "math") {
      removeAttributes(element, ["aria-hidden", "hidden", "style"]);
      return;
    }
    if (isLong && isMajor) return;
    const nameWords = element.hasAttributes() && !hasLandmark ? getNameWords(element) : "";
    if (
      hasChromeMarkup(element) ||
      OVERLAY_NAME_PATTERN.test(nameWords) ||
      isHoverCard(element, getSize)
    ) {
      element.remove();
    } else if (!isLong && !isMajor && BOX_NAME_PATTERN.test(nameWords)) {
      // Readability would remove content with such a name, so the name goes instead.
      if (isPartOfContent(element)) removeAttributes(element, ["class", "itemprop", "rel"]);
      else element.remove();
    }
  });
}

function createWordPattern(alternatives: string[]): RegExp {
  return new RegExp(`\\b(?:${alternatives.join("|")})\\b`);
}

function findLandmarkWrappers(body: Element): Set<Element> {
  const wrappers = new Set<Element>();
  for (const landmark of findElements(body, isLandmark)) {
    let element: Element | null = landmark;
    for (; element && !wrappers.has(element); element = element.parentElement) {
      wrappers.add(element);
    }
  }
  return wrappers;
}

function isLandmark(element: Element): boolean {
  return LANDMARK_TAGS.has(element.localName) || element.getAttribute("itemprop") === "articleBody";
}

function hasChromeMarkup(element: Element): boolean {
  return (
    CHROME_TAGS.has(element.localName) ||
    CHROME_ROLES.has(element.getAttribute("role") ?? "") ||
    (element.getAttribute("hidden") ?? "until-found") !== "until-found" ||
    element.getAttribute("aria-hidden") === "true" ||
    HIDDEN_STYLE_PATTERN.test(element.getAttribute("style") ?? "")
  );
}

function isPartOfContent(element: Element): boolean {
  const { parentElement, previousSibling, nextSibling } = element;
  const isInSentence =
    INLINE_TAGS.has(element.localName) &&
    [previousSibling, nextSibling].some(
      (node) => node && isText(node) && WORD_PATTERN.test(node.data),
    );
  const nearAncestors = [parentElement, parentElement?.parentElement];
  return (
    isInSentence ||
    (element.getElementsByTagName("img").length > 0 && element.closest("figure") !== null) ||
    CONTENT_PART_TAGS.has(element.localName) ||
    nearAncestors.some((ancestor) => ancestor && CONTENT_TAGS.has(ancestor.localName))
  );
}

/** A style sheet hides these runs of headlines until the pointer is over a name. */
function isHoverCard(element: Element, getSize: GetTextSize): boolean {
  if (element.localName !== "span") return false;
  const size = getSize(element);
  return (
    size.linkLength >= MIN_HOVER_CARD_LENGTH &&
    getProseLength(size) === 0 &&
    [...element.children].filter((child) => child.localName === "a").length > 2
  );
}
