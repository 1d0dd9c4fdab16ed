import { getPreformattedText } from "../content/preformatted";
import { HEADING_TAGS, replaceTag } from "../elements";
import { measureText } from "../measureText";

/** Rewrites content that would otherwise be mistaken for page chrome by its tag, class or id. */
export function protectContent(body: Element): void {
  for (const element of body.querySelectorAll("pre, button, footer, h2, h3, h4, h5, h6")) {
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
    } else if (localName === "button" && isZoomButton(element)) {
      replaceTag(element, "span");
    }
  }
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
  if (!section || !isNamedAfterHeading(section)) return;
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
  for (const element of body.querySelectorAll(
    "pre, table, blockquote, iframe, video, h2, h3, h4",
  )) {
    const { textLength } = getSize(element);
    if (element.localName === "table" && element.getElementsByTagName("p").length > 0) continue;
    let wrapper = element.parentElement;
    while (wrapper?.localName === "div" && getSize(wrapper).textLength === textLength) {
      wrapper.replaceWith(...wrapper.children);
      wrapper = element.parentElement;
    }
  }
}
