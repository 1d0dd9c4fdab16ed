import type { FeedArticleSummary } from "../../types/feeds";
import { truncateText } from "../text";

const MAX_DERIVED_TITLE_LENGTH = 100;

/** An untitled entry, as in a microblog, is named by the start of its text. */
export function getArticleTitle({ title, summary }: Pick<FeedArticleSummary, "title" | "summary">) {
  return title || truncateText(summary ?? "Untitled", MAX_DERIVED_TITLE_LENGTH);
}

export function getMediaKind(enclosureType: string | null): "audio" | "video" | null {
  if (enclosureType?.startsWith("audio")) return "audio";
  // YouTube still declares its videos as Flash.
  return /^video|shockwave-flash/.test(enclosureType ?? "") ? "video" : null;
}
