import { createNameSet, findElements, getNameWords } from "../elements";

const IMAGE_TAGS = createNameSet("amp-img img picture");
const LAZY_SOURCE_ATTRIBUTE_PATTERN =
  /^data-(?:[\w-]+-)?(?:src|original|lazy|lazyload|url|image|img)$/;
const SRCSET_ATTRIBUTE_PATTERN = /srcset$/;
const SRCSET_CANDIDATE_PATTERN = /([^\s,](?:\S*[^\s,])?)(?:\s+([\d.]+)([wx]))?/g;
const PLACEHOLDER_SOURCE_PATTERN =
  /^(?:data|about|blob|javascript):|^[#{[]|^(?:true|false|null|undefined|\d)$|(?:^|\/)(?:blank|spacer|pixel|transparent|clear|1x1|placeholder)\.(?:gif|png|svg)\b/i;
const PIXEL_STYLE_PATTERN = /(?:^|[;\s])(?:width|height)\s*:\s*[12]px/i;
const SUPPORTED_TYPE_PATTERN = /^image\/(?:jpeg|png|gif|webp)$/i;
const MAX_TRACKING_PIXEL_SIZE = 2;
/** The width of a phone screen in device pixels. */
const TARGET_WIDTH = 1200;
const TARGET_DENSITY = 2;

/**
 * Replaces each image under `root`, however it is lazy-loaded, with one `img` whose `src` is the
 * real image. Removes placeholders and tracking pixels, and turns emoji images into text.
 */
export function normalizeImages(root: Element): void {
  for (const noscript of root.getElementsByTagName("noscript")) unwrapFallbackImage(noscript);
  for (const element of findElements(root, isImage)) {
    element.replaceWith(...createReplacement(element));
  }
}

export function isImageSourceAttribute(name: string): boolean {
  return LAZY_SOURCE_ATTRIBUTE_PATTERN.test(name) || SRCSET_ATTRIBUTE_PATTERN.test(name);
}

function isImage(element: Element): boolean {
  if (IMAGE_TAGS.has(element.localName)) return true;
  // A script replaces such a div with an image.
  return element.hasAttribute("data-src") && element.matches("figure div:empty");
}

/** A lazy loader puts the real image in a `noscript` next to its placeholder. */
function unwrapFallbackImage(noscript: Element): void {
  const fallback = findSoleImage(noscript);
  if (!fallback || isTrackingPixel(fallback)) return;
  const placeholders = findPlaceholders(noscript, fallback);
  // Analytics scripts also use noscript images, which have no description.
  const isContent =
    placeholders.length > 0 || fallback.getAttribute("alt") || noscript.closest("figure");
  if (!isContent) return;
  (noscript.closest("picture") ?? noscript).before(fallback);
  for (const placeholder of placeholders) (placeholder.closest("picture") ?? placeholder).remove();
}

function findPlaceholders(noscript: Element, fallback: Element): Element[] {
  const [beforePrevious, previous, next] = [
    noscript.previousElementSibling?.previousElementSibling,
    noscript.previousElementSibling,
    noscript.nextElementSibling,
  ].map((sibling) => (sibling && sibling.localName !== "noscript" ? findSoleImage(sibling) : null));
  if (!previous) return next ? [next] : [];
  // A blurred preview of the same file may come first.
  const hasPreview = beforePrevious && getFileName(beforePrevious) === getFileName(fallback);
  return hasPreview ? [beforePrevious, previous] : [previous];
}

function getFileName(image: Element): string | undefined {
  return image.getAttribute("src")?.split("?")[0]?.split("/").at(-1);
}

function findSoleImage(element: Element): Element | null {
  if (element.localName === "img") return element;
  const [image, otherImage] = element.getElementsByTagName("img");
  return image && !otherImage && !element.textContent.trim() ? image : null;
}

function createReplacement(element: Element): (Element | string)[] {
  const image = element.getElementsByTagName("img")[0] ?? element;
  const alt = image.getAttribute("alt");
  if (alt && /\b(?:emoji|smiley)\b/.test(getNameWords(image))) return [alt];

  const preferredSource = findPreferredSource(image) ?? findPictureSource(element, image);
  const isPixel = isTrackingPixel(image);
  const source = preferredSource ?? (isPixel ? null : getRealSource(image.getAttribute("src")));
  if (!source) return [];

  const replacement = element.ownerDocument.createElement("img");
  replacement.setAttribute("src", source);
  for (const name of isPixel ? ["alt"] : ["alt", "width", "height"]) {
    const value = image.getAttribute(name);
    if (value && value !== "0") replacement.setAttribute(name, value);
  }
  return [replacement];
}

function findPreferredSource(image: Element): string | undefined {
  const names = image.getAttributeNames().sort();
  const readValues = (pattern: RegExp) =>
    names.filter((name) => pattern.test(name)).map((name) => image.getAttribute(name) ?? "");
  const sources = [
    ...readValues(SRCSET_ATTRIBUTE_PATTERN).map(selectCandidate),
    ...readValues(LAZY_SOURCE_ATTRIBUTE_PATTERN),
  ];
  return sources.map(getRealSource).find(Boolean);
}

function findPictureSource(picture: Element, image: Element): string | undefined {
  if (getRealSource(image.getAttribute("src"))) return undefined;
  return [...picture.getElementsByTagName("source")]
    .filter((source) => SUPPORTED_TYPE_PATTERN.test(source.getAttribute("type") ?? "image/jpeg"))
    .map(findPreferredSource)
    .find(Boolean);
}

function getRealSource(source: string | null | undefined): string | undefined {
  const trimmedSource = source?.trim();
  return trimmedSource && !PLACEHOLDER_SOURCE_PATTERN.test(trimmedSource)
    ? trimmedSource
    : undefined;
}

/** Returns the smallest candidate that is sharp on a phone, else the largest. */
function selectCandidate(srcset: string): string | undefined {
  const candidates = [...srcset.matchAll(SRCSET_CANDIDATE_PATTERN)]
    .map(([, source, size = "1", unit]) => ({
      source,
      scale: Number(size) / (unit === "w" ? TARGET_WIDTH : TARGET_DENSITY),
    }))
    .sort((first, second) => first.scale - second.scale);
  return (candidates.find(({ scale }) => scale >= 1) ?? candidates.at(-1))?.source;
}

function isTrackingPixel(image: Element): boolean {
  const width = Number.parseFloat(image.getAttribute("width") ?? "");
  // Some publishers write height="0" for an automatic height.
  const height = Number.parseFloat(image.getAttribute("height") ?? "") || width;
  return (
    width <= MAX_TRACKING_PIXEL_SIZE ||
    height <= MAX_TRACKING_PIXEL_SIZE ||
    PIXEL_STYLE_PATTERN.test(image.getAttribute("style") ?? "")
  );
}
