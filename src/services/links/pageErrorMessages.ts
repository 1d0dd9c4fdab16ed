import type { ErrorMessages } from "../../types/errors";
import type { PageErrorCode } from "../../types/pageErrors";
import { formatCount } from "../format";

export const PAGE_ERROR_MESSAGES: ErrorMessages<PageErrorCode> = {
  page_too_complex: ({ maxElements, maxDepth }) =>
    maxDepth
      ? `This page is nested more than ${maxDepth} levels deep.`
      : `This page has more than ${formatCount(Number(maxElements), "element")}.`,
  article_not_found: "The page may need a sign-in, cookies or JavaScript.",
  file_type_changed: "This address no longer leads to the file, so your saved copy was kept.",
  page_needs_script: "This page shows no links without JavaScript, which a watcher can't run.",
  article_shorter: "The page has much less text than your saved copy, so the copy was kept.",
};
