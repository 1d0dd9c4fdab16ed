import { getMimeExtension } from "../../services/files/mediaTypes";
import {
  formatBytes,
  formatDay,
  formatDuration,
  formatReadingTime,
  joinDetails,
} from "../../services/format";
import type { ItemSummary, ItemType } from "../../types/items";
import type { IconName } from "../Icon";

export const ITEM_TYPE_DISPLAY: Record<
  ItemType,
  { label: string; plural: string; icon: IconName }
> = {
  link: { label: "Link", plural: "Links", icon: "link-outline" },
  note: { label: "Note", plural: "Notes", icon: "document-text-outline" },
  quote: { label: "Quote", plural: "Quotes", icon: "chatbox-outline" },
  image: { label: "Image", plural: "Images", icon: "image-outline" },
  file: { label: "File", plural: "Files", icon: "attach-outline" },
  audio: { label: "Audio", plural: "Audio", icon: "mic-outline" },
};

/** The domain of a link, or the name of another type. */
export function getSourceLabel({ type, domain }: ItemSummary): string {
  return type === "link" && domain ? domain : ITEM_TYPE_DISPLAY[type].label;
}

export function getFileLabel({
  mimeType,
  sizeBytes,
}: Pick<ItemSummary, "mimeType" | "sizeBytes">): string {
  const format = mimeType && getMimeExtension(mimeType).slice(1).toUpperCase();
  return joinDetails(format, sizeBytes !== null && formatBytes(sizeBytes));
}

/** The line under a title: a link's state or reading time, a file's size, a quote's source. */
export function getStatusLabel(item: ItemSummary, now: number, isOnline: boolean): string {
  const day = formatDay(item.createdAt, now);
  switch (item.type) {
    case "link":
      return getLinkStatusLabel(item, isOnline) || day;
    case "audio":
      return joinDetails(item.durationSec !== null && formatDuration(item.durationSec), day);
    case "file":
      return getFileLabel(item);
    case "quote":
      return item.quoteSource ?? day;
    default:
      return day;
  }
}

export function isPartlyRead({ readAt, readProgress }: ItemSummary): boolean {
  return readAt === null && readProgress > 0;
}

function getLinkStatusLabel(item: ItemSummary, isOnline: boolean): string {
  const { extractStatus, wordCount, readProgress } = item;
  if (extractStatus === "failed") return "Couldn't save the page";
  if (extractStatus === "pending" && wordCount === null) {
    if (!isOnline) return "Pending · offline";
    return item.attemptCount > 0 ? "Pending · will retry" : "Pending";
  }
  if (wordCount !== null && isPartlyRead(item))
    return `${formatReadingTime(wordCount * (1 - readProgress))} left`;
  return joinDetails(
    item.readAt !== null && "Read",
    wordCount === null ? getFileLabel(item) : formatReadingTime(wordCount),
  );
}
