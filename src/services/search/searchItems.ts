import { selectHitItems, selectRankedRowIds } from "../../database/searchMatches";
import type { Dependencies } from "../../types/dependencies";
import type { SearchCursor, SearchPage, SearchQuery } from "../../types/search";
import { findContext, highlightText } from "./highlightText";
import { createSearchTiers, parseSearchTerms } from "./searchTerms";

export const SEARCH_PAGE_SIZE = 20;
export const RANKING_WINDOW_SIZE = 1000;

const FIRST_CURSOR: SearchCursor = { hits: [], tierIndex: 0, beforeRowId: Number.MAX_SAFE_INTEGER };

/** Ranks one window of one tier at a time, and stops as soon as the page is full. */
export async function searchItems(
  { database }: Dependencies,
  { text, filter }: SearchQuery,
  cursor: SearchCursor | null = null,
): Promise<SearchPage> {
  const terms = parseSearchTerms(text);
  if (terms.length === 0) return { results: [], nextCursor: null };
  const tiers = createSearchTiers(terms);
  let { hits, tierIndex, beforeRowId } = cursor ?? FIRST_CURSOR;

  while (hits.length < SEARCH_PAGE_SIZE) {
    const tier = tiers[tierIndex];
    if (!tier) break;
    const rowIds = await selectRankedRowIds(database, tier, {
      filter,
      beforeRowId,
      limit: RANKING_WINDOW_SIZE,
    });
    const { isContentMatch } = tier;
    hits = [...hits, ...rowIds.map((rowId) => ({ rowId, isContentMatch }))];
    if (rowIds.length === RANKING_WINDOW_SIZE) {
      beforeRowId = Math.min(...rowIds);
    } else {
      tierIndex += 1;
      beforeRowId = FIRST_CURSOR.beforeRowId;
    }
  }

  const items = await selectHitItems(database, hits.slice(0, SEARCH_PAGE_SIZE));
  const remainingHits = hits.slice(SEARCH_PAGE_SIZE);
  const hasMore = remainingHits.length > 0 || tierIndex < tiers.length;
  return {
    results: items.map(({ content, ...item }) => ({
      item,
      title: highlightText(item.title, terms),
      context: findContext(content, terms) ?? [{ text: item.excerpt ?? "", isMatch: false }],
    })),
    nextCursor: hasMore ? { hits: remainingHits, tierIndex, beforeRowId } : null,
  };
}
