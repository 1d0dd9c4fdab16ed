import { skipToken } from "@reduxjs/toolkit/query";
import { useEffect } from "react";

import { LabeledButton } from "../components/LabeledButton";
import { FeedReaderActions } from "../components/feeds/FeedReaderActions";
import { FeedReaderFooter } from "../components/feeds/FeedReaderFooter";
import { ArticleReader } from "../components/reader/ArticleReader";
import { QueryFallback, StatusMessage } from "../components/StatusMessage";
import { useDependencies } from "../hooks/useDependencies";
import { useErrorReporter } from "../hooks/useErrorReporter";
import { setArticleRead } from "../services/feeds/readState";
import { useGetFeedArticleQuery, useGetFeedReaderArticleQuery } from "../store/feeds/feedsApi";
import type { RouteProps } from "../types/navigation";

export function FeedReaderScreen({ route, navigation }: RouteProps<"FeedReader">) {
  const { articleId, listKey } = route.params;
  const dependencies = useDependencies();
  const reportError = useErrorReporter();
  // `data` holds the previous article until the next has loaded, so the web view stays mounted.
  const detailQuery = useGetFeedArticleQuery(articleId);
  const detail = detailQuery.isError ? undefined : detailQuery.data;
  const contentQuery = useGetFeedReaderArticleQuery(
    detail ? { id: detail.id, hasFullText: detail.hasFullText } : skipToken,
  );
  const failedQuery = [detailQuery, contentQuery].find((query) => query.isError);

  useEffect(() => {
    setArticleRead(dependencies, { articleId, read: true }).catch(reportError);
  }, [dependencies, articleId, reportError]);

  const openArticle = (id: string) => navigation.setParams({ articleId: id });
  const fallback = failedQuery ? (
    <StatusMessage
      icon="reader-outline"
      title="Couldn't open this article"
      message={failedQuery.error?.message}
    >
      <LabeledButton label="Retry" onPress={failedQuery.refetch} />
    </StatusMessage>
  ) : (
    <QueryFallback query={contentQuery} />
  );

  return (
    <ArticleReader
      article={failedQuery ? null : (contentQuery.data ?? null)}
      imageStorage="cache"
      fallback={fallback}
      actions={detail && <FeedReaderActions article={detail} />}
      footer={
        detail && (
          <FeedReaderFooter article={detail} listKey={listKey} onOpenArticle={openArticle} />
        )
      }
    />
  );
}
