import { useState } from "react";

import type { ReaderArticle } from "../../types/reader";
import { useAsyncAction } from "../useAsyncAction";
import { useToast } from "../useToast";
import type { BrowserSession } from "./useBrowserSession";

/** Extracts the rendered page for the reader, without saving it. */
export function useCleanView({ url, title, capturePage }: BrowserSession) {
  const showToast = useToast();
  const [article, setArticle] = useState<ReaderArticle | null>(null);

  const [openView, isOpening] = useAsyncAction(async () => {
    const page = await capturePage();
    if (page?.article)
      setArticle({ ...page, ...page.article, id: url, url, title: page.title ?? title });
    else showToast({ message: "Couldn't find an article on this page." });
  });

  return { article, isOpening, openView, closeView: () => setArticle(null) };
}
