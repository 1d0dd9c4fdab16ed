import { selectFeeds } from "../../database/feeds";
import type { HttpResponse } from "../../types/adapters/network";
import type { Dependencies } from "../../types/dependencies";
import { AppError, hasErrorCode } from "../../types/errors";
import type { FeedCandidate } from "../../types/feeds";
import { groupByKey } from "../arrays";
import { decodeText } from "../decodeText";
import { getDomain } from "../links/webUrls";
import { assertOnline } from "../network/fetchResource";
import { getArticleTitle } from "./feedLabels";
import { type DownloadedFeed, downloadFeed, readFeedResponse, requestFeed } from "./downloadFeed";
import { getFeedUrlKey, parseFeedAddress } from "./feedUrls";
import { findFeedLinks, listUsualFeedUrls } from "./findFeedLinks";
import { findFollowedFeed } from "./subscriptions";

const PREVIEW_ENTRY_COUNT = 3;

type FoundFeed = DownloadedFeed & { feedUrl: string };

/** Returns the feeds at a typed feed or site address, best first. Rejects with feed_not_found. */
export async function discoverFeeds(
  dependencies: Dependencies,
  input: string,
): Promise<FeedCandidate[]> {
  const url = parseFeedAddress(input);
  await assertOnline(dependencies);
  const foundFeeds = await findFeeds(dependencies, url).catch((error) => {
    // "feed://" does not say whether the site has TLS.
    const mayUseHttp = /^\s*feed:\/\/(?!https?:)/i.test(input);
    if (!mayUseHttp || !hasErrorCode(error, "network_unreachable")) throw error;
    return findFeeds(dependencies, url.replace("https:", "http:"));
  });
  if (foundFeeds.length === 0) {
    throw new AppError("feed_not_found", `url ${url} leads to no feed`, { host: getDomain(url) });
  }

  const followedFeeds = await selectFeeds(dependencies.database);
  const aliases = groupByKey(foundFeeds, (feed) => getFeedUrlKey(feed.finalUrl));
  return [...aliases.values()]
    .flatMap((feeds) => feeds.slice(0, 1))
    .map(({ feedUrl, finalUrl, title, iconUrl, entries }) => ({
      feedUrl,
      iconUrl,
      title: title || getDomain(feedUrl),
      latestEntries: [...entries]
        .sort((left, right) => (right.publishedAt ?? 0) - (left.publishedAt ?? 0))
        .slice(0, PREVIEW_ENTRY_COUNT)
        .map(({ entry, publishedAt }) => ({ title: getArticleTitle(entry), publishedAt })),
      followedFeedId: findFollowedFeed(followedFeeds, [feedUrl, finalUrl])?.id ?? null,
    }));
}

async function findFeeds(dependencies: Dependencies, url: string): Promise<FoundFeed[]> {
  let response: HttpResponse;
  try {
    response = await requestFeed(dependencies, { feedUrl: url });
  } catch (error) {
    // A site that refuses apps its pages usually still serves them its feed.
    const isRefused = hasErrorCode(error, "http_status") && error.details.status === 403;
    const feeds = isRefused ? await findFirstFeed(dependencies, listUsualFeedUrls(url)) : [];
    if (feeds.length === 0) throw error;
    return feeds;
  }
  try {
    return [{ ...(await readFeedResponse(response)), feedUrl: url }];
  } catch (error) {
    if (!hasErrorCode(error, "feed_invalid")) throw error;
    return findFeedsOfPage(dependencies, response);
  }
}

async function findFeedsOfPage(
  dependencies: Dependencies,
  { body, headers, finalUrl }: HttpResponse,
): Promise<FoundFeed[]> {
  const links = await findFeedLinks(decodeText(body, headers["content-type"]), finalUrl);
  const results = await Promise.all(
    links.declaredUrls.map((url) => findFirstFeed(dependencies, [url])),
  );
  const declaredFeeds = results.flat();
  if (declaredFeeds.length > 0) return declaredFeeds;
  return findFirstFeed(dependencies, [...links.anchorUrls, ...listUsualFeedUrls(finalUrl)]);
}

/** Tries `urls` one at a time. The result has at most one feed. */
async function findFirstFeed(dependencies: Dependencies, urls: string[]): Promise<FoundFeed[]> {
  for (const feedUrl of new Set(urls)) {
    try {
      return [{ ...(await downloadFeed(dependencies, feedUrl)), feedUrl }];
    } catch (error) {
      await assertOnline(dependencies);
      if (hasErrorCode(error, "request_timeout")) break;
    }
  }
  return [];
}
