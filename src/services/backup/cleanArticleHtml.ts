import { BLOCK_TAGS, ID_PREFIX, INLINE_TAGS } from "../articles/content/sanitizeTree";
import { sanitizeStoredHtml } from "../articles/sanitizeStoredHtml";
import { getItemDirectory } from "../files/storagePaths";

const INERT_ATTRIBUTE = String.raw` (?:alt|dir|lang|width|height|colspan|rowspan|start)="[^"<]*"`;
const LINK_ATTRIBUTE = String.raw` href="(?:https?://|mailto:|#)[^"<]*"`;

/**
 * Returns untrusted `html` with nothing that can run or load outside the item's directory.
 * Sanitizing every article would take minutes on Hermes, so only an article that has a tag which
 * the sanitizer would not have written is parsed.
 */
export function cleanArticleHtml(html: string, itemId: string): string {
  return createUnknownTagPattern(itemId).test(html) ? sanitizeStoredHtml(html, itemId) : html;
}

/** Matches a "<" that does not start an allowed tag with only allowed, double-quoted attributes. */
function createUnknownTagPattern(itemId: string): RegExp {
  const tagName = `(?:${[...BLOCK_TAGS, ...INLINE_TAGS].join("|")})`;
  const attribute = String.raw`${INERT_ATTRIBUTE}| id="${ID_PREFIX}[\w-]+"`;
  const source = String.raw` src="(?:https?://[^"<]*|${getItemDirectory(itemId)}/\w[\w.-]*)"`;
  const knownTags = [
    `/${tagName}`,
    `a(?:${LINK_ATTRIBUTE}|${attribute})*`,
    `img(?:${source}|${attribute})*`,
    `${tagName}(?:${attribute})*`,
  ];
  return new RegExp(`<(?!(?:${knownTags.join("|")})>)`);
}
