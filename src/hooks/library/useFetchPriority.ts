import { useEffect } from "react";

import { FETCH_PRIORITY } from "../../services/links/saveLink";
import { retryLink } from "../../services/links/updateSavedCopy";
import type { Item } from "../../types/items";
import { useDependencies } from "../useDependencies";
import { useErrorReporter } from "../useErrorReporter";

/** Moves an imported link that the user has opened to the front of the link queue. */
export function useFetchPriority({ id, extractStatus, fetchPriority }: Item): void {
  const dependencies = useDependencies();
  const reportError = useErrorReporter();
  const isWaitingInBulk = extractStatus === "pending" && fetchPriority === FETCH_PRIORITY.bulk;
  useEffect(() => {
    if (isWaitingInBulk) retryLink(dependencies, id).catch(reportError);
  }, [dependencies, id, isWaitingInBulk, reportError]);
}
