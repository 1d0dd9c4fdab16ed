/**
 * Tracks the reading position as an offset into the text, not in pixels, so that it survives a
 * change of font, width or image sizes.
 */
export const POSITION_SCRIPT = `
const CONTAINER_SELECTOR = "ul, ol, dl, table, thead, tbody, blockquote";
const IMAGE_CHARACTER_COUNT = 200;
const END_TOLERANCE = 48;
const TOOLBAR_SCROLL_DISTANCE = 32;
const TOOLBAR_PINNED_HEIGHT = 64;
const REPORT_INTERVAL_MS = 100;

// Each block starts at blockOffsets[index] characters and blockTops[index] pixels.
// Both arrays have one more entry, for the end of the article.
let blocks = [];
let blockOffsets = [0];
let blockTops = [0];
let textOffset = 0;
let lastScrollY = 0;
let scrollDistance = 0;
let isToolbarHidden = false;
let reportTimer = null;

function listBlocks(parent) {
  return [...parent.children].flatMap((child) =>
    child.matches(CONTAINER_SELECTOR) && child.childElementCount === child.childNodes.length
      ? listBlocks(child)
      : child,
  );
}

/** Without a position, the offset into the text stays as it is. */
function indexBlocks(position) {
  blocks = [header, ...listBlocks(content)];
  blockOffsets = [0];
  for (const block of blocks) {
    const imageCount = block.getElementsByTagName("img").length;
    const characterCount = block.textContent.length + imageCount * IMAGE_CHARACTER_COUNT;
    blockOffsets.push(blockOffsets.at(-1) + Math.max(1, characterCount));
  }
  if (position !== null) textOffset = position * blockOffsets.at(-1);
  measureBlocks();
  scrollToTextOffset();
}

function measureBlocks() {
  const origin = header.getBoundingClientRect().top;
  // A block without a box reports a top of 0, so it takes the top of the block after it.
  const tops = [content.getBoundingClientRect().bottom];
  for (const block of [...blocks].reverse()) {
    const { top, height } = block.getBoundingClientRect();
    tops.push(Math.min(height > 0 ? top : Infinity, tops.at(-1)));
  }
  blockTops = tops.reverse().map((top) => top - origin);
}

function interpolateValue(value, inputs, outputs) {
  const endIndex = inputs.findIndex((input) => input > value);
  if (endIndex <= 0) return outputs.at(endIndex);
  const fraction = (value - inputs[endIndex - 1]) / (inputs[endIndex] - inputs[endIndex - 1]);
  return outputs[endIndex - 1] + fraction * (outputs[endIndex] - outputs[endIndex - 1]);
}

function getTextOffsetTop() {
  return interpolateValue(textOffset, blockOffsets, blockTops);
}

function scrollToTextOffset() {
  scrollTo(0, getTextOffsetTop());
  lastScrollY = scrollY;
}

function reportScroll() {
  reportTimer = null;
  if (!document.body.classList.contains("ready") || innerHeight === 0) return;
  const maxScrollY = document.documentElement.scrollHeight - innerHeight;
  // A short article may still grow by the images that are loading.
  const isAtEnd =
    scrollY >= maxScrollY - END_TOLERANCE && [...document.images].every((image) => image.complete);
  sendMessage({
    type: "scroll",
    position: isAtEnd ? 1 : Math.min(0.999, textOffset / blockOffsets.at(-1)),
    progress: isAtEnd ? 1 : Math.min(1, Math.max(0, scrollY / Math.max(1, maxScrollY))),
    isToolbarHidden: isToolbarHidden && !isAtEnd && scrollY > TOOLBAR_PINNED_HEIGHT,
  });
}

function scheduleReport() {
  reportTimer ??= setTimeout(reportScroll, REPORT_INTERVAL_MS);
}

addEventListener("scroll", () => {
  const distance = scrollY - lastScrollY;
  // The event of scrollToTextOffset would round the offset, or clamp it in a shorter layout.
  if (distance === 0) return;
  lastScrollY = scrollY;
  textOffset = interpolateValue(scrollY, blockTops, blockOffsets);
  scrollDistance = distance * scrollDistance > 0 ? scrollDistance + distance : distance;
  if (Math.abs(scrollDistance) > TOOLBAR_SCROLL_DISTANCE) isToolbarHidden = distance > 0;
  scheduleReport();
});

/** Scrolls only if the text moved, because scrolling interrupts momentum on iOS. */
function restorePosition() {
  const previousTop = getTextOffsetTop();
  measureBlocks();
  if (Math.abs(getTextOffsetTop() - previousTop) >= 1) scrollToTextOffset();
  scheduleReport();
}

new ResizeObserver(restorePosition).observe(document.body);
addEventListener("resize", restorePosition);
`;
