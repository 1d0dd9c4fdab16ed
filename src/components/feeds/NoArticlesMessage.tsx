import type { FeedArticleFilter } from "../../types/feeds";
import { LabeledButton } from "../LabeledButton";
import { StatusMessage } from "../StatusMessage";

const MESSAGES = {
  unread: {
    icon: "checkmark-done-outline",
    title: "You're all caught up",
    message: "New articles appear here as they arrive.",
  },
  saved: {
    icon: "bookmark-outline",
    title: "Nothing saved yet",
    message: "Swipe an article to the left, or tap the bookmark while you read it.",
  },
  all: {
    icon: "newspaper-outline",
    title: "No articles",
    message: "Articles appear here as they arrive, and stay for 90 days.",
  },
} as const;

type NoArticlesMessageProps = {
  filter: FeedArticleFilter;
  onShowAll: () => void;
  onRefresh: () => void;
};

export function NoArticlesMessage({ filter, onShowAll, onRefresh }: NoArticlesMessageProps) {
  return (
    <StatusMessage {...MESSAGES[filter]}>
      {filter === "all" ? (
        <LabeledButton label="Check for articles" variant="tonal" onPress={onRefresh} />
      ) : (
        <LabeledButton label="Show all articles" variant="tonal" onPress={onShowAll} />
      )}
    </StatusMessage>
  );
}
