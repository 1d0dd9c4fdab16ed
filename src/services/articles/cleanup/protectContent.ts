import { getPreformattedText } from "../content/preformatted";
import {
  createNameSet,
  getNameWords,
  HEADING_TAGS,
  removeAttributes,
  replaceTag,
  visitElements,
} from "../elements";
import { measureText } from "../measureText";

const UNWRAPPED_TAGS = createNameSet("blockquote h2 h3 h4 iframe pre table video");
const CALLOUT_NAME_PATTERN = /\b(?:admonition|caution|note|sidenote|tip|warning)\b/;
const MAX_WRAPPER_CHILDREN = 5;

/** Rewrites content that would otherwise be mistaken for page chrome by its tag, class or id. */
export function protectContent(body: Element): void {
  for (const root of [body, body.ownerDocument.documentElement]) {
    removeAttributes(
      root,
      root.getAttributeNames().filter((name) => name !== "dir"),
    );
  }
  visitElements(body, (element) => {
    const { localName, parentElement } = element;
    if (HEADING_TAGS.has(localName)) {
      protectHeading(element);
    } else if (localName === "pre") {
      // Highlighters name tokens "comment" or "meta".
      const text = getPreformattedText(element);
      element.textContent = text;
      element.removeAttribute("class");
    } else if (localName === "footer" && parentElement?.localName === "blockquote") {
      replaceTag(element, "p");
    } else if (localName === "aside" && CALLOUT_NAME_PATTERN.test(getNameWords(element))) {
      replaceTag(element, "blockquote");
    } else if (localName === "button" && isZoomButton(element)) {
      replaceTag(element, "span");
    }
  });
}

function isZoomButton(button: Element): boolean {
  return button.getElementsByTagName("img").length === 1 && button.closest("figure") !== null;
}

/** An id made from a heading's words, such as "related-work", says nothing about the layout. */
function protectHeading(heading: Element): void {
  for (const element of [heading, ...heading.children]) moveIdToName(element);
  for (const link of heading.getElementsByTagName("a")) {
    if (/^\s*[#¶§]\s*$/.test(link.textContent)) link.replaceChildren();
  }
  if (/header/i.test(heading.className)) heading.removeAttribute("class");
  const section = heading.parentElement;
  if (!section || heading.previousElementSibling || !isNamedAfterHeading(section)) return;
  const neighbors = [
    section.previousElementSibling,
    section.nextElementSibling,
    section.parentElement,
  ];
  if (neighbors.some((neighbor) => neighbor && isNamedAfterHeading(neighbor)))
    moveIdToName(section);
}

function isNamedAfterHeading(section: Element): boolean {
  const heading = section.firstElementChild;
  const name = section.id || section.getAttribute("name");
  if (!name || !heading || !HEADING_TAGS.has(heading.localName)) return false;
  return getLetters(name) === getLetters(heading.textContent);
}

function getLetters(text: string): string {
  return text.toLowerCase().replace(/[^a-z]/g, "");
}

/** Links can target `name` too, but no heuristic reads it. */
function moveIdToName(element: Element): void {
  if (!element.id) return;
  element.setAttribute("name", element.id);
  element.removeAttribute("id");
}

/**
 * Takes code, tables, quoted posts, players and headings out of `div` wrappers that hold nothing
 * else. Readability drops such wrappers for a name like "scroll" or "social", or for their links.
 */
export function unwrapContent(body: Element): void {
  const getSize = measureText(body);
  for (const wrapper of [...body.getElementsByTagName("div")].reverse()) {
    const children = [...wrapper.children];

    const holdsOnlyContent = children.some(
      (child) =>
        UNWRAPPED_TAGS.has(child.localName) &&
        getSize(child).textLength === getSize(wrapper).textLength,
    );
    if (holdsOnlyContent && children.length <= MAX_WRAPPER_CHILDREN)
      wrapper.replaceWith(...children);
  }
}
