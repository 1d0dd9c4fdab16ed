import { ArticleReader } from "../components/reader/ArticleReader";
import { MissingArticle } from "../components/reader/MissingArticle";
import { SavedArticleActions } from "../components/reader/SavedArticleActions";
import { QueryFallback, StatusMessage } from "../components/StatusMessage";
import { useAutosave } from "../hooks/useAutosave";
import { useDependencies } from "../hooks/useDependencies";
import { useErrorReporter } from "../hooks/useErrorReporter";
import { getResumePosition, saveReadPosition } from "../services/reader/savedArticles";
import { useGetItemQuery } from "../store/libraryApi";
import { useGetArticleHtmlQuery } from "../store/readerApi";
import type { RouteProps } from "../types/navigation";

export function ReaderScreen({ route }: RouteProps<"Reader">) {
  const { itemId } = route.params;
  const dependencies = useDependencies();
  const reportError = useErrorReporter();
  const itemQuery = useGetItemQuery(itemId);
  const htmlQuery = useGetArticleHtmlQuery(itemId);
  const item = itemQuery.currentData;
  const html = htmlQuery.currentData;
  const article = item && html ? { ...item, html } : null;
  const savePosition = (position: number) => saveReadPosition(dependencies, itemId, position);
  const schedulePositionSave = useAutosave(savePosition);

  function handlePositionChange(position: number) {
    schedulePositionSave(position);
    // Scrolling back up would replace the scheduled value before it marks the item read.
    if (position === 1) savePosition(position).catch(reportError);
  }

  function renderFallback() {
    if (item === undefined) return <QueryFallback query={itemQuery} />;
    if (item === null)
      return <StatusMessage icon="trash-outline" title="This item has been deleted" />;
    if (html === undefined || htmlQuery.isFetching) return <QueryFallback query={htmlQuery} />;
    return <MissingArticle item={item} />;
  }

  return (
    <ArticleReader
      article={article}
      imageStorage="library"
      fallback={renderFallback()}
      actions={article && <SavedArticleActions item={article} />}
      initialPosition={item ? getResumePosition(item) : 0}
      onPositionChange={handlePositionChange}
    />
  );
}
