import { getDomain, resolveWebUrl } from "../../links/webUrls";
import { createNameSet, getTagName } from "../elements";

export const EMBED_TAGS = createNameSet("audio embed iframe object video");

/** Matches the URL of an embedded video or audio player. */
export const PLAYER_URL_PATTERN =
  /\/\/(?:[\w-]+\.)*(?:youtube(?:-nocookie)?\.com|youtu\.be|vimeo\.com|dailymotion\.com|twitch\.tv|ted\.com|loom\.com|wistia\.(?:com|net)|streamable\.com|videopress\.com|soundcloud\.com|spotify\.com|v\.qq\.com|archive\.org)\/|\/\/(?:players?|videos?)\.|\/videos?\/embed|\/embed\/videos?\b/i;

/** Player URLs that do not play outside a frame, with the URL of the video's own page. */
const WATCH_URL_REWRITES: [RegExp, string][] = [
  [
    /^https?:\/\/(?:www\.)?youtube(?:-nocookie)?\.com\/(?:embed|v)\/(?!videoseries)([\w-]+).*/,
    "https://www.youtube.com/watch?v=$1",
  ],
  [/^https?:\/\/player\.vimeo\.com\/video\/(\d+)(?!.*[?&]h=).*/, "https://vimeo.com/$1"],
];

export type EmbedLink = { url: string; label: string };

/** Returns the link that stands for a video or audio embed, or null for any other embed. */
export function getEmbedLink(embed: Element, baseUrl: string): EmbedLink | null {
  const tagName = getTagName(embed);
  const isMediaElement = tagName === "video" || tagName === "audio";
  const sourceUrl = [embed, ...embed.querySelectorAll("source, embed")]
    .flatMap((element) => ["src", "data-src", "data"].map((name) => element.getAttribute(name)))
    .map((source) => source && resolveWebUrl(source, baseUrl))
    .find((url) => url && (isMediaElement || PLAYER_URL_PATTERN.test(url)));
  if (!sourceUrl) return null;
  const rewrite = WATCH_URL_REWRITES.find(([pattern]) => pattern.test(sourceUrl));
  const url = rewrite ? sourceUrl.replace(...rewrite) : sourceUrl;
  return { url, label: `Play on ${getDomain(url)}` };
}
