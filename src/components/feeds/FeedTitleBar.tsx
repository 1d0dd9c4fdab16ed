import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { useCurrentTime } from "../../hooks/feeds/useCurrentTime";
import { useIsOnline } from "../../hooks/useIsOnline";
import { describeLastRefresh, describeProgress } from "../../services/feeds/feedLabels";
import { joinDetails } from "../../services/format";
import type { Feed, FeedProgress } from "../../types/feeds";
import { ProgressLine } from "../ProgressLine";
import { TitleBar } from "../TitleBar";

type FeedTitleBarProps = PropsWithChildren<{
  title?: string;
  feeds?: Feed[];
  progress: FeedProgress | null;
  hasBackButton?: boolean;
}>;

/** A TitleBar with the refresh state of `feeds`. Its height is the same during a refresh. */
export function FeedTitleBar({ feeds = [], progress, ...props }: FeedTitleBarProps) {
  const now = useCurrentTime();
  const isOnline = useIsOnline();
  const subtitle = progress
    ? describeProgress(progress)
    : joinDetails(!isOnline && "Offline", describeLastRefresh(feeds, now));
  return (
    <View>
      <TitleBar {...props} subtitle={feeds.length > 0 ? subtitle : undefined} />
      {progress && (
        <View style={styles.progress}>
          <RefreshProgress progress={progress} />
        </View>
      )}
    </View>
  );
}

export function RefreshProgress({ progress }: { progress: FeedProgress }) {
  const fraction = progress.completedCount / Math.max(progress.totalCount, 1);
  return <ProgressLine label="Refreshing feeds" progress={fraction} />;
}

const styles = StyleSheet.create({
  progress: { position: "absolute", left: 0, right: 0, bottom: 0 },
});
