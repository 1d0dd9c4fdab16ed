import { insertFeeds, selectFeeds } from "../../database/feeds";
import type { Dependencies } from "../../types/dependencies";
import type { Feed, OpmlImportReport } from "../../types/feeds";
import { splitIntoBatches } from "../arrays";
import { decodeText } from "../decodeText";
import { readExternalFile } from "../files/fileOperations";
import { MAX_IMPORT_FILE_BYTES } from "../limits";
import { truncateText } from "../text";
import { MAX_GROUP_NAME_LENGTH } from "./feedGroups";
import { buildFeed } from "./feedStates";
import { getFeedUrlKey, parseFeedAddress, resolveFeedUrl } from "./feedUrls";
import { type OpmlFeed, parseOpmlInSlices } from "./opml";
import { mapInSteps, runStepsInSlices, type Steps } from "../steps";

const INSERT_BATCH_SIZE = 500;

/** Imports the OPML file that the user picks. Returns null when the user cancels. */
export async function pickAndImportOpml(
  dependencies: Dependencies,
): Promise<OpmlImportReport | null> {
  // Neither platform has a registered type for .opml files.
  const [file] = await dependencies.mediaPicker.pickFiles({
    mimeType: "*/*",
    allowsMultiple: false,
  });
  if (!file) return null;
  const bytes = await readExternalFile(dependencies, file, MAX_IMPORT_FILE_BYTES);
  return importOpml(dependencies, decodeText(bytes));
}

/** Adds the feeds without a request, so it works offline. They are due for a refresh at once. */
export async function importOpml(
  dependencies: Dependencies,
  text: string,
): Promise<OpmlImportReport> {
  const outlines = await parseOpmlInSlices(text);
  const candidates = await runStepsInSlices(
    mapInSteps(outlines, (outline) => convertOutline(outline, dependencies.createUuid())),
  );
  const validFeeds = candidates.filter((feed) => feed !== null);

  const addedCount = await dependencies.database.runTransaction(async (transaction) => {
    const storedFeeds = await selectFeeds(transaction);
    const newFeeds = await runStepsInSlices(listNewFeeds(storedFeeds, validFeeds));
    for (const batch of splitIntoBatches(newFeeds, INSERT_BATCH_SIZE)) {
      await insertFeeds(transaction, batch);
    }
    return newFeeds.length;
  });
  dependencies.notifyChange({ table: "feeds" });
  return {
    addedCount,
    skippedCount: validFeeds.length - addedCount,
    invalidCount: outlines.length - validFeeds.length,
  };
}

/** Returns null when the outline's address is not a valid http(s) URL. */
function convertOutline({ title, feedUrl, siteUrl, groupName }: OpmlFeed, id: string): Feed | null {
  try {
    return buildFeed({
      id,
      title,
      hasCustomTitle: title !== "" && title !== feedUrl,
      feedUrl: parseFeedAddress(feedUrl),
      siteUrl: resolveFeedUrl(siteUrl),
      groupName: groupName && truncateText(groupName, MAX_GROUP_NAME_LENGTH).normalize("NFC"),
    });
  } catch {
    return null;
  }
}

/** Drops repeated addresses, and gives each group the spelling that it first had. */
function* listNewFeeds(storedFeeds: Feed[], importedFeeds: Feed[]): Steps<Feed[]> {
  const urlKeys = new Set<string>();
  const groupNames = new Map<string | undefined, string | null>();
  const newFeeds = [];
  for (const [index, feed] of [...storedFeeds, ...importedFeeds].entries()) {
    const urlKey = getFeedUrlKey(feed.feedUrl);
    const groupKey = feed.groupName?.toLowerCase();
    const groupName = groupNames.get(groupKey) ?? feed.groupName;
    if (index >= storedFeeds.length && !urlKeys.has(urlKey)) newFeeds.push({ ...feed, groupName });
    urlKeys.add(urlKey);
    groupNames.set(groupKey, groupName);
    yield;
  }
  return newFeeds;
}
