import type { Item } from "../../types/items";
import { addQuotationMarks } from "../format";

/** Returns the text that Share and Copy send, or null for an item that is shared as a file. */
export function getShareText({
  type,
  url,
  title,
  hasCustomTitle,
  body,
  quoteSource,
}: Item): string | null {
  switch (type) {
    case "link":
      return url;
    case "note":
      return [hasCustomTitle && title, body].filter(Boolean).join("\n\n");
    case "quote":
      return [addQuotationMarks(body ?? ""), quoteSource && `— ${quoteSource}`, url]
        .filter(Boolean)
        .join("\n");
    default:
      return null;
  }
}
