import { listItemsById, mergeEntries } from "../services/items/listItems";
import type { Dependencies } from "../types/dependencies";
import { getPatchedListTag } from "./baseApi";
import type { AppStore } from "./createStore";
import { libraryApi } from "./libraryApi";

/** Inserts, replaces or removes `itemIds` in each cached library list, without refetching pages. */
export async function patchItemLists(
  store: AppStore,
  dependencies: Dependencies,
  itemIds: string[],
) {
  const { util, endpoints } = libraryApi;
  for (const query of util.selectCachedArgsForQuery(store.getState(), "listItems")) {
    const entries = await listItemsById(dependencies, query, itemIds);
    const { data, isLoading } = endpoints.listItems.select(query)(store.getState());
    if (isLoading) {
      // The running request would overwrite a patch. RTK Query applies this after it has ended.
      store.dispatch(util.invalidateTags([getPatchedListTag("items")]));
    } else if (data) {
      const pages = mergeEntries(data.pages, query.sort, itemIds, entries);
      store.dispatch(util.updateQueryData("listItems", query, () => ({ ...data, pages })));
    }
  }
}
