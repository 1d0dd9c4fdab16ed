import { getDomain } from "../../links/webUrls";

type TitleContext = { url: string; heading: string | null; names: (string | null)[] };

/**
 * Removes the ending from "Night trains | Example" if it is one of `names` or the domain, or if the
 * page's `heading` is the title without it.
 */
export function shortenTitle(title: string, { url, heading, names }: TitleContext): string {
  // A short heading at the start of a title is more often the site's name.
  if (heading && heading.length > title.length / 2 && title.startsWith(heading)) {
    if (/^(?: [–—·•»-] | ?[|｜_])/.test(title.slice(heading.length))) return heading;
  }
  const [, start, ending] = /^(.+) [|–—·•»-] (.+)$/.exec(title) ?? [];
  if (!start || !ending) return title;
  const domain = getDomain(url);
  const isName = [...names, domain, ...domain.split(".").slice(0, -1)].some(
    (name) => name && normalizeName(name) === normalizeName(ending),
  );
  return isName ? start : title;
}

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/^the|[\s-]/g, "");
}
