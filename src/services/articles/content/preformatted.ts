import { createNameSet, getNameWords, getTagName, isElement, isText } from "../elements";
import { STRIPPED_TAGS } from "./sanitizeTree";

const LINE_TAGS = createNameSet("div li p tr");
const LINE_NUMBER_NAME_PATTERN = /\b(?:lineno|linenos|line number|ln)\b/;

/** Returns the text of a `pre` without its syntax-highlighting markup and line numbers. */
export function getPreformattedText(pre: Element): string {
  return getNodeText(pre).replace(/\r\n?/g, "\n").replace(/^\n+/, "").trimEnd();
}

function getNodeText(node: Node): string {
  if (isText(node)) return node.data;
  if (!isElement(node)) return "";
  const tagName = getTagName(node);
  if (tagName === "br") return "\n";
  if (tagName === "button" || STRIPPED_TAGS.has(tagName)) return "";
  const text = [...node.childNodes].map(getNodeText).join("");
  if (/^\s*\d+\s*$/.test(text) && LINE_NUMBER_NAME_PATTERN.test(getNameWords(node))) return "";
  return LINE_TAGS.has(tagName) && !text.endsWith("\n") ? `${text}\n` : text;
}
