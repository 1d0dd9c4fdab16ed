import { EMBED_TAGS } from "../content/embeds";
import {
  createNameSet,
  findByTagNames,
  getNameWords,
  isText,
  replaceTag,
  visitElements,
} from "../elements";
import { type GetTextSize, measureText } from "../measureText";

const BLOCK_WRAPPER_TAGS = createNameSet("center div dl figure p section");
const WRAPPER_TAGS = new Set([...BLOCK_WRAPPER_TAGS, ...createNameSet("a b dt em i span strong")]);
const MEDIA_TAGS = new Set(["img", ...EMBED_TAGS]);
const STRAY_CAPTION_NAME_PATTERN = /\bcaption\b|\b(?:image|photo) (?:\w+ )?credit\b/;
const LABEL_PATTERN = /^(?:image|photo|(?:image )?(?:caption|credit|source),?|enlarge)$/i;
const CAPTION_NAME_PATTERN = /caption|credit|\b(?:cutline|copyright|legend[ae]?|attribution)\b/;
const IMAGE_URL_PATTERN = /\.(?:jpe?g|png|gif|webp)\b/i;
const MAX_CAPTION_LENGTH = 700;

type Figure = { wrapper: Element; captions: Element[] };

/**
 * Replaces the wrappers of each image that stands alone with one `figure`, in which captions and
 * credits are `figcaption`. Readability drops many of those wrappers for their class names.
 */
export function createFigures(root: Element): void {
  for (const figure of root.getElementsByTagName("figure")) removeLabels(figure);
  const getSize = measureText(root);
  const sharedWrappers = findSharedWrappers(root);

  function findFigure(image: Element): Figure | null {
    let figure = null;
    let wrapper = image.parentElement;
    while (wrapper && WRAPPER_TAGS.has(wrapper.localName) && !sharedWrappers.has(wrapper)) {
      const captions = findCaptions(wrapper, image, getSize);
      if (!captions) break;
      if (captions.length > 0 || BLOCK_WRAPPER_TAGS.has(wrapper.localName)) {
        figure = { wrapper, captions };
      }
      wrapper = wrapper.parentElement;
    }
    return figure;
  }

  for (const image of root.getElementsByTagName("img")) {
    const figure = findFigure(image);
    if (figure) replaceWithFigure(image, figure);
  }
  // A gallery keeps its captions apart from its images.
  visitElements(root, (element) => {
    const isStrayCaption =
      (element.localName === "div" || element.localName === "p") &&
      getSize(element).textLength <= MAX_CAPTION_LENGTH &&
      STRAY_CAPTION_NAME_PATTERN.test(getNameWords(element)) &&
      findByTagNames(element, MEDIA_TAGS).length === 0;
    if (isStrayCaption) replaceTag(element, "figcaption");
  });
}

/** Removes words such as "Image" and "Credit", which the page's style sheet hides. */
function removeLabels(figure: Element): void {
  for (const span of figure.getElementsByTagName("span")) {
    if (!span.firstElementChild && LABEL_PATTERN.test(span.textContent.trim()))
      span.replaceWith(" ");
  }
}

function replaceWithFigure(image: Element, { wrapper, captions }: Figure): void {
  const figure = image.ownerDocument.createElement("figure");
  const linkUrl = image.closest("a")?.getAttribute("href");
  const isTeaser = linkUrl && !IMAGE_URL_PATTERN.test(linkUrl) && captions.length === 0;
  wrapper.replaceWith(figure);
  // Readability drops a block with far more images than paragraphs, which is right only for teasers.
  const imageParent = isTeaser
    ? figure
    : figure.appendChild(image.ownerDocument.createElement("p"));
  imageParent.append(image);
  figure.append(...captions.map((caption) => replaceTag(caption, "figcaption")));
}

/** Returns the elements that contain more than one image or player. */
function findSharedWrappers(root: Element): Set<Element> {
  const wrappers = new Set<Element>();
  const sharedWrappers = new Set<Element>();
  for (const media of findByTagNames(root, MEDIA_TAGS)) {
    let wrapper = media.parentElement;
    for (; wrapper && !sharedWrappers.has(wrapper); wrapper = wrapper.parentElement) {
      (wrappers.has(wrapper) ? sharedWrappers : wrappers).add(wrapper);
    }
  }
  return sharedWrappers;
}

/** Returns the captions under `element`, or null if it also has other text. */
function findCaptions(element: Element, image: Element, getSize: GetTextSize): Element[] | null {
  const { textLength } = getSize(element);
  if (textLength === 0) return [];
  if (textLength > MAX_CAPTION_LENGTH) return null;
  if (isCaption(element) && !element.contains(image)) return [element];
  if ([...element.childNodes].some((node) => isText(node) && node.data.trim())) return null;
  const captions: Element[] = [];
  for (const child of element.children) {
    const childCaptions = findCaptions(child, image, getSize);
    if (!childCaptions) return null;
    captions.push(...childCaptions);
  }
  return captions;
}

function isCaption(element: Element): boolean {
  return element.localName === "figcaption" || CAPTION_NAME_PATTERN.test(getNameWords(element));
}
