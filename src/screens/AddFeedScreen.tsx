import { useState } from "react";
import { Keyboard } from "react-native";

import { LabeledButton } from "../components/LabeledButton";
import { FeedCandidateCard } from "../components/feeds/FeedCandidateCard";
import { GroupField } from "../components/feeds/GroupField";
import { Column } from "../components/Flex";
import { ScreenLayout, ScrollBody } from "../components/ScreenLayout";
import { TitleBar } from "../components/TitleBar";
import { Typography } from "../components/Typography";
import { UrlField } from "../components/UrlField";
import { useFeedDiscovery } from "../hooks/feeds/useFeedDiscovery";
import { formatCount } from "../services/format";
import type { RouteProps } from "../types/navigation";

export function AddFeedScreen({ route }: RouteProps<"AddFeed">) {
  const initialAddress = route.params?.url;
  const [address, setAddress] = useState(initialAddress ?? "");
  const [groupName, setGroupName] = useState("");
  const { candidates, error, isSearching, startSearch, clearSearch } =
    useFeedDiscovery(initialAddress);

  function changeAddress(text: string) {
    setAddress(text);
    clearSearch();
  }

  function findFeeds() {
    Keyboard.dismiss();
    startSearch(address);
  }

  return (
    <ScreenLayout>
      <TitleBar title="Add feed" hasBackButton />
      <ScrollBody>
        <UrlField
          label="Site or feed address"
          placeholder="example.com"
          value={address}
          onChangeText={changeAddress}
          onSubmitEditing={findFeeds}
          error={error}
          enterKeyHint="search"
          autoFocus={!initialAddress}
        />
        {candidates ? (
          <>
            {candidates.some((candidate) => !candidate.followedFeedId) && (
              <GroupField groupName={groupName} onChange={setGroupName} />
            )}
            <Column gap="sm">
              <Typography
                role="heading"
                accessibilityLiveRegion="polite"
                variant="label"
                color="textMuted"
              >
                Found {formatCount(candidates.length, "feed")}
              </Typography>
              {candidates.map((candidate) => (
                <FeedCandidateCard
                  key={candidate.feedUrl}
                  candidate={candidate}
                  groupName={groupName}
                />
              ))}
            </Column>
          </>
        ) : (
          <Column gap="md">
            <LabeledButton label="Find feeds" isBusy={isSearching} onPress={findFeeds} />
            <Typography variant="caption" color="textMuted">
              Most blogs, news sites, podcasts and video channels have a feed. Tuckleaf asks only
              the site itself.
            </Typography>
          </Column>
        )}
      </ScrollBody>
    </ScreenLayout>
  );
}
