/** Applies each ReaderCommand. */
export const COMMAND_SCRIPT = `
const REVEAL_TIMEOUT_MS = 300;
const MIN_PROSE_CELL_LENGTH = 40;

let shownArticleId = null;
let imageUris = new Map();

function applyImageUris() {
  for (const image of content.querySelectorAll("img")) {
    const uri = imageUris.get(image.dataset.source);
    if (uri === undefined || (uri && uri === image.getAttribute("src"))) continue;
    image.className = uri === null ? "missing" : "";
    if (uri) image.src = uri;
  }
}

/** A template loads no image and runs no script. */
function parseContent(html) {
  const template = document.createElement("template");
  template.innerHTML = html;
  for (const image of template.content.querySelectorAll("img")) {
    image.dataset.source = image.getAttribute("src");
    image.removeAttribute("src");
    image.decoding = "async";
  }
  for (const cell of template.content.querySelectorAll("td")) {
    cell.classList.toggle("prose", cell.textContent.length >= MIN_PROSE_CELL_LENGTH);
  }
  for (const list of template.content.querySelectorAll("ol")) {
    const lastNumber = list.lastElementChild?.value || list.start + list.childElementCount - 1;
    list.style.setProperty("--digitCount", String(lastNumber).length);
  }
  return template.content;
}

/** Waits briefly for fonts and stored images, so that the text does not move after it appears. */
async function revealContent() {
  const images = [...content.querySelectorAll("img[src]")].filter((image) => !image.complete);
  const imageLoads = images.map(
    (image) => new Promise((resolve) => (image.onload = image.onerror = resolve)),
  );
  const timeout = new Promise((resolve) => setTimeout(resolve, REVEAL_TIMEOUT_MS));
  await Promise.race([Promise.all([document.fonts.ready, ...imageLoads]), timeout]);
  document.body.classList.add("ready");
  restorePosition();
}

const COMMANDS = {
  setAppearance({ properties }) {
    for (const [name, value] of Object.entries(properties)) {
      document.documentElement.style.setProperty("--" + name, value);
    }
    restorePosition();
  },
  setHeader(command) {
    for (const id of ["overline", "title", "byline"]) {
      document.querySelector("#" + id + " > bdi").textContent = command.header[id];
    }
    document.documentElement.lang = command.header.language;
    document.documentElement.dir = command.header.direction;
  },
  setImages(command) {
    imageUris = new Map(Object.entries(command.imageUris));
    applyImageUris();
  },
  setContent({ articleId, html, position }) {
    const isNewArticle = articleId !== shownArticleId;
    shownArticleId = articleId;
    if (isNewArticle) {
      document.body.classList.remove("ready");
      isToolbarHidden = false;
    }
    COMMANDS.clearSelection();
    content.replaceChildren(parseContent(html));
    applyImageUris();
    indexBlocks(isNewArticle ? position : null);
    revealContent();
  },
  clearSelection: () => getSelection().removeAllRanges(),
};

for (const [type, className] of [["load", "loaded"], ["error", "missing"]]) {
  const markImage = ({ target }) => {
    target.className = className;
    scheduleReport();
  };
  content.addEventListener(type, markImage, { capture: true });
}

function runCommand({ data }) {
  const command = JSON.parse(data);
  COMMANDS[command.type](command);
}

// iOS dispatches the event on the window, and Android on the document.
addEventListener("message", runCommand, { capture: true });
`;
