import { getItemDirectory } from "../files/storagePaths";
import { createElement, createText, getPropertyName } from "./content/nodes";
import { serializeSanitized } from "./content/sanitizeTree";
import { replaceImageSources } from "./imageSources";
import { parseHtml } from "./parseHtml";

// No segment starts with a dot, and none contains "%" or "\", which a browser could read as "../".
const RELATIVE_PATH_PATTERN = /^[\w-][\w.-]*(?:\/[\w-][\w.-]*)+$/;

/**
 * Sanitizes article HTML from a backup. Keeps images in the item's own media directory, and leaves
 * the output of extraction unchanged. Throws page_too_complex.
 */
export function sanitizeStoredHtml(html: string, itemId: string): string {
  const root = createElement("div", []);
  const ancestors = [root];
  parseHtml(html, {
    openElement(tagName, attributes) {
      const element = createElement(tagName, []);
      attributes.forEach((value, name) => (element.properties[getPropertyName(name)] = value));
      ancestors.at(-1)?.children.push(element);
      ancestors.push(element);
    },
    closeElement: () => ancestors.pop(),
    addText: (text) => ancestors.at(-1)?.children.push(createText(text)),
  });
  const itemPrefix = `${getItemDirectory(itemId)}/`;
  return replaceImageSources(serializeSanitized(root.children, RELATIVE_PATH_PATTERN), (source) =>
    source.startsWith(itemPrefix) || !RELATIVE_PATH_PATTERN.test(source) ? source : null,
  );
}
