import { describe, expect, it } from "vitest";

import { createArticlePage, PAGE_URL } from "../../../test/fixtures/articlePages";
import { decodeText } from "../decodeText";
import { formatReadingTime } from "../format";
import { extractPage } from "./extractPage";

function extractWithHead(headHtml: string) {
  return extractPage(createArticlePage("", headHtml), PAGE_URL);
}

describe("metadata", () => {
  it("is read from Open Graph tags", () => {
    const page = extractWithHead(`
      <meta property="og:title" content="Sleepers &amp;amp; seats | Rail Notes">
      <meta property="og:site_name" content="Rail Notes">
      <meta property="og:description" content="A night on the rails.">
      <meta property="og:image" content="/cover.jpg">
      <meta property="article:published_time" content="2024-03-05T10:00:00+01:00">
      <meta name="author" content="By Travel Desk">`);

    expect(page).toMatchObject({
      title: "Sleepers & seats",
      siteName: "Rail Notes",
      excerpt: "A night on the rails.",
      thumbnailUrl: "https://example.com/cover.jpg",
      publishedAt: Date.UTC(2024, 2, 5, 9),
      author: "Travel Desk",
      language: "en",
      direction: "ltr",
      isVideo: false,
    });
  });

  it("is read from JSON-LD", () => {
    const page = extractWithHead(`<script type="application/ld+json">{
      "@context": "https://schema.org", "@type": "NewsArticle", "headline": "Sleepers",
      "author": { "name": "Travel Desk" }, "datePublished": "2024-03-05" }</script>`);

    expect(page).toMatchObject({
      title: "Sleepers",
      author: "Travel Desk",
      publishedAt: Date.UTC(2024, 2, 5),
    });
  });

  it("is read from the visible byline", () => {
    const byline =
      '<p class="byline">By <b>Travel Desk</b> <time datetime="2024-03-05">5 March</time></p>';

    const page = extractPage(createArticlePage(byline), PAGE_URL);

    expect(page).toMatchObject({ author: "Travel Desk", publishedAt: Date.UTC(2024, 2, 5) });
  });

  it.each([
    '<meta name="twitter:image" content="/cover.jpg">',
    '<link rel="image_src" href="../cover.jpg">',
    '<script type="application/ld+json">{"@graph":[{"@type":"Person","image":"/me.jpg"},{"@type":"Recipe","image":[{"url":"/cover.jpg"}]}]}</script>',
    '<META PROPERTY="OG:IMAGE" CONTENT=" //example.com/cover.jpg ">',
    '<meta property="og:image" content="file:///secret"><meta name="twitter:image" content="/cover.jpg">',
  ])("has the thumbnail of %s", (headHtml) => {
    expect(extractWithHead(headHtml).thumbnailUrl).toBe("https://example.com/cover.jpg");
  });

  it.each([
    ["Night trains | Example", "Night trains"],
    ["Night trains_Travel", "Night trains"],
    ["Sleepers – Travel Desk", "Sleepers"],
    ["Sleepers - a review", "Sleepers - a review"],
    ["Night trains: part 2", "Night trains: part 2"],
  ])("shortens the title %j to %j", (title, expected) => {
    const headHtml = `<meta property="og:title" content="${title}"><meta name="author" content="Travel Desk">`;

    expect(extractWithHead(headHtml).title).toBe(expected);
  });

  it("keeps markup in a title as text", () => {
    const page = extractWithHead(
      '<meta property="og:title" content="</title><script>alert(1)</script>">',
    );

    expect(page.title).toBe("</title><script>alert(1)</script>");
  });

  it("has no language when the attribute is not a language tag", () => {
    expect(extractPage('<html lang="{{ locale }}"><p>Text.', PAGE_URL).language).toBeNull();
  });

  it("is all null for an empty page", () => {
    expect(Object.values(extractPage("", PAGE_URL)).filter(Boolean)).toEqual([]);
  });
});

it("gives a video page its title and thumbnail, and no article", () => {
  const html = `<title>Alps by rail</title><meta property="og:type" content="video.other">
    <meta property="og:image" content="/frame.jpg"><div id="player"></div><p>About. Press. Terms.</p>`;

  expect(extractPage(html, PAGE_URL)).toMatchObject({
    title: "Alps by rail",
    thumbnailUrl: "https://example.com/frame.jpg",
    isVideo: true,
    article: null,
  });
});

it("takes a page with nothing but a player for a video page", () => {
  const page = extractPage('<title>Clip</title><video src="/clip.mp4"></video>', PAGE_URL);

  expect(page).toMatchObject({ title: "Clip", isVideo: true, article: null });
});

describe("access notices", () => {
  it.each([
    "<p>Please enable JavaScript to continue.</p>",
    "<p>Accept cookies to continue</p>",
    '<noscript>You need to enable JavaScript to run this app.</noscript><div id="root"></div>',
    '<header>Rail Notes</header><div class="cookie-banner">We use cookies. <button>OK</button></div>',
    "<h1>Before you continue</h1><p>We and our partners use cookies to personalise ads. You can change your settings at any time.</p>",
    "<h1>example.com</h1><p>Checking your browser before accessing the site.</p>",
    "<p>Wir verwenden Cookies. Bitte stimmen Sie unserer Datenschutzerklärung zu.</p>",
  ])("give no article and no title for %s", (body) => {
    const page = extractPage(`<title>Just a moment</title>${body}`, PAGE_URL);

    expect(page).toMatchObject({ title: null, article: null });
  });

  it("keep a declared og:title", () => {
    const html = '<meta property="og:title" content="Night trains"><p>Please accept cookies.</p>';

    expect(extractPage(html, PAGE_URL)).toMatchObject({ title: "Night trains", article: null });
  });

  it.each([
    "Back on Monday.",
    "I baked cookies today, then wrote some JavaScript.",
    "We use cookies as bait. The raccoons ignore everything else that we have left by the camera.",
  ])("do not hide the short post %j", (text) => {
    const html = `<title>Note</title><noscript>Please enable JavaScript.</noscript><p>${text}</p>
      <div id="cookie-notice">${"We use cookies to improve your experience. ".repeat(10)}</div>`;

    expect(extractPage(html, PAGE_URL)).toMatchObject({ title: "Note", article: { text } });
  });
});

describe("scripts and encodings", () => {
  it.each([
    [
      "Arabic without a dir attribute",
      "<p>يغادر القطار الليلي الساحل بعد التاسعة بقليل.</p>",
      "rtl",
    ],
    ["Hebrew that starts with a Latin name", "<p>Nightjet היא רכבת לילה שיוצאת מווינה.</p>", "rtl"],
    ["mixed text declared rtl", '<html dir="RTL"><p>הפקודה git rebase --interactive.</p>', "rtl"],
    ["English that quotes Arabic", "<p>The word قطار means a train.</p>", "ltr"],
  ])("finds the direction of %s", (_name, html, direction) => {
    expect(extractPage(html, PAGE_URL).direction).toBe(direction);
  });

  it.each([
    ["windows-1251", [0xcf, 0xee, 0xe5, 0xe7, 0xe4], "Поезд"],
    ["Shift_JIS", [0x93, 0x8c, 0x8b, 0x9e], "東京"],
  ])("reads %s declared only in a meta tag", (charset, textBytes, expected) => {
    const bytes = Uint8Array.from([...Buffer.from(`<meta charset="${charset}"><p>`), ...textBytes]);

    expect(extractPage(decodeText(bytes), PAGE_URL).article?.text).toBe(expected);
  });

  it("gives 2,000 Japanese characters a reading time of five minutes", () => {
    const { article } = extractPage(`<p>${"夜行列車で旅に出る。".repeat(200)}</p>`, PAGE_URL);

    expect(formatReadingTime(article?.wordCount ?? 0)).toBe("5 min");
  });
});
