import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { decodeText } from "../decodeText";
import { parseFeed } from "./parseFeed";
import { decodeEntryContent } from "./parsing/previewContent";

const FEED_URL = "https://example.com/feeds/main";

function parseItem(xml: string) {
  return parseFeed(`<rss><channel><item>${xml}</item></channel></rss>`, FEED_URL).entries[0];
}

function parseAtomEntry(xml: string, rootAttributes = "") {
  return parseFeed(`<feed ${rootAttributes}><entry>${xml}</entry></feed>`, FEED_URL).entries[0];
}

const RSS = `<?xml version="1.0"?>
<rss version="2.0"><channel>
  <title>Café Notes</title><link>https://example.com/</link><language>en</language>
  <image><title>Logo</title><url>/logo.png</url></image>
  <item>
    <title>Night trains</title><link>https://example.com/trains</link>
    <guid isPermaLink="false">1</guid><pubDate>Tue, 05 Mar 2024 09:00:00 GMT</pubDate>
    <author>desk@example.com (Travel Desk)</author>
    <description>Summary</description>
    <content:encoded><![CDATA[<p>First
line</p><img src="/train.jpg">]]></content:encoded>
  </item>
</channel></rss>`;

const ATOM = `<feed xmlns="http://www.w3.org/2005/Atom" xml:lang="en">
  <title>Café Notes</title><icon>/logo.png</icon><author><name>Travel Desk</name></author>
  <link rel="self" href="/feeds/main"/><link href="https://example.com/"/>
  <entry>
    <source><id>other</id><title>Another feed</title></source>
    <id>1</id><title>Night trains</title><link href="/trains"/>
    <updated>2025-01-01T00:00:00Z</updated><published>2024-03-05T09:00:00Z</published>
    <content type="html">&lt;p&gt;First line&lt;/p&gt;&lt;img src=&quot;/train.jpg&quot;&gt;</content>
  </entry>
</feed>`;

const RDF = `<rdf:RDF xmlns:d="http://purl.org/dc/elements/1.1/">
  <channel><title>Café Notes</title><link>https://example.com/</link><d:language>en</d:language></channel>
  <image><url>/logo.png</url></image>
  <item rdf:about="1">
    <title>Night trains</title><link>https://example.com/trains</link>
    <d:date>2024-03-05T09:00:00Z</d:date><d:creator><![CDATA[Travel Desk]]></d:creator>
    <description>First line&lt;img src="/train.jpg"></description>
  </item>
</rdf:RDF>`;

const JSON_FEED = JSON.stringify({
  version: "https://jsonfeed.org/version/1.1",
  title: "Café Notes",
  home_page_url: "https://example.com/",
  icon: "/logo.png",
  language: "en",
  items: [
    {
      id: 1,
      url: "https://example.com/trains",
      title: "Night trains",
      date_published: "2024-03-05T09:00:00Z",
      authors: [{ name: "Travel Desk" }],
      content_text: "First line",
      image: "/train.jpg",
    },
  ],
});

it.each(Object.entries({ RSS, ATOM, RDF, JSON_FEED }))("reads %s", (_format, text) => {
  expect(parseFeed(text, FEED_URL)).toMatchObject({
    title: "Café Notes",
    siteUrl: "https://example.com/",
    iconUrl: "https://example.com/logo.png",
    language: "en",
    entries: [
      {
        guid: "1",
        link: "https://example.com/trains",
        title: "Night trains",
        publishedAt: Date.UTC(2024, 2, 5, 9),
        author: "Travel Desk",
        summary: "First line",
        imageUrl: "https://example.com/train.jpg",
      },
    ],
  });
});

describe("titles", () => {
  it.each([
    ["<title>1984</title>", "1984"],
    ["<title>It&#8217;s</title>", "It’s"],
    ["<title>It&amp;#8217;s</title>", "It’s"],
    ["<title>Salt & pepper</title>", "Salt & pepper"],
    ["<title>1 < 2, isn't it</title>", "1 < 2, isn't it"],
    ["<title>Caf&eacute;\n  open</title>", "Café open"],
    ["<title><![CDATA[A <em>new</em> </title> tag]]></title>", "A new </title> tag"],
    ["<title>Use &lt;div&gt; less</title>", "Use <div> less"],
    ['<title type="text">&lt;b&gt;x&lt;/b&gt; &amp;amp;</title>', "<b>x</b> &amp;"],
    ['<title type="html">&lt;b&gt;A&lt;/b&gt; &amp;lt; B</title>', "A < B"],
    ['<title type="xhtml"><div>A <b>bold</b> plan</div></title>', "A bold plan"],
  ])("reads %s as %s", (xml, expected) => {
    expect(parseItem(xml).title).toBe(expected);
  });
});

describe("links", () => {
  it("resolves a link against xml:base", () => {
    const entry = parseAtomEntry('<link href="one"/>', 'xml:base="https://example.com/blog/"');

    expect(entry.link).toBe("https://example.com/blog/one");
  });

  it("prefers the alternate link to an earlier replies link", () => {
    const entry = parseAtomEntry(
      '<link rel="replies" href="/c"/><link rel="alternate" href="/a"/>',
    );

    expect(entry.link).toBe("https://example.com/a");
  });

  it.each([
    ["<guid>https://example.com/a</guid>", "https://example.com/a"],
    ['<guid isPermaLink="false">https://example.com/a</guid>', null],
    ["<link>javascript:alert(1)</link>", null],
    ["<link>/a?b=1&copy=2&amp;c=3</link>", "https://example.com/a?b=1&copy=2&c=3"],
  ])("reads %s as %s", (xml, expected) => {
    expect(parseItem(xml).link).toBe(expected);
  });
});

describe("content", () => {
  it.each([
    ["<description>&lt;p&gt;A &amp;amp; B&lt;/p&gt;</description>", "<p>A &amp; B</p>"],
    ["<description><![CDATA[<p>A &amp; B</p>]]></description>", "<p>A &amp; B</p>"],
    ["<description><![CDATA[a ]]]]><![CDATA[> b]]> &lt;br></description>", "a ]]> b <br>"],
    ["<description><p>Unescaped<br>HTML</description>", "<p>Unescaped<br>HTML"],
    ["<description><![CDATA[</item></rss>]]></description>", "</item></rss>"],
    [
      '<content type="xhtml"><div><a id="x"/>a &lt; b</div></content>',
      '<div><a id="x"></a>a &lt; b</div>',
    ],
    ['<content type="text">&lt;b&gt;</content>', "&lt;b&gt;"],
    ["<content:encoded><![CDATA[ ]]></content:encoded><description>Text</description>", "Text"],
  ])("reads %s as %s", (xml, expected) => {
    expect(decodeEntryContent(parseItem(xml).content)).toBe(expected);
  });

  it("summarizes text without tags and style sheets", () => {
    const html = "<style>p { color: red }</style><h1>Tides</h1><p>Un<em>usual</em>ly low</p>";

    expect(parseItem(`<description>${html}</description>`).summary).toBe("Tides Unusually low");
  });

  it("estimates the word count of a long entry within 10%", () => {
    const html = `<p>${"one two three four five ".repeat(10)}</p>`.repeat(100);

    const { wordCount } = parseItem(`<description>${html}</description>`);

    expect(Math.abs(wordCount - 5000)).toBeLessThan(500);
  });

  it("skips a tracking pixel when it chooses the image", () => {
    const html = '<img src="/pixel.gif" width="1"><img src="/blank.gif" data-src="/photo.jpg">';

    expect(parseItem(`<description>${html}</description>`).imageUrl).toBe(
      "https://example.com/photo.jpg",
    );
  });

  it("gives a podcast episode its enclosure and the show's artwork", () => {
    const xml = `<rss><channel><itunes:image href="/show.jpg"/>
      <item><enclosure url="/1.mp3" type="audio/mpeg"/></item></channel></rss>`;

    expect(parseFeed(xml, FEED_URL).entries[0]).toMatchObject({
      enclosureUrl: "https://example.com/1.mp3",
      enclosureType: "audio/mpeg",
      imageUrl: "https://example.com/show.jpg",
    });
  });

  it("reads the image and description of a video from media:group", () => {
    const entry = parseAtomEntry(`<media:group><media:thumbnail url="/still.jpg" width="480"/>
      <media:description>Q &amp; A</media:description></media:group>`);

    expect(entry).toMatchObject({ imageUrl: "https://example.com/still.jpg", summary: "Q & A" });
  });
});

describe("files as servers send them", () => {
  it.each([
    ["a UTF-8 BOM", Buffer.from(`\ufeff${RSS}`)],
    ["UTF-16", Buffer.from(`\ufeff${RSS}`, "utf16le")],
    ["ISO-8859-1", Buffer.from(RSS.replace("?>", ' encoding="ISO-8859-1"?>'), "latin1")],
    ["CRLF line ends", Buffer.from(RSS.replaceAll("\n", "\r\n"))],
    ["CR line ends", Buffer.from(RSS.replaceAll("\n", "\r"))],
    ["a server warning before the root", Buffer.from(`<br /><b>Warning</b>: low memory\n${RSS}`)],
    ["a script after the root", Buffer.from(`${RSS}<script>if (a < b) {}</script>`)],
    ["an unclosed element", Buffer.from(RSS.replace("<author>", "<br><author>"))],
    ["a commented-out item", Buffer.from(RSS.replace("<item>", "<!-- <item></item> --><item>"))],
  ])("gives the clean result with %s", (_variant, bytes) => {
    expect(parseFeed(decodeText(bytes), FEED_URL)).toEqual(parseFeed(RSS, FEED_URL));
  });

  it("decodes GBK that only the XML declaration names", () => {
    const xml = '<?xml version="1.0" encoding="GBK"?><rss><title>\xd6\xd0\xce\xc4</title></rss>';

    expect(parseFeed(decodeText(Buffer.from(xml, "latin1"), "text/xml"), FEED_URL).title).toBe(
      "中文",
    );
  });
});

describe("errors", () => {
  it.each([
    ["", "feed_invalid"],
    ["<!doctype html><html><body><form>Sign in</form><feed></feed></body></html>", "feed_invalid"],
    ['{"items": []}', "feed_invalid"],
    [RSS.replace("</rss>", ""), "feed_truncated"],
    [JSON_FEED.slice(0, -5), "feed_truncated"],
  ])("rejects document %#", (text, code) => {
    expect(() => parseFeed(text, FEED_URL)).toThrow(expect.objectContaining({ code }));
  });

  it("rejects every truncation of a feed", () => {
    for (let length = 0; length < ATOM.length; length += 1) {
      expect(() => parseFeed(ATOM.slice(0, length), FEED_URL)).toThrow();
    }
  });

  it("returns entries or a typed error for a corrupted feed", () => {
    const fragment = fc.constantFrom(...'< > " & </ <![CDATA[ ]]> <!-- <item> null [ {'.split(" "));
    const edits = fc.array(fc.tuple(fc.nat(700), fc.nat(20), fragment), { maxLength: 4 });
    fc.assert(
      fc.property(fc.constantFrom(RSS, ATOM, RDF, JSON_FEED), edits, (original, edits) => {
        const text = edits.reduce(
          (text, [index, length, insert]) =>
            text.slice(0, index) + insert + text.slice(index + length),
          original,
        );
        let entries;
        try {
          entries = parseFeed(text, FEED_URL).entries;
        } catch (error) {
          return ["feed_invalid", "feed_truncated"].includes(error.code);
        }
        return entries.every((entry) => Number.isInteger(entry.wordCount));
      }),
      { numRuns: 1000 },
    );
  });
});
