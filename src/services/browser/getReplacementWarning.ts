import type { ExtractedPage } from "../../types/articles";
import type { Item } from "../../types/items";
import { formatCount } from "../format";
import { normalizeUrl } from "../links/normalizeUrl";
import { truncateText } from "../text";

const MIN_RETAINED_FRACTION = 0.8;
const MAX_QUOTED_TITLE_LENGTH = 60;

/** Returns why the user should confirm replacing the copy of `item` by `page` from `url`, or null. */
export function getReplacementWarning(
  item: Item,
  url: string,
  { article }: ExtractedPage,
): string | null {
  if (article && item.wordCount && article.wordCount < item.wordCount * MIN_RETAINED_FRACTION) {
    return `This page has ${formatCount(article.wordCount, "word")}, and your saved copy has ${formatCount(item.wordCount, "word")}.`;
  }
  return normalizeUrl(url) === item.normalizedUrl
    ? null
    : `This page has a different address from “${truncateText(item.title, MAX_QUOTED_TITLE_LENGTH)}”.`;
}
