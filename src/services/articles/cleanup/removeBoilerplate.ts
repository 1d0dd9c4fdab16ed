import { getDomain, resolveWebUrl } from "../../links/webUrls";
import { getInternalFragment } from "../content/links";
import { getPlainText, type HastElement, listElements } from "../content/nodes";
import { createNameSet, HEADING_TAGS } from "../elements";

const TEXT_BLOCK_TAGS = new Set([...createNameSet("p ul ol"), ...HEADING_TAGS]);

const CONTROL_LABEL_PATTERN =
  /^\W*(?:ad|advert|advertisement|sponsored|anzeige|publicidade?|publicité|(?:article|story) continues (?:below|after).{0,30}|continue reading.{0,20}|loading|close|caption|(?:\d+ )?(?:comments?|shares?)|(?:share|like) this.{0,12}|tweet|print)\W*$/i;
const CROSS_REFERENCE_PATTERN =
  /^\W*(?:related|read (?:more|also|next)|also (?:read|see)|see (?:more|also)|more(?=:| (?:on|from|stories))|don.t miss|recommended|you (?:may|might) also|(?:read|watch|next|previous|tags?|filed under)(?=:)|lire aussi|à lire|leia (?:também|mais)|lee también|lesen sie auch|mehr zum thema)/i;
const PROMOTION_PATTERN =
  /\b(?:sign(?:ing)? up|subscribe|join|get)\b.{0,80}\b(?:newsletters?|inbox|mailing list)\b|(?:^|[.!?] )\W*(?:(?:follow|like) .{0,40}\b(?:on|at) (?:twitter|facebook|instagram|@)|subscribe (?:to|now|here|today)\b|click here to (?:get|subscribe|sign|follow))/i;
const BYLINE_PATTERN = /^(?:[Bb]y|BY|Written by|Posted by|Von|Par|Por) [A-ZÀ-Þ]/;
const TIMESTAMP_PATTERN =
  /^\W*(?:last |first )?(?:published|updated|posted|modified)\b.*\d|\b\d+ min(?:ute)?s? read\b/i;
const DATE_PATTERN = /\b(?:19|20)\d\d\b|\b\d{1,2}:\d\d\b/;
const SENTENCE_END_PATTERN = /[.!?。！？؟]["'”’)」]?$/;

const MAX_ICON_WIDTH = 50;
const MAX_LABEL_LENGTH = 60;
const MAX_BYLINE_LENGTH = 100;
const MAX_PROMOTION_LENGTH = 300;
const MIN_LINK_BLOCK_SHARE = 0.8;
/** When link-only blocks are this much of the text, they are the article. */
const MIN_LINK_LIST_SHARE = 0.35;

type Block = {
  node: HastElement;
  text: string;
  /** False for figures, tables, code and quotations, which are always kept. */
  isRemovable: boolean;
  isHeading: boolean;
  /** Links to other pages. */
  links: HastElement[];
};

export type ArticleFacts = { pageUrl: string; title: string; author: string | null };

/** Removes cross-promotion, control labels, and lines that repeat the reader's header. */
export function removeBoilerplate(nodes: HastElement[], facts: ArticleFacts): HastElement[] {
  const blocks = nodes
    .filter((node) => !isIcon(node))
    .map((node) => describeBlock(node, facts.pageUrl));
  const bodyIndex = blocks.findIndex(
    (block) => block.isRemovable && !block.isHeading && block.text.length > MAX_BYLINE_LENGTH,
  );
  const removedBlocks = new Set([
    ...blocks.slice(0, Math.max(bodyIndex, 1)).filter((block) => isHeaderLine(block, facts)),
    ...blocks.filter(isPromotion),
    ...findNavigation(blocks, facts.pageUrl),
  ]);
  const keptBlocks = blocks.filter((block) => !block.isRemovable || !removedBlocks.has(block));
  const lastIndex = keptBlocks.findLastIndex((block) => !block.isHeading);
  return keptBlocks.slice(0, lastIndex + 1).map((block) => block.node);
}

function isIcon({ tagName, children: [image, caption] }: HastElement): boolean {
  if (tagName !== "figure" || image?.type !== "element" || caption) return false;
  return Number(image.properties.width) <= MAX_ICON_WIDTH;
}

function describeBlock(node: HastElement, pageUrl: string): Block {
  return {
    node,
    text: getPlainText([node]),
    isRemovable: TEXT_BLOCK_TAGS.has(node.tagName),
    isHeading: HEADING_TAGS.has(node.tagName),
    links: listElements([node]).filter(
      ({ tagName, properties }) =>
        tagName === "a" && !getInternalFragment(String(properties.href), pageUrl),
    ),
  };
}

function isHeaderLine(
  { text, isHeading }: Block,
  { title, author, pageUrl }: ArticleFacts,
): boolean {
  if (text === "") return false;
  if (
    text === pageUrl ||
    text === title ||
    (isHeading && title.startsWith(text) && text.length > title.length / 2)
  )
    return true;
  if (text.length > MAX_BYLINE_LENGTH) return false;
  if (TIMESTAMP_PATTERN.test(text)) return true;
  if (SENTENCE_END_PATTERN.test(text)) return false;
  return (
    text === author ||
    (BYLINE_PATTERN.test(text) && (!author || text.includes(author) || DATE_PATTERN.test(text)))
  );
}

function isPromotion({ text, links }: Block): boolean {
  if (text.length > MAX_PROMOTION_LENGTH) return false;
  return CONTROL_LABEL_PATTERN.test(text) || (links.length > 0 && PROMOTION_PATTERN.test(text));
}

/** Returns the blocks that only link to other stories, with the labels that introduce them. */
function findNavigation(blocks: Block[], pageUrl: string): Block[] {
  if (sumLengths(blocks.filter(isLinkOnly)) >= sumLengths(blocks) * MIN_LINK_LIST_SHARE) return [];
  return blocks.flatMap((block, index) => {
    if (!block.isRemovable || block.links.length === 0) return [];
    if (CROSS_REFERENCE_PATTERN.test(block.text) && getLinkShare(block) > 0.5) return [block];
    if (!isLinkOnly(block)) return [];
    const previous = blocks[index - 1];
    const hasLabel = previous && previous.text.length <= MAX_LABEL_LENGTH;
    if (hasLabel && CROSS_REFERENCE_PATTERN.test(previous.text)) return [previous, block];
    // The author's own references are introduced, spelled out, or lead to another site.
    const isReference =
      block.isHeading ||
      previous?.text.endsWith(":") ||
      /^(?:https?:|www\.)/.test(block.text) ||
      block.links.some((link) => isExternalLink(link, pageUrl));
    if (isReference) return [];
    const isLastInSection = blocks[index + 1]?.isHeading ?? true;
    return previous?.isHeading && isLastInSection ? [previous, block] : [block];
  });
}

function isLinkOnly(block: Block): boolean {
  return getLinkShare(block) >= MIN_LINK_BLOCK_SHARE;
}

function getLinkShare({ text, links }: Block): number {
  return getPlainText(links).length / Math.max(text.length, 1);
}

function sumLengths(blocks: Block[]): number {
  return blocks.reduce((sum, block) => sum + block.text.length, 0);
}

function isExternalLink(link: HastElement, pageUrl: string): boolean {
  const url = resolveWebUrl(String(link.properties.href), pageUrl);
  return url !== null && !`.${getDomain(url)}`.endsWith(`.${getDomain(pageUrl)}`);
}
