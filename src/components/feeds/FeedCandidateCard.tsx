import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDependencies } from "../../hooks/useDependencies";
import { useToast } from "../../hooks/useToast";
import { followFeed } from "../../services/feeds/subscriptions";
import { formatDay } from "../../services/format";
import type { FeedCandidate } from "../../types/feeds";
import { LabeledButton } from "../LabeledButton";
import { Column, Row } from "../Flex";
import { Notice } from "../Notice";
import { Surface } from "../Surface";
import { Typography } from "../Typography";
import { FeedIcon } from "./FeedIcon";

type FeedCandidateCardProps = { candidate: FeedCandidate; groupName: string };

/** A found feed with its latest titles. Following it closes the screen. */
export function FeedCandidateCard({ candidate, groupName }: FeedCandidateCardProps) {
  const { feedUrl, title, latestEntries, followedFeedId } = candidate;
  const dependencies = useDependencies();
  const navigation = useAppNavigation();
  const showToast = useToast();

  const [followCandidate, isFollowing] = useAsyncAction(async () => {
    await followFeed(dependencies, { feedUrl, groupName });
    showToast({ message: "Added to Feeds" });
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Surface isPadded>
      <Row gap="md">
        <FeedIcon feed={candidate} />
        <Column isFlexible>
          <Typography role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Typography>
          <Typography variant="caption" color="textMuted" numberOfLines={2}>
            {feedUrl.replace(/^https?:\/\//, "")}
          </Typography>
        </Column>
      </Row>
      {latestEntries.length === 0 && <Typography color="textMuted">No articles yet.</Typography>}
      {latestEntries.map((entry, index) => (
        <Column key={index}>
          <Typography numberOfLines={2}>{entry.title}</Typography>
          {entry.publishedAt !== null && (
            <Typography variant="caption" color="textMuted">
              {formatDay(entry.publishedAt, dependencies.getNow())}
            </Typography>
          )}
        </Column>
      ))}
      {followedFeedId ? (
        <Notice icon="checkmark-circle-outline" message="You already follow this feed." />
      ) : (
        <LabeledButton
          label="Follow"
          accessibilityLabel={`Follow ${title}`}
          isBusy={isFollowing}
          onPress={followCandidate}
        />
      )}
    </Surface>
  );
}
