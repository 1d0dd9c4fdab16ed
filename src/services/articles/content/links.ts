import { decodeUrlText, resolveWebUrl } from "../../links/webUrls";
import { type HastNode, listElements } from "./nodes";
import { ID_PREFIX } from "./sanitizeTree";

/** Returns the URL that relative URLs in `document` resolve against. */
export function getBaseUrl(document: Document, url: string): string {
  return (
    resolveWebUrl(document.head.querySelector("base[href]")?.getAttribute("href") ?? "", url) ?? url
  );
}

/** Returns the decoded fragment of `href` if it points into the page at `baseUrl`. */
export function getInternalFragment(href: string, baseUrl: string): string | null {
  const separatorIndex = href.indexOf("#");
  if (separatorIndex === -1) return null;
  const target = href.slice(0, separatorIndex).trim();
  const isInternal = target === "" || resolveWebUrl(target, baseUrl) === resolveWebUrl("", baseUrl);
  return (isInternal && decodeUrlText(href.slice(separatorIndex + 1))) || null;
}

/** Returns a function that gives the reader's id for each element that a link in `root` targets. */
export function indexLinkTargets(root: Element, baseUrl: string) {
  const targetIds = new Set<string>();
  for (const link of root.getElementsByTagName("a")) {
    const fragment = getInternalFragment(link.getAttribute("href") ?? "", baseUrl);
    if (fragment) targetIds.add(createUuid(fragment));
  }
  // Deleting the id gives it to only one element.
  return (element: Element) =>
    [element.id, element.getAttribute("name")]
      .map((name) => name && createUuid(name))
      .find((id) => id && targetIds.delete(id)) ?? undefined;
}

/** Makes each link absolute, or "#id" when its target is among `blocks`. */
export function resolveLinks(blocks: HastNode[], baseUrl: string): void {
  const elements = listElements(blocks);
  const ids = new Set(elements.map(({ properties }) => properties.id));
  for (const { tagName, properties } of elements) {
    if (tagName !== "a") continue;
    const href = String(properties.href).trim();
    const fragment = getInternalFragment(href, baseUrl);
    const id = fragment && createUuid(fragment);
    properties.href = id && ids.has(id) ? `#${id}` : (resolveWebUrl(href, baseUrl) ?? href);
  }
}

function createUuid(name: string): string {
  const safeName = name.replace(
    /[^\w-]/g,
    (character) => `_${character.charCodeAt(0).toString(16)}`,
  );
  return safeName.startsWith(ID_PREFIX) ? safeName : ID_PREFIX + safeName;
}
