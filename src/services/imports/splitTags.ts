/** Splits `a|b` (Pocket), `["a","b"]` (Instapaper) or `a, b` (Raindrop and browsers). */
export function splitTags(text: string): string[] {
  if (text === "") return [];
  const tags = parseJsonArray(text) ?? text.split(text.includes("|") ? "|" : /[,;]/);
  return tags.map((tag) => tag.trim()).filter((tag) => tag !== "");
}

function parseJsonArray(text: string): string[] | null {
  if (!text.startsWith("[")) return null;
  try {
    const values: unknown[] = JSON.parse(text);
    return values.filter((value) => typeof value !== "object").map(String);
  } catch {
    return null;
  }
}
