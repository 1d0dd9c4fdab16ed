import {
  createElement,
  getPlainText,
  hasContent,
  type HastElement,
  listElements,
} from "../content/nodes";

const CREDIT_PATTERN =
  /^[([]?(?:(?:photos?|photograph|images?|picture|illustration|foto|bild)(?: credits?| source)?(?: ?:| by | courtesy | copyright )|credits?:|©)/i;
const MAX_IMPLICIT_CAPTION_LENGTH = 150;

/** Turns a caption, a credit or a short italic line that follows an image into its `figcaption`. */
export function attachCaptions(blocks: HastElement[]): HastElement[] {
  const result: HastElement[] = [];
  for (const block of blocks) {
    const previous = result.at(-1);
    if (previous && isImageFigure(previous) && isCaptionOf(previous, block)) {
      previous.children.push(createElement("figcaption", block.children, block.properties));
    } else {
      result.push(block);
    }
  }
  return result;
}

function isImageFigure(block: HastElement): boolean {
  return (
    block.tagName === "figure" && listElements([block]).some(({ tagName }) => tagName === "img")
  );
}

function isCaptionOf(figure: HastElement, block: HastElement): boolean {
  if (block.tagName !== "p") return block.tagName === "figcaption";
  const text = getPlainText([block]);
  if (text === "" || text.length > MAX_IMPLICIT_CAPTION_LENGTH) return false;
  const isSetApart = block.children
    .filter(hasContent)
    .every((node) => node.type === "element" && /^(?:em|i|small)$/.test(node.tagName));
  return CREDIT_PATTERN.test(text) || (isSetApart && getPlainText([figure]) === "");
}
