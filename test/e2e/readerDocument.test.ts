import type { Browser } from "playwright-core";
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from "vitest";

import { extractPage } from "../../src/services/articles/extractPage";
import { ARTICLE_URL, createArticlePage, createParagraphs } from "../fixtures/readerFixtures";
import { launchChromium } from "./launchChromium";
import { openReaderDocument, TOP_INSET } from "./readerDocumentPage";
import { startPageServer } from "./startPageServer";

let browser: Browser;
let reader: Awaited<ReturnType<typeof openReaderDocument>>;

beforeAll(async () => void (browser = await launchChromium()));
afterAll(() => browser.close());
beforeEach(async () => void (reader = await openReaderDocument(browser)));
afterEach(() => reader.page.close());

async function showPage(html: string) {
  const { article, title, ...metadata } = extractPage(html, ARTICLE_URL);
  await reader.showArticle({ ...metadata, ...article, title: title ?? "" });
}

/** Returns the number of the first paragraph that is visible under the toolbar. */
function getTopParagraphNumber() {
  return reader.page
    .locator("p")
    .evaluateAll(
      (paragraphs, top) =>
        paragraphs.findIndex((paragraph) => paragraph.getBoundingClientRect().bottom > top) + 1,
      TOP_INSET,
    );
}

async function scrollToParagraph(paragraphNumber: number) {
  const previousMessage = reader.getLastMessage("scroll");
  await reader.page
    .locator("p")
    .nth(paragraphNumber - 1)
    .evaluate((paragraph) => paragraph.scrollIntoView());
  await expect
    .poll(() => reader.getLastMessage("scroll")?.position ?? 0)
    .not.toBe(previousMessage?.position ?? 0);
}

describe("untrusted content", () => {
  it("omits scripts, handlers, frames and tracking pixels, and links to a video", async () => {
    await showPage(
      createArticlePage(
        "Night trains",
        `${createParagraphs(4)}<script>alert(1)</script><img src="/pixel.gif" width="1" height="1" onerror="alert(1)">
        <p>The attendant suggests that you <a href="javascript:alert(1)">book early</a> in summer.</p>
        <iframe src="https://ads.example/"></iframe><iframe src="https://www.youtube.com/embed/abc"></iframe>${createParagraphs(4)}`,
      ),
    );

    expect(await reader.page.locator("main").innerHTML()).not.toMatch(/alert|<img|<iframe|ads\./);
    expect(await reader.page.getByRole("link").allTextContents()).toEqual(["Play on youtube.com"]);
  });

  it("runs no script and makes no request even for HTML that was not sanitized", async () => {
    const { origin, requestedPaths } = await startPageServer({ "/control": "" });

    await reader.showArticle(
      {
        html: `<script>window.hasRun = true</script><script src="${origin}/script"></script>
          <img src="a" onerror="window.hasRun = true"><img src="${origin}/image" srcset="${origin}/srcset">
          <iframe src="${origin}/frame"></iframe><link rel="stylesheet" href="${origin}/style">
          <video src="${origin}/video" autoplay></video><p style="background: url(${origin}/background)">Text</p>
          <a href="javascript:window.hasRun = true">Script link</a> <a href="${origin}/link">Web link</a>`,
      },
      { imageUris: { a: `${origin}/mapped` } },
    );
    await reader.page.getByText("Script link").click();
    await reader.page.getByText("Web link").click();

    expect(await reader.page.evaluate("window.hasRun")).toBeUndefined();
    await reader.page.goto(`${origin}/control`);
    expect(requestedPaths).toEqual(["/control"]);
  });

  it("shows markup in a title as text", async () => {
    const title = "</title><script>alert(1)</script>";

    await reader.showArticle({ title });

    expect(await reader.page.getByRole("heading").innerText()).toBe(title);
  });
});

describe("layout", () => {
  const ARABIC_PARAGRAPH = `<p>${"يعود قطار الليل إلى أوروبا بعد غياب طويل، ويحمل المسافرين بين المدن. ".repeat(6)}</p>`;

  it("lays out an Arabic page right to left", async () => {
    await showPage(
      `<html lang="ar"><title>قطار الليل</title><article>${ARABIC_PARAGRAPH.repeat(3)}</article></html>`,
    );

    expect(await reader.page.locator("p:dir(rtl):lang(ar)").count()).toBe(3);
  });

  it("takes a missing direction from the article, not from its English header", async () => {
    await reader.showArticle({
      title: "רכבת לילה",
      html: "<p>רכבת הלילה חוזרת.</p>",
      direction: null,
    });

    expect(await reader.page.locator(":is(h1, p):dir(rtl)").count()).toBe(2);
  });

  it("scrolls a wide table and code sideways, but not the page", async () => {
    await reader.showArticle({
      html: `<table><tr>${"<td>Departure</td>".repeat(12)}</tr></table><pre>${"x".repeat(200)}</pre><p>${"y".repeat(200)}</p>`,
    });

    const scrolledTags = await reader.page
      .locator("html, article, table, pre")
      .evaluateAll((elements) =>
        elements.flatMap((element) => {
          element.scrollLeft = 100;
          return element.scrollLeft > 0 ? element.localName : [];
        }),
      );

    expect(scrolledTags).toEqual(["table", "pre"]);
  });

  it("loads the bundled font from storage", async () => {
    await reader.showArticle({});

    expect(
      await reader.page.evaluate(
        async () => (await document.fonts.load("1em ReaderSerif"))[0]?.status,
      ),
    ).toBe("loaded");
  });

  it("keeps the caption of a missing image", async () => {
    await reader.showArticle(
      { html: '<figure><img src="a"><figcaption>A cabin</figcaption></figure>' },
      { imageUris: { a: null } },
    );

    expect(await reader.page.locator("img").isVisible()).toBe(false);
    expect(await reader.page.getByText("A cabin").isVisible()).toBe(true);
  });
});

describe("position", () => {
  const html = createParagraphs(60);

  it("stays on the same paragraph when the font changes", async () => {
    await reader.showArticle({ html });
    await scrollToParagraph(30);

    await reader.applySettings({ font: "sans", size: 28, lineHeight: 2, width: "wide" });
    await reader.page.evaluate("document.fonts.ready");

    await expect.poll(getTopParagraphNumber).toBe(30);
  });

  it("is restored under other settings", async () => {
    await reader.showArticle({ html });
    await scrollToParagraph(30);
    const position = reader.getLastMessage("scroll")?.position;
    await reader.page.reload();

    await reader.applySettings({ size: 14 });
    await reader.showArticle({ html }, { position });

    expect(await getTopParagraphNumber()).toBe(30);
  });

  it("stays on the same paragraph when an image arrives above it", async () => {
    await reader.showArticle({ html: `<figure><img src="a"></figure>${html}` });
    await scrollToParagraph(30);

    await reader.sendCommand({
      type: "setImages",
      imageUris: { a: await reader.storeImage(300, 2000) },
    });

    await reader.page.locator("img.loaded").waitFor();
    await expect.poll(getTopParagraphNumber).toBe(30);
  });

  it("stays on the same paragraph when the full text replaces a summary", async () => {
    await reader.showArticle({ id: "entry", html: createParagraphs(12) });
    await scrollToParagraph(4);

    await reader.showArticle({ id: "entry", html });

    expect(await getTopParagraphNumber()).toBe(4);
  });

  it("is 1 at the end, where the toolbar returns", async () => {
    await reader.showArticle({ html });

    await scrollToParagraph(60);

    expect(reader.getLastMessage("scroll")).toMatchObject({ position: 1, isToolbarHidden: false });
  });

  it("is 1 at once for an article that fits the screen", async () => {
    await reader.showArticle({ html: createParagraphs(1) });

    await expect.poll(() => reader.getLastMessage("scroll")?.position).toBe(1);
  });

  it("hides the toolbar on scrolling down, and shows it on scrolling up", async () => {
    await reader.showArticle({ html });

    await scrollToParagraph(30);
    expect(reader.getLastMessage("scroll")?.isToolbarHidden).toBe(true);
    await scrollToParagraph(29);

    expect(reader.getLastMessage("scroll")?.isToolbarHidden).toBe(false);
  });
});

describe("interaction", () => {
  it("reports a tapped link", async () => {
    await reader.showArticle({
      html: '<p><a href="https://example.com/ferries"><em>Ferries</em></a></p>',
    });

    await reader.page.getByText("Ferries").click();

    await expect
      .poll(() => reader.getLastMessage("link"))
      .toMatchObject({ url: "https://example.com/ferries", label: "Ferries" });
  });

  it("reports a tapped image with its caption", async () => {
    await reader.showArticle(
      { html: '<figure><img src="media/1/a.svg"><figcaption>A cabin</figcaption></figure>' },
      { imageUris: { "media/1/a.svg": await reader.storeImage(300, 200) } },
    );

    await reader.page.locator("img.loaded").click();

    await expect
      .poll(() => reader.getLastMessage("image"))
      .toMatchObject({ source: "media/1/a.svg", label: "A cabin" });
  });

  it("reports a footnote without scrolling to it", async () => {
    await reader.showArticle({
      html: `<p>Daily<sup id="user-content-ref"><a href="#user-content-note">[1]</a></sup></p>${createParagraphs(20)}
        <ol><li id="user-content-note">See the <a href="https://example.com/times">timetable</a>. <a href="#user-content-ref">↩</a></li></ol>`,
    });

    await reader.page.getByText("[1]").click();

    await expect
      .poll(() => reader.getLastMessage("footnote"))
      .toMatchObject({
        marker: "1",
        text: "See the timetable.",
        links: [{ url: "https://example.com/times", label: "timetable" }],
      });
    expect(await reader.page.evaluate("scrollY")).toBe(0);
  });

  it("scrolls to the heading that a table of contents links to", async () => {
    await reader.showArticle({
      html: `<a href="#user-content-fares">Fares</a>${createParagraphs(20)}<h2 id="user-content-fares">Prices</h2>${createParagraphs(20)}`,
    });

    await reader.page.getByText("Fares").click();

    expect(await getTopParagraphNumber()).toBe(21);
  });

  it("reports a selection until it is cleared", async () => {
    await reader.showArticle({ html: "<p>Rows of lamps.</p>" });

    await reader.page.locator("p").selectText();
    await expect.poll(() => reader.getLastMessage("selection")?.text).toBe("Rows of lamps.");
    await reader.sendCommand({ type: "clearSelection" });

    await expect.poll(() => reader.getLastMessage("selection")?.text).toBe("");
  });
});
