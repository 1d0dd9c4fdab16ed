import { createApi, fakeBaseQuery } from "@reduxjs/toolkit/query/react";

import { describeError } from "../services/describeError";
import { CHANGE_TABLES, type ChangeTable, type Dependencies } from "../types/dependencies";
import { AppError } from "../types/errors";

/** `message` is in the user's words. */
export type QueryError = { message: string };

/** The tag of a query that any change to `table` invalidates. */
export function getTableTag(table: ChangeTable) {
  return { type: table, id: "ANY_ROW" };
}

/** The tag of a list that is patched row by row. Only a change without `ids` invalidates it. */
export function getPatchedListTag(table: ChangeTable) {
  return { type: table, id: "PATCHED_LIST" };
}

/** Wraps a service that reads data as an endpoint's `queryFn`. */
export function createQueryFn<Result, Argument>(
  readData: (dependencies: Dependencies, argument: Argument) => Promise<Result>,
) {
  return async (
    argument: Argument,
    api: { extra: unknown },
  ): Promise<{ data: NoInfer<Result> } | { error: QueryError }> => {
    const dependencies = api.extra as Dependencies;
    try {
      return { data: await readData(dependencies, argument) };
    } catch (error) {
      if (!(error instanceof AppError)) dependencies.logger.logWarning("a query failed", error);
      return { error: { message: describeError(error) } };
    }
  };
}

/** Caches reads. Writes call services directly, and reach the cache through `notifyChange`. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<QueryError>(),
  tagTypes: CHANGE_TABLES,
  keepUnusedDataFor: 0,
  endpoints: (build) => ({
    openDatabase: build.query<null, void>({
      queryFn: createQueryFn(({ database }) => database.open().then(() => null)),
    }),
  }),
});

export const { useOpenDatabaseQuery } = baseApi;
