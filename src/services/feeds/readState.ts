import {
  selectUnreadStoryKeys,
  updateStoriesReadState,
  updateStoryReadState,
} from "../../database/feedArticles";
import type { Dependencies } from "../../types/dependencies";
import type { FeedScope } from "../../types/feeds";

type ReadStateDependencies = Pick<Dependencies, "database" | "notifyChange">;

/** The stories that `markAllRead` changed. */
export type MarkedStories = { storyKeysJson: string; storyCount: number };

/** Applies to the same story in every feed that lists it. */
export async function setArticleRead(
  { database, notifyChange }: ReadStateDependencies,
  { articleId, read }: { articleId: string; read: boolean },
): Promise<void> {
  const ids = await updateStoryReadState(database, articleId, read);
  if (ids.length > 0) notifyChange({ table: "feedArticles", ids });
}

/** Articles that arrived after `latestRowId`, which the user has not seen listed, stay unread. */
export async function markAllRead(
  { database, notifyChange }: ReadStateDependencies,
  { scope, latestRowId = Number.MAX_SAFE_INTEGER }: { scope: FeedScope; latestRowId?: number },
): Promise<MarkedStories> {
  const markedStories = await database.runTransaction(async (transaction) => {
    const stories = await selectUnreadStoryKeys(transaction, scope, latestRowId);
    await updateStoriesReadState(transaction, stories.storyKeysJson, true);
    return stories;
  });
  notifyChange({ table: "feedArticles" });
  return markedStories;
}

export async function undoMarkAllRead(
  { database, notifyChange }: ReadStateDependencies,
  { storyKeysJson }: MarkedStories,
): Promise<void> {
  await updateStoriesReadState(database, storyKeysJson, false);
  notifyChange({ table: "feedArticles" });
}
