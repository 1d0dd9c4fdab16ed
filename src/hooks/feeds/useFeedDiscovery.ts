import { useEffect, useState } from "react";

import { describeError } from "../../services/describeError";
import { discoverFeeds } from "../../services/feeds/discoverFeeds";
import type { FeedCandidate } from "../../types/feeds";
import { useDependencies } from "../useDependencies";

type Search = { address: string };
type Outcome = { search: Search; candidates?: FeedCandidate[]; error?: string };

/** Not a store query, because RTK Query delays every invalidation while one is pending. */
export function useFeedDiscovery(initialAddress?: string) {
  const dependencies = useDependencies();
  const [search, setSearch] = useState(initialAddress ? { address: initialAddress } : null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  useEffect(() => {
    if (!search) return undefined;
    let isCurrent = true;
    discoverFeeds(dependencies, search.address).then(
      (candidates) => isCurrent && setOutcome({ search, candidates }),
      (error) => isCurrent && setOutcome({ search, error: describeError(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dependencies, search]);

  const currentOutcome = outcome?.search === search ? outcome : null;
  return {
    candidates: currentOutcome?.candidates,
    error: currentOutcome?.error,
    isSearching: search !== null && currentOutcome === null,
    startSearch: (address: string) => setSearch({ address }),
    clearSearch: () => setSearch(null),
  };
}
