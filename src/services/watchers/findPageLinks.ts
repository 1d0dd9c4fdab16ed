import { AppError } from "../../types/errors";
import { normalizeUrl } from "../links/normalizeUrl";
import { decodeUrlText, resolveWebUrl } from "../links/webUrls";
import { scanHtmlTags } from "../scanHtmlTags";

export const MAX_KNOWN_LINKS = 2000;

/** Maps the normalized to the absolute URL of the first MAX_KNOWN_LINKS links that match `filter`. */
export async function findPageLinks(
  html: string,
  pageUrl: string,
  filter: string | null,
): Promise<Map<string, string>> {
  const links = new Map<string, string>();
  const normalizedPageUrl = normalizeUrl(pageUrl);
  const filterText = decodeUrlText(filter ?? "").toLowerCase();
  const tagNames = new Set<string>();
  let baseUrl: string | null = null;

  await scanHtmlTags(html, (name, { href }) => {
    tagNames.add(name);
    if (!href || links.size === MAX_KNOWN_LINKS) return;
    if (name === "base") baseUrl ??= resolveWebUrl(href, pageUrl);
    if (name !== "a" || /^#(?![/!])/.test(href)) return;
    const url = resolveWebUrl(href, baseUrl ?? pageUrl);
    if (!url || !decodeUrlText(url).toLowerCase().includes(filterText)) return;
    const normalizedUrl = normalizeUrl(url);
    if (normalizedUrl !== normalizedPageUrl && !links.has(normalizedUrl))
      links.set(normalizedUrl, url);
  });
  // As a baseline, such a page (often a bot check) would make every real link look new.
  if (tagNames.has("script") && !tagNames.has("a")) {
    throw new AppError("page_needs_script", `pageUrl ${pageUrl} has a script and no anchor`);
  }
  return links;
}
