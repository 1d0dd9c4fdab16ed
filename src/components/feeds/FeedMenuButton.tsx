import { useState } from "react";

import { useMarkAllRead } from "../../hooks/feeds/useMarkAllRead";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useConfirmation } from "../../hooks/useConfirmation";
import { useDependencies } from "../../hooks/useDependencies";
import { unfollowFeed } from "../../services/feeds/subscriptions";
import type { Subscription } from "../../types/feeds";
import { MenuButton } from "../overlays/MenuButton";
import { EditFeedSheet } from "./EditFeedSheet";

export function FeedMenuButton({
  feed,
  onRefresh,
}: {
  feed: Subscription;
  onRefresh?: () => void;
}) {
  const { id: feedId, title, siteUrl, unreadCount } = feed;
  const dependencies = useDependencies();
  const navigation = useAppNavigation();
  const askConfirmation = useConfirmation();
  const markFeedRead = useMarkAllRead({ feedId });
  const [isEditing, setIsEditing] = useState(false);

  const [unsubscribeFromFeed] = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: "Unsubscribe?",
      message: `“${title}” and its articles will be removed from Feeds. What you saved stays in your library.`,
      confirmLabel: "Unsubscribe",
    });
    if (isConfirmed) await unfollowFeed(dependencies, feedId);
  });

  return (
    <>
      <MenuButton
        title={title}
        options={[
          onRefresh !== undefined && {
            title: "Refresh",
            icon: "refresh-outline",
            onPress: onRefresh,
          },
          unreadCount > 0 && {
            title: "Mark all as read",
            icon: "checkmark-done-outline",
            onPress: markFeedRead,
          },
          siteUrl !== null && {
            title: "Open website",
            icon: "globe-outline",
            onPress: () => navigation.navigate("Browser", { url: siteUrl }),
          },
          { title: "Edit", icon: "create-outline", onPress: () => setIsEditing(true) },
          {
            title: "Unsubscribe",
            icon: "trash-outline",
            color: "danger",
            onPress: unsubscribeFromFeed,
          },
        ]}
      />
      {isEditing && <EditFeedSheet feed={feed} onClose={() => setIsEditing(false)} />}
    </>
  );
}
