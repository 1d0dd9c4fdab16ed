import { useCallback } from "react";

import { describeError } from "../services/describeError";
import { AppError } from "../types/errors";
import { useDependencies } from "./useDependencies";
import { useToast } from "./useToast";

/** Returns a function that shows an error as a toast: `write().catch(reportError)`. */
export function useErrorReporter() {
  const { logger } = useDependencies();
  const showToast = useToast();
  return useCallback(
    (error: unknown) => {
      if (!(error instanceof AppError)) logger.logWarning("an action failed unexpectedly", error);
      showToast({ message: describeError(error) });
    },
    [logger, showToast],
  );
}
