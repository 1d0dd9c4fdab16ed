import { skipToken } from "@reduxjs/toolkit/query";

import { getReplacementWarning } from "../../services/browser/getReplacementWarning";
import { saveBrowsedPage } from "../../services/browser/saveBrowsedPage";
import { describeError } from "../../services/describeError";
import { replaceSavedCopy } from "../../services/links/updateSavedCopy";
import { useGetItemQuery } from "../../store/libraryApi";
import { useFindSavedItemQuery } from "../../store/readerApi";
import { AppError } from "../../types/errors";
import type { Item } from "../../types/items";
import type { StackParamList } from "../../types/navigation";
import { useSaveToast } from "../useSaveToast";
import { useAsyncAction } from "../useAsyncAction";
import { useConfirmation } from "../useConfirmation";
import { useDependencies } from "../useDependencies";
import { useToast } from "../useToast";
import type { BrowserSession } from "./useBrowserSession";

export type PageSaving = ReturnType<typeof usePageSaving>;

export function usePageSaving(session: BrowserSession, params: StackParamList["Browser"]) {
  const { url, title, isInitialPage } = session;
  const dependencies = useDependencies();
  const askConfirmation = useConfirmation();
  const showToast = useToast();
  const showSaveToast = useSaveToast();
  const savedItem =
    useFindSavedItemQuery(isInitialPage ? [params.url, url] : [url]).currentData ?? null;
  const openedItem = useGetItemQuery(params.itemId ?? skipToken).currentData ?? null;

  const [savePage, isSaving] = useAsyncAction(async () => {
    let message: string | undefined;
    const page = await session.capturePage().catch((error) => {
      if (error instanceof AppError) message = `Saved the link only. ${describeError(error)}`;
      else dependencies.logger.logWarning("capturePage failed", error);
      return null;
    });
    // A feed article shows as saved by its own link, which may redirect to `url`.
    const source = isInitialPage && params.feedArticleId ? params : { url };
    showSaveToast(await saveBrowsedPage(dependencies, { ...source, title, page }), message);
  });

  const [updateCopy, isUpdating] = useAsyncAction(async (item: Item) => {
    const page = await session.capturePage();
    if (!page || !(page.article || (page.isVideo && item.wordCount === null))) {
      return showToast({ message: "Couldn't find an article on this page. Nothing was changed." });
    }
    const message = getReplacementWarning(item, url, page);
    if (
      message &&
      !(await askConfirmation({
        title: "Replace the saved copy?",
        message,
        confirmLabel: "Replace",
      }))
    )
      return;
    await replaceSavedCopy(dependencies, item.id, page);
    showToast({ message: "Saved copy updated" });
  });

  return {
    /** The item for the page that is shown. */
    savedItem,
    /** After a sign-in, the opened item's article may be at another URL. */
    updatableItem: savedItem ?? openedItem,
    isBusy: isSaving || isUpdating,
    savePage,
    updateCopy,
  };
}
