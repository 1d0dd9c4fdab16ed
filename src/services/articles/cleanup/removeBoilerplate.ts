import { getDomain, resolveWebUrl } from "../../links/webUrls";
import { parseDate } from "../../parseDate";
import { getInternalFragment } from "../content/links";
import { getPlainText, type HastElement, listElements } from "../content/nodes";
import { createNameSet, HEADING_TAGS } from "../elements";
import {
  AD_LABEL_PATTERN,
  BYLINE_PATTERN,
  CONTROL_LABEL_PATTERN,
  CROSS_REFERENCE_PATTERN,
  PROMOTION_PATTERN,
  SENTENCE_END_PATTERN,
  TIMESTAMP_PATTERN,
} from "./boilerplatePatterns";

const TEXT_BLOCK_TAGS = new Set([...createNameSet("p ul ol"), ...HEADING_TAGS]);

/** A byline and a date often follow a summary and a lead image. */
const MIN_HEADER_BLOCK_COUNT = 4;
const MAX_ICON_WIDTH = 50;
const MAX_LABEL_LENGTH = 60;
const MAX_BYLINE_LENGTH = 100;
const MAX_PROMOTION_LENGTH = 300;
const MIN_CROSS_REFERENCE_LINK_SHARE = 0.5;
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

export type ArticleFacts = {
  pageUrl: string;
  title: string;
  author: string | null;
  hasDate: boolean;
};

/** Removes cross-promotion, control labels, and lines that repeat the reader's header. */
export function removeBoilerplate(nodes: HastElement[], facts: ArticleFacts): HastElement[] {
  const blocks = nodes
    .filter((node) => !isIcon(node))
    .map((node) => describeBlock(node, facts.pageUrl));
  const bodyIndex = blocks.findIndex(
    (block) => block.isRemovable && !block.isHeading && block.text.length > MAX_BYLINE_LENGTH,
  );
  const removedBlocks = new Set([
    ...blocks
      .slice(0, Math.max(bodyIndex, MIN_HEADER_BLOCK_COUNT))
      .filter((block) => isHeaderLine(block, facts)),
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
  { title, author, pageUrl, hasDate }: ArticleFacts,
): boolean {
  const isMostOfTitle = isHeading && title.startsWith(text) && text.length > title.length / 2;
  if (isMostOfTitle || (text !== "" && [title, author, pageUrl].includes(text))) return true;
  if (text.length > MAX_BYLINE_LENGTH || SENTENCE_END_PATTERN.test(text)) return false;
  if (hasDate && !isHeading && parseDate(text) !== null) return true;
  const namesAuthor = author === null || text.includes(author) || /\d/.test(text);
  return TIMESTAMP_PATTERN.test(text) || (BYLINE_PATTERN.test(text) && namesAuthor);
}

function isPromotion({ text, links, isHeading }: Block): boolean {
  if (text.length > MAX_PROMOTION_LENGTH) return false;
  return (
    AD_LABEL_PATTERN.test(text) ||
    (!isHeading && CONTROL_LABEL_PATTERN.test(text)) ||
    (links.length > 0 && PROMOTION_PATTERN.test(text))
  );
}

/** Returns the blocks that only link to other stories, with the labels that introduce them. */
function findNavigation(blocks: Block[], pageUrl: string): Block[] {
  if (sumLengths(blocks.filter(isLinkOnly)) >= sumLengths(blocks) * MIN_LINK_LIST_SHARE) return [];
  return blocks.flatMap((block, index) => {
    if (!block.isRemovable || block.links.length === 0) return [];
    const isMostlyLink = getLinkShare(block) > MIN_CROSS_REFERENCE_LINK_SHARE;
    if (isMostlyLink && CROSS_REFERENCE_PATTERN.test(block.text)) return [block];
    if (!isLinkOnly(block)) return [];
    const previous = blocks[index - 1];
    const hasLabel = previous && previous.text.length <= MAX_LABEL_LENGTH;
    if (hasLabel && CROSS_REFERENCE_PATTERN.test(previous.text)) return [previous, block];
    // The author's own references are introduced, spelled out, or lead to another site.
    const isReference =
      block.isHeading ||
      /[:：]$/.test(previous?.text ?? "") ||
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
