import { collapseWhitespace } from "../../text";
import { findElements, isText } from "../elements";

const BYLINE_ATTRIBUTES = ["class", "itemprop", "rel"];
const BYLINE_NAME_PATTERN = /byline|author-?name|(?:^| )author(?: |$)/i;
const BYLINE_PREFIX_PATTERN = /^(?:(?:written |posted )?by|par|por)(?::|\s|$)\s*/i;
/** Dates, counts, links and buttons, which share a byline's markup. */
const NON_NAME_PATTERN =
  /\b\d+\b|^(?:https?:|\/)|^(?:about|author|follow|more|posted|published|updated)\b/i;
const MAX_NAME_LENGTH = 200;
const MAX_CANDIDATE_COUNT = 5;

/** Returns the author's name as the visible page gives it. */
export function findByline(body: Element): string | null {
  const candidates = findElements(body, isByline).slice(0, MAX_CANDIDATE_COUNT);
  return (
    candidates
      .filter((element) => !element.closest("[id*=comment], li[class*=comment]"))
      .flatMap(listTexts)
      .map(parseAuthorName)
      .find(Boolean) ?? null
  );
}

/** Returns `byline` without a leading "By", or null if it is not a name. */
export function parseAuthorName(byline: string | null): string | null {
  const name = collapseWhitespace(byline ?? "").replace(BYLINE_PREFIX_PATTERN, "");
  return name.length > 1 && name.length <= MAX_NAME_LENGTH && !NON_NAME_PATTERN.test(name)
    ? name
    : null;
}

function listTexts(node: Node): string[] {
  return isText(node) ? [node.data] : [...node.childNodes].flatMap(listTexts);
}

function isByline(element: Element): boolean {
  return BYLINE_ATTRIBUTES.some((name) =>
    BYLINE_NAME_PATTERN.test(element.getAttributeNode(name)?.value ?? ""),
  );
}
