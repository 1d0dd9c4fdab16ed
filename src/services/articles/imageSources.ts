import { decodeHTMLAttribute, escapeAttribute } from "entities";

// Valid only for the sanitizer's output: lowercase names and double-quoted attribute values.
const TAG_PATTERN = /<([a-z][a-z\d]*)(?: [a-z-]+(?:="[^"]*")?)*>/g;
const ATTRIBUTE_PATTERN = / ([a-z-]+)="([^"]*)"/g;

/**
 * Replaces the `src` of each image in sanitized `html` with the result of `getSource`.
 * An image for which it returns null is removed.
 */
export function replaceImageSources(
  html: string,
  getSource: (source: string) => string | null,
): string {
  return html.replace(TAG_PATTERN, (tag, tagName) => {
    if (tagName !== "img") return tag;
    const attribute = [...tag.matchAll(ATTRIBUTE_PATTERN)].find(([, name]) => name === "src");
    const source = attribute && getSource(decodeHTMLAttribute(attribute[2] ?? ""));
    if (!source) return "";
    const before = tag.slice(0, attribute.index);
    const after = tag.slice(attribute.index + attribute[0].length);
    return `${before} src="${escapeAttribute(source)}"${after}`;
  });
}

/** Returns the distinct image sources in sanitized `html`, in document order. */
export function listImageSources(html: string): string[] {
  const sources = new Set<string>();
  replaceImageSources(html, (source) => {
    sources.add(source);
    return source;
  });
  return [...sources];
}
