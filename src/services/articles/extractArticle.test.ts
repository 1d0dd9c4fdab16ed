import { describe, expect, it } from "vitest";

import {
  CLOSING_HTML,
  createArticlePage,
  extractHtml,
  extractMiddle,
  OPENING_HTML,
} from "../../../test/fixtures/articlePages";

function repeatNumbered(count: number, createHtml: (number: number) => string): string {
  return Array.from({ length: count }, (_, index) => createHtml(index + 1)).join("");
}

describe("boilerplate", () => {
  it.each([
    ["a newsletter box", '<div class="newsletterBox"><p>Our best stories, every Friday.</p></div>'],
    ["a newsletter line", '<p><a href="/n">Sign up</a> for our weekly newsletter.</p>'],
    ["a related-story box", '<section class="related"><p>Day trains are back.</p></section>'],
    ["a labelled link", '<p><b>Read more:</b> <a href="/day">Why day trains are back</a></p>'],
    ["a link-only paragraph", '<p><a href="/day">Why day trains are back</a></p>'],
    ["a labelled link list", '<h3>More stories</h3><ul><li><a href="/a">Ferries</a></ul>'],
    ["navigation", "<nav><p>Page one of three</p></nav>"],
    ["an advertisement label", "<p>Advertisement</p>"],
    ["hidden text", '<p style="display: none !important">Hidden</p><p class="sr-only">Skip</p>'],
    [
      "a script, a frame and a pixel",
      '<script>a()</script><iframe src="/ad"></iframe><img src="/t" width="1" height="1">',
    ],
  ])("removes %s", (_name, html) => {
    expect(extractMiddle(html)).toBe("");
  });

  it("removes the title, byline and date that the reader's header repeats", () => {
    const header = "<p>By Travel Desk</p><p>Mar. 4, 2024</p><p>Updated March 5, 2024</p>";
    const page = createArticlePage(
      "",
      '<meta name="author" content="Travel Desk"><meta property="article:published_time" content="2024-03-04">',
    );

    expect(extractHtml(page.replace("</h1>", `</h1>${header}`))).toBe(OPENING_HTML + CLOSING_HTML);
  });
});

describe("content", () => {
  it.each([
    "<h2>Fares</h2><ul><li>Seat</li><li><p>Bunk</p><ol><li>Upper</li></ol></li></ul>",
    '<table><tr><th>Class</th><th>Fare</th></tr><tr><td colspan="2">Sold out</td></tr></table>',
    "<dl><dt>Couchette</dt><dd>A shared compartment</dd></dl>",
    "<p>Speed is <math><mfrac><mi>d</mi><mi>t</mi></mfrac></math>.</p>",
    '<p><a href="https://rail.example/timetable">The timetable</a></p>',
    '<p>I used these guides:</p><ul><li><a href="https://example.com/a">Packing</a></li></ul>',
    "<p>Функция print выводит текст.</p>",
    "<h2>Loading</h2><p>Bicycles go in the last car.</p>",
    '<p>You get <a href="https://example.com/t">the ticket</a> in your inbox.</p>',
    "<p>Related research suggests that people sleep well on trains.</p>",
  ])("keeps %s unchanged", (html) => {
    expect(extractMiddle(html)).toBe(html);
  });

  it.each([
    [
      "a name inside a sentence",
      '<p>Ask <span class="author">the guard</span>.</p>',
      "<p>Ask the guard.</p>",
    ],
    ["a paragraph with a generated id", '<p id="e1ad" class="kAdPq">Text.</p>', "<p>Text.</p>"],
    [
      "a callout",
      '<aside class="tip"><p>Book early.</p></aside>',
      "<blockquote><p>Book early.</p></blockquote>",
    ],
    ["a dateline", '<p><span class="dateline">OSLO</span> — Snow.</p>', "<p>OSLO — Snow.</p>"],
    [
      "a heading whose id looks like a box",
      '<h2 id="related-work">Related work<a href="#related-work">¶</a></h2>',
      '<h2 id="user-content-related-work">Related work</h2>',
    ],
    [
      "sections that are named after their headings",
      '<section id="menus"><h2>Menus</h2><p>Soup.</p></section><section id="extras"><h2>Extras</h2><p>Tea.</p></section>',
      "<h2>Menus</h2><p>Soup.</p><h2>Extras</h2><p>Tea.</p>",
    ],
    [
      "comments and indentation in highlighted code",
      '<div class="scroll"><pre><span class="comment">// fare</span>\n  a &lt; b<button>Copy</button></pre></div>',
      "<pre><code>// fare\n  a &lt; b</code></pre>",
    ],
    [
      "a quoted post and its attribution",
      '<div class="social-embed"><blockquote><p>On time!</p><footer>@rail</footer></blockquote></div>',
      "<blockquote><p>On time!</p><p>@rail</p></blockquote>",
    ],
    [
      "a video as a link",
      '<div class="media"><iframe src="//www.youtube.com/embed/abc123?rel=0"></iframe></div>',
      '<figure><a href="https://www.youtube.com/watch?v=abc123">Play on youtube.com</a></figure>',
    ],
    [
      "a lazy image with its caption and credit",
      '<div class="media"><img src="/blank.gif" data-src="/photo?id=1"><p class="caption">Dawn</p><span class="photoCredit">Agency</span></div>',
      '<figure><img src="https://example.com/photo?id=1"><figcaption>Dawn</figcaption><figcaption>Agency</figcaption></figure>',
    ],
    [
      "a caption without its screen-reader labels",
      '<figure><span>Image</span><img src="/a.jpg"><figcaption>Dawn.<span>Credit</span>Agency</figcaption></figure>',
      '<figure><img src="https://example.com/a.jpg"><figcaption>Dawn. Agency</figcaption></figure>',
    ],
    [
      "a credit line after an image as its caption",
      '<p><img src="/a.jpg"></p><p>Photo: Agency</p>',
      '<figure><img src="https://example.com/a.jpg"><figcaption>Photo: Agency</figcaption></figure>',
    ],
  ])("keeps %s", (_name, html, expected) => {
    expect(extractMiddle(html)).toBe(expected);
  });

  it("keeps every image of a gallery", () => {
    const gallery = repeatNumbered(4, (number) => `<div><img src="/${number}.jpg"></div>`);

    expect(extractMiddle(`<div>${gallery}</div>`).match(/<img/g)).toHaveLength(4);
  });

  it("resolves links against a relative base element", () => {
    const html = extractMiddle(
      '<p>See <a href="map">a map</a> first.</p>',
      '<base href="/static/">',
    );

    expect(html).toBe('<p>See <a href="https://example.com/static/map">a map</a> first.</p>');
  });

  it.each([
    ["no body tag", `<title>T</title>${OPENING_HTML}${CLOSING_HTML}`],
    [
      "a hidden root",
      `<html hidden class="has-header"><body hidden>${OPENING_HTML}${CLOSING_HTML}`,
    ],
    ["a layout table", `<TABLE><TR><TD>${OPENING_HTML}<TR><TD>${CLOSING_HTML}</TABLE>`],
    [
      "a wrapper named like a box",
      `<div class="post has-ads">${OPENING_HTML}${CLOSING_HTML}</div>`,
    ],
    [
      "a wrapper that a script reveals",
      `<div hidden><main>${OPENING_HTML}${CLOSING_HTML}</main></div>`,
    ],
  ])("extracts a page with %s", (_name, page) => {
    expect(extractHtml(page)).toBe(OPENING_HTML + CLOSING_HTML);
  });

  it("keeps the text of a page that is too deep and wide for Readability", () => {
    const paragraphs = repeatNumbered(2500, (number) => `<p>Line ${number}</p>`);

    expect(extractHtml(`<nav>Home</nav>${"<div>".repeat(450)}${paragraphs}`)).toBe(paragraphs);
  });
});

describe("an article that is a list of links", () => {
  const createLink = (number: number) =>
    `<a href="/route/${number}">A report from sleeper route ${number}</a>`;

  it.each([
    ["list items", `<ul>${repeatNumbered(20, (number) => `<li>${createLink(number)}`)}</ul>`],
    ["paragraphs", repeatNumbered(20, (number) => `<p>${createLink(number)}</p>`)],
    [
      "sections",
      repeatNumbered(20, (number) => `<div><h2>No. ${number}</h2>${createLink(number)}</div>`),
    ],
  ])("stays whole when the links are %s", (_name, links) => {
    const html = extractHtml(
      `<article><h1>Links</h1><div>${OPENING_HTML}</div><div>${links}</div></article>`,
    );

    expect(html).toContain(OPENING_HTML);
    expect(html?.match(/<a /g)).toHaveLength(20);
  });
});

describe("footnotes", () => {
  const reference = '<p>It is slow.<sup id="ref:1"><a href="#note:1">1</a></sup></p>';
  const note = 'Nine hours. <a href="#ref:1">↩</a>';

  it.each([
    ["a list in the article", `<ol><li id="note:1">${note}</li></ol></article>`],
    ["a footer", `<footer><ol><li id="note:1">${note}</li></ol></footer></article>`],
    ["an aside after the article", `</article><aside id="note:1">${note}</aside>`],
  ])("link both ways when the note is in %s", (_name, ending) => {
    const html = extractHtml(createArticlePage(reference).replace("</article>", ending)) ?? "";

    const ids = [...html.matchAll(/ id="([^"]+)"/g)].map(([, id]) => id);
    const fragments = [...html.matchAll(/ href="#([^"]+)"/g)].map(([, fragment]) => fragment);
    expect(ids).toEqual(["user-content-ref_3a1", "user-content-note_3a1"]);
    expect(fragments.reverse()).toEqual(ids);
    expect(html.match(/Nine hours/g)).toHaveLength(1);
  });

  it("points to the original page when the target is not in the article", () => {
    expect(extractMiddle('<p>Tell us <a href="#form">below</a> today.</p>')).toContain(
      'href="https://example.com/travel/night-trains#form"',
    );
  });
});
