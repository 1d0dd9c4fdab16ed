import { useState } from "react";

import { LabeledButton } from "../components/LabeledButton";
import { Column } from "../components/Flex";
import { IconButton } from "../components/IconButton";
import { Notice } from "../components/Notice";
import { ScreenLayout, ScrollBody } from "../components/ScreenLayout";
import { QueryFallback, StatusMessage } from "../components/StatusMessage";
import { TitleBar } from "../components/TitleBar";
import { WatcherCard } from "../components/watchers/WatcherCard";
import { WatcherFormSheet } from "../components/watchers/WatcherFormSheet";
import { useIsOnline } from "../hooks/useIsOnline";
import { useListWatchersQuery } from "../store/libraryApi";

export function WatchersScreen() {
  const query = useListWatchersQuery();
  const isOnline = useIsOnline();
  const [isAdding, setIsAdding] = useState(false);

  function renderWatchers() {
    if (!query.data) return <QueryFallback query={query} />;
    if (query.data.length === 0) {
      return (
        <StatusMessage
          icon="eye-outline"
          title="No watchers yet"
          message="A watcher checks a page for new links, and saves them to your library."
        >
          <LabeledButton label="Watch a page" onPress={() => setIsAdding(true)} />
        </StatusMessage>
      );
    }
    return (
      <ScrollBody>
        <Column gap="md">
          {!isOnline && (
            <Notice
              icon="cloud-offline-outline"
              message="You're offline. Checks continue when you reconnect."
            />
          )}
          {query.data.map((watcher) => (
            <WatcherCard key={watcher.id} watcher={watcher} />
          ))}
        </Column>
      </ScrollBody>
    );
  }

  return (
    <ScreenLayout>
      <TitleBar title="Watchers" hasBackButton>
        <IconButton icon="add" label="Add watcher" onPress={() => setIsAdding(true)} />
      </TitleBar>
      {renderWatchers()}
      {isAdding && <WatcherFormSheet onClose={() => setIsAdding(false)} />}
    </ScreenLayout>
  );
}
