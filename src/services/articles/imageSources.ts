import { decodeHTMLAttribute, escapeUTF8 } from "entities";

// Valid only for the sanitizer's output, in which "<" and, inside a tag, '"' and ">" are markup.
const IMAGE_PATTERN = /<img(?: [^>]*)?>/g;
const SOURCE_PATTERN = /^((?:[^"]*"[^"]*")*?[^"]* src=")([^"]*)/;

/**
 * Replaces the `src` of each image in sanitized `html` with the result of `getSource`.
 * An image for which it returns null is removed.
 */
export function replaceImageSources(
  html: string,
  getSource: (source: string) => string | null,
): string {
  return html.replace(IMAGE_PATTERN, (tag) => {
    const [match = "", prefix, escapedSource = ""] = SOURCE_PATTERN.exec(tag) ?? [];
    const source = decodeHTMLAttribute(escapedSource);
    const newSource = source && getSource(source);
    if (!newSource) return "";
    return newSource === source ? tag : prefix + escapeUTF8(newSource) + tag.slice(match.length);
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
