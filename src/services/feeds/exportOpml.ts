import { selectFeeds } from "../../database/feeds";
import type { Dependencies } from "../../types/dependencies";
import { TEMPORARY_DIRECTORY } from "../files/storagePaths";
import { sortByText } from "../names";
import { formatOpml } from "./opml";

/** Opens the share sheet with an OPML file of all subscriptions. */
export async function exportOpml(dependencies: Dependencies): Promise<void> {
  const { database, fileStore, externalApps, createUuid } = dependencies;
  const feeds = sortByText(await selectFeeds(database), (feed) => feed.title);
  // The receiving app can read the file after the sheet closes, so cleanup deletes it later.
  const path = `${TEMPORARY_DIRECTORY}/${createUuid()}/tuckleaf-feeds.opml`;
  await fileStore.writeBytes(path, new TextEncoder().encode(formatOpml(feeds)));
  await externalApps.shareFile(fileStore.getUri(path), "text/x-opml");
}
