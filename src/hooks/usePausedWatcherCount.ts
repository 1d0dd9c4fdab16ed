import { useListWatchersQuery } from "../store/libraryApi";

export function usePausedWatcherCount(): number {
  const { data: watchers = [] } = useListWatchersQuery();
  return watchers.filter((watcher) => watcher.status === "paused").length;
}
