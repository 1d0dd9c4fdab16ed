import type { ImportReport, LinkImportReport, MergeCount, MergeCounts } from "../../types/backup";
import { formatCount } from "../format";

/** Returns the text that users see for `report`. */
export function describeImport(report: ImportReport): { title: string; message: string } {
  const [added, ...skipped] =
    report.source === "links" ? describeLinks(report) : describeMerge(report);
  return {
    title: added ? "Import finished" : "Nothing new to import",
    message: [added, ...skipped].filter(Boolean).join("\n\n") || "This file has no items in it.",
  };
}

function describeLinks({ addedCount, duplicateCount, invalidCount }: LinkImportReport) {
  return [
    addedCount > 0 &&
      `Added ${formatCount(addedCount, "link")}. Pages are saved for offline reading in the background.`,
    duplicateCount > 0 && `Skipped ${formatCount(duplicateCount, "duplicate")}.`,
    invalidCount > 0 && `Skipped ${formatCount(invalidCount, "row")} without a valid web address.`,
  ];
}

function describeMerge(counts: MergeCounts) {
  const added = listCounts(counts, "addedCount");
  const skipped = listCounts(counts, "skippedCount");
  return [added && `Added ${added}.`, skipped && `Skipped ${skipped} already in your library.`];
}

/** Returns "10 items, 2 collections and 1 feed". */
function listCounts(counts: MergeCounts, field: keyof MergeCount): string {
  return (["item", "collection", "feed", "watcher"] as const)
    .filter((noun) => counts[`${noun}s`][field] > 0)
    .map((noun) => formatCount(counts[`${noun}s`][field], noun))
    .join(", ")
    .replace(/, (?!.*, )/, " and ");
}
