import { useListSubscriptionsQuery } from "../../store/feeds/feedsApi";

/** Omits `isFetching`, which changes twice for each feed that a refresh commits. */
export function useSubscriptions() {
  return useListSubscriptionsQuery(undefined, {
    selectFromResult: ({ data, isError }) => ({ data, isError }),
  });
}
