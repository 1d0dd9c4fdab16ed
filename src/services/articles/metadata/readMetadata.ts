import { decodeHTML } from "entities";

import type { ExtractedPage } from "../../../types/articles";
import { resolveWebUrl } from "../../links/webUrls";
import { parseDate } from "../../parseDate";
import { collapseWhitespace } from "../../text";
import { EMBED_TAGS, getEmbedLink } from "../content/embeds";
import { findByTagNames } from "../elements";
import { findByline, parseAuthorName } from "./findByline";
import { listJsonLdImages } from "./readJsonLd";

const THUMBNAIL_KEYS = [
  "og:image",
  "og:image:secure_url",
  "og:image:url",
  "twitter:image",
  "twitter:image:src",
  "image_src",
  "thumbnailurl",
  "thumbnail",
  "image",
];
const DATE_KEYS = [
  "article:published_time",
  "datepublished",
  "uploaddate",
  "dc.date",
  "dcterms.created",
  "citation_publication_date",
  "pubdate",
  "date",
];

export type PageMetadata = Omit<ExtractedPage, "article" | "direction" | "title"> & {
  /** `og:title` or an equivalent. */
  sharingTitle: string | null;
  documentTitle: string | null;
  heading: string | null;
  declaredDirection: string | null;
  hasPlayer: boolean;
};

/** Reads what `document` declares about itself. */
export function readMetadata(document: Document, baseUrl: string): PageMetadata {
  const declarations = readDeclarations(document);
  const listValues = (keys: string[]) => keys.flatMap((key) => declarations.get(key) ?? []);
  const findText = (...keys: string[]) => cleanText(listValues(keys)[0]);
  const { documentElement, body } = document;
  const heading = cleanText(body.getElementsByTagName("h1")[0]?.textContent);

  const thumbnailUrl = [...listValues(THUMBNAIL_KEYS), ...listJsonLdImages(document)]
    .map((source) => resolveWebUrl(source, baseUrl))
    .find(Boolean);
  const dateTexts = [...listValues(DATE_KEYS), findPublicationTime(body)];
  const language =
    documentElement.getAttribute("lang") ||
    documentElement.getAttribute("xml:lang") ||
    findText("content-language", "og:locale");
  const pageType = findText("og:type") ?? "";
  const playerUrl = findText("og:video", "og:video:url", "og:video:secure_url", "twitter:player");
  return {
    sharingTitle: findText("og:title", "twitter:title"),
    documentTitle: cleanText(document.title) ?? heading,
    heading,
    excerpt: findText("og:description", "description", "twitter:description"),
    author: parseAuthorName(findText("author", "citation_author")) ?? findByline(body),
    siteName: findText("og:site_name", "application-name"),
    publishedAt: dateTexts.map((text) => parseDate(text ?? "")).find(Boolean) ?? null,
    language:
      language?.replaceAll("_", "-").match(/^[a-z]{2,3}\b(?:-[a-z\d]{2,8}){0,3}/i)?.[0] ?? null,
    thumbnailUrl: thumbnailUrl ?? null,
    isVideo: /^video/i.test(pageType) || (playerUrl !== null && !/^article/i.test(pageType)),
    hasPlayer: findByTagNames(body, EMBED_TAGS).some((embed) => getEmbedLink(embed, baseUrl)),
    declaredDirection: documentElement.getAttribute("dir"),
  };
}

/** Decodes entities, which publishers often escape twice. Returns null for blank `text`. */
export function cleanText(text: string | null | undefined): string | null {
  const decodedText = (text ?? "").replace(/&#?\w+;/g, (entity) => decodeHTML(entity));
  return collapseWhitespace(decodedText) || null;
}

/** Returns the first value of each `meta` and `link`, keyed by its lowercase name. */
function readDeclarations(document: Document): Map<string, string> {
  const declarations = new Map<string, string>();
  for (const element of document.head.querySelectorAll(
    "meta, link[rel=image_src], link[itemprop]",
  )) {
    const value = (element.getAttribute("content") ?? element.getAttribute("href"))?.trim();
    for (const attributeName of ["property", "name", "itemprop", "http-equiv", "rel"]) {
      const key = element.getAttribute(attributeName)?.trim().toLowerCase();
      if (key && value && !declarations.has(key)) declarations.set(key, value);
    }
  }
  return declarations;
}

function findPublicationTime(body: Element): string | null | undefined {
  return [...body.getElementsByTagName("time")]
    .find((time) => time.matches("[itemprop~=datePublished], [pubdate], article time"))
    ?.getAttribute("datetime");
}
