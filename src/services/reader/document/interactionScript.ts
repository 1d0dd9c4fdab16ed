/** Reports taps and selections. No link is followed, since Android would not always ask the app. */
export const INTERACTION_SCRIPT = String.raw`
const FOOTNOTE_MARKER_PATTERN = /^[[(]?(?:(?:note )?\d{1,3}|[a-z*†‡§])[\])]?$/i;
const MAX_FOOTNOTE_LENGTH = 3000;
const MIN_VIEWABLE_IMAGE_WIDTH = 64;
const SELECTION_DELAY_MS = 120;

let selectedText = "";
let selectionTimer = null;

function describeLink(link) {
  return { url: link.getAttribute("href"), label: link.textContent.trim() };
}

function followInternalLink(link) {
  const target = document.getElementById(link.getAttribute("href").slice(1));
  if (!target) return;
  const note = target.closest("li") ?? target.closest("p, dd") ?? target;
  const marker = link.textContent.trim();
  // A note follows its marker. The note's own link back to the text looks the same otherwise.
  const isFootnote =
    FOOTNOTE_MARKER_PATTERN.test(marker) &&
    link.compareDocumentPosition(note) === Node.DOCUMENT_POSITION_FOLLOWING &&
    note.matches("li, p, dd") &&
    note.textContent.length <= MAX_FOOTNOTE_LENGTH;
  if (isFootnote) sendFootnote(marker, note.cloneNode(true));
  else scrollTo(0, target.getBoundingClientRect().top - header.getBoundingClientRect().top);
}

function sendFootnote(marker, note) {
  for (const link of note.querySelectorAll('a[href^="#"]')) {
    if (!/\p{L}{2}/u.test(link.textContent)) link.remove();
  }
  for (const block of note.querySelectorAll("p, br")) block.after("\n");
  sendMessage({
    type: "footnote",
    marker: marker.replace(/[[\]()]|note /gi, ""),
    text: note.textContent.replace(/^[\s^↑.]+/, "").trim(),
    links: [...note.querySelectorAll('a[href^="http"]')].map(describeLink),
  });
}

// iOS sends no click to a listener on the document for a tap on plain text.
document.querySelector("article").addEventListener("click", (event) => {
  event.preventDefault();
  const link = event.target.closest("a[href]");
  const image = event.target.closest("img.loaded");
  if (image && image.width >= MIN_VIEWABLE_IMAGE_WIDTH) {
    const caption = image.closest("figure")?.querySelector("figcaption")?.textContent;
    sendMessage({ type: "image", source: image.dataset.source, label: caption || image.alt });
  } else if (link?.getAttribute("href").startsWith("#")) {
    followInternalLink(link);
  } else if (link) {
    sendMessage({ type: "link", ...describeLink(link) });
  } else if (selectedText === "" && getSelection().isCollapsed) {
    isToolbarHidden = !isToolbarHidden;
    reportScroll();
  }
});

document.addEventListener("selectionchange", () => {
  clearTimeout(selectionTimer);
  selectionTimer = setTimeout(() => {
    const text = getSelection().toString().trim();
    if (text !== selectedText) sendMessage({ type: "selection", text });
    selectedText = text;
  }, SELECTION_DELAY_MS);
});
`;
