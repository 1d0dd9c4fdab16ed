import { useState } from "react";

import { LabeledButton } from "../components/LabeledButton";
import { FeedTitleBar } from "../components/feeds/FeedTitleBar";
import { OpmlReportDialog } from "../components/feeds/OpmlReportDialog";
import { SubscriptionListView } from "../components/feeds/SubscriptionListView";
import { IconButton } from "../components/IconButton";
import { MenuButton } from "../components/overlays/MenuButton";
import { ScreenLayout } from "../components/ScreenLayout";
import { QueryFallback, StatusMessage } from "../components/StatusMessage";
import { useFeedRefresh } from "../hooks/feeds/useFeedRefresh";
import { useScopeSummary } from "../hooks/feeds/useScopeSummary";
import { useSubscriptions } from "../hooks/feeds/useSubscriptions";
import { useAsyncAction } from "../hooks/useAsyncAction";
import { useDependencies } from "../hooks/useDependencies";
import { exportOpml } from "../services/feeds/exportOpml";
import { pickAndImportOpml } from "../services/feeds/importOpml";
import type { OpmlImportReport } from "../types/feeds";
import type { RouteProps } from "../types/navigation";

export function FeedsScreen({ navigation }: RouteProps<"FeedList">) {
  const dependencies = useDependencies();
  const query = useSubscriptions();
  const feeds = useScopeSummary({})?.feeds ?? [];
  const hasFeeds = feeds.length > 0;
  const { progress, refreshScope, refreshDue } = useFeedRefresh({});
  const [importReport, setImportReport] = useState<OpmlImportReport | null>(null);

  const openAddFeed = () => navigation.navigate("AddFeed");
  const [exportFeeds] = useAsyncAction(() => exportOpml(dependencies));
  const [importFeeds, isImporting] = useAsyncAction(async () => {
    const report = await pickAndImportOpml(dependencies);
    setImportReport(report);
    if (report && report.addedCount > 0) void refreshDue();
  });

  return (
    <ScreenLayout>
      <FeedTitleBar title="Feeds" feeds={feeds} progress={progress}>
        <IconButton icon="add" label="Add feed" onPress={openAddFeed} />
        <MenuButton
          title="Feeds"
          options={[
            hasFeeds && { title: "Refresh", icon: "refresh-outline", onPress: refreshScope },
            { title: "Import OPML", icon: "download-outline", onPress: importFeeds },
            hasFeeds && { title: "Export OPML", icon: "share-outline", onPress: exportFeeds },
          ]}
        />
      </FeedTitleBar>
      {!query.data && <QueryFallback query={query} />}
      {query.data && hasFeeds && (
        <SubscriptionListView subscriptions={query.data} onRefresh={refreshScope} />
      )}
      {query.data && !hasFeeds && (
        <StatusMessage
          icon="newspaper-outline"
          title="No feeds yet"
          message="Follow a site to get its new articles here, or bring your feeds from another reader."
        >
          <LabeledButton label="Follow a site" onPress={openAddFeed} />
          <LabeledButton
            label="Import an OPML file"
            variant="tonal"
            isBusy={isImporting}
            onPress={importFeeds}
          />
        </StatusMessage>
      )}
      {importReport && (
        <OpmlReportDialog
          report={importReport}
          progress={progress}
          onClose={() => setImportReport(null)}
        />
      )}
    </ScreenLayout>
  );
}
