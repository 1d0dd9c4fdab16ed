export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

/** Counts Unicode code points, as SQLite's `length` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns at most `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function takePrefix(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, "");
}

export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : `${takePrefix(text, maxLength - 1).trimEnd()}…`;
}
