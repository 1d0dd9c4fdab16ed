import { getInternalFragment } from "../content/links";
import { createNameSet, findElements, replaceTag } from "../elements";
import { type GetTextSize, measureText } from "../measureText";

const MARKER_PATTERN = /^\s*[[(]?(\d{1,3}|[a-z*†‡])[\])]?\s*$/;
const NOTE_TAGS = createNameSet("aside dd div li p section");
const MAX_NOTE_LENGTH = 3000;

export type Footnote = { fragment: string; marker: string; element: Element };

/** Returns the notes that links such as "[1]" point to, and turns each into a plain element. */
export function collectFootnotes(body: Element, pageUrl: string): Footnote[] {
  const markers = findMarkers(body, pageUrl);
  if (markers.size === 0) return [];
  const getSize = measureText(body);
  const footnotes: Footnote[] = [];
  const referencedFragments = new Set<string | null>();
  for (const target of findElements(body, isAnchor)) {
    const fragment = getAnchorName(target);
    const marker = markers.get(fragment);
    // A note follows its reference. The note's own link back to the text looks the same otherwise.
    const element = marker && referencedFragments.has(fragment) && findNote(target, getSize);
    if (element) footnotes.push({ fragment, marker, element: simplifyNote(element) });
    referencedFragments.add(getLinkFragment(target, pageUrl));
  }
  return footnotes;
}

/** Appends the `footnotes` that `content` refers to but no longer contains. */
export function restoreFootnotes(content: Element, footnotes: Footnote[], pageUrl: string): void {
  if (footnotes.length === 0) return;
  const markers = findMarkers(content, pageUrl);
  for (const target of findElements(content, isAnchor)) {
    markers.delete(getAnchorName(target));
  }
  const list = content.appendChild(content.ownerDocument.createElement("ol"));
  for (const { fragment, marker, element } of footnotes) {
    if (!markers.has(fragment)) continue;
    if (element.localName === "li") element.setAttribute("value", marker);
    (element.localName === "li" ? list : content).append(element);
  }
}

function isAnchor(element: Element): boolean {
  return element.localName === "a" || element.hasAttribute("id");
}

function getAnchorName(anchor: Element): string {
  return anchor.id || (anchor.getAttribute("name") ?? "");
}

function findMarkers(root: Element, pageUrl: string): Map<string, string> {
  const markers = new Map<string, string>();
  for (const link of root.getElementsByTagName("a")) {
    const fragment = getLinkFragment(link, pageUrl);
    const marker = fragment && MARKER_PATTERN.exec(link.textContent)?.[1];
    if (marker) markers.set(fragment, marker);
  }
  return markers;
}

function getLinkFragment(link: Element, pageUrl: string): string | null {
  return getInternalFragment(link.getAttribute("href") ?? "", pageUrl);
}

function findNote(target: Element, getSize: GetTextSize): Element | null {
  let note: Element | null = target;
  while (note && !NOTE_TAGS.has(note.localName)) note = note.parentElement;
  // A comment count also is a number that links into the page.
  const isNote =
    note && !/comment|respond/i.test(target.id) && getSize(note).textLength <= MAX_NOTE_LENGTH;
  return isNote ? note : null;
}

/** Readability removes an `aside` and moves the children out of a `div`; it leaves a `section`. */
function simplifyNote(note: Element): Element {
  if (note.localName !== "aside" && note.localName !== "div") return note;
  const section = replaceTag(note, "section");
  section.id = note.id;
  return section;
}
