import type { ErrorMessages } from "../../types/errors";
import type { PageErrorCode } from "../../types/pageErrors";
import { formatCount } from "../format";

export const PAGE_ERROR_MESSAGES: ErrorMessages<PageErrorCode> = {
  page_too_complex: ({ maxElements, maxDepth }) =>
    maxDepth
      ? `This page is nested more than ${maxDepth} levels deep.`
      : `This page has more than ${formatCount(Number(maxElements), "element")}.`,
  article_not_found: "The page may need a sign-in, cookies or JavaScript.",
  article_shorter: "The page has much less text than your saved copy, so the copy was kept.",
};
