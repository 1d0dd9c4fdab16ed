import fc from "fast-check";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";

import { AppError } from "../../types/errors";
import { parseLinkExport } from "./parseLinkExport";

const NOVEMBER_14 = Date.UTC(2023, 10, 14, 22, 13, 20);

function parseLinks(...lines) {
  return parseLinkExport(lines.join("\n")).links;
}

describe("CSV", () => {
  const CLEAN_CSV = 'title,url,time_added\n"Tea, iced",https://example.com/a,1700000000';

  it("reads a Pocket row", () => {
    const links = parseLinks(
      "title,url,time_added,tags,status",
      "Night trains,https://example.com/a,1700000000,travel|slow living,archive",
    );

    expect(links).toEqual([
      {
        url: "https://example.com/a",
        title: "Night trains",
        tags: ["travel", "slow living"],
        notes: "",
        createdAt: NOVEMBER_14,
        isFavorite: false,
        isRead: true,
      },
    ]);
  });

  it("reads an Instapaper row", () => {
    const [link] = parseLinks(
      "URL,Title,Selection,Folder,Timestamp,Tags",
      'https://example.com/a,A,A passage,Starred,1700000000,"[""tea, iced"",""food""]"',
    );

    expect(link).toMatchObject({
      tags: ["tea, iced", "food"],
      notes: "A passage",
      createdAt: NOVEMBER_14,
      isFavorite: true,
      isRead: false,
    });
  });

  it("reads a Raindrop row", () => {
    const [link] = parseLinks(
      "id,title,note,excerpt,url,folder,tags,created,favorite",
      '1,A,Mine,Theirs,https://example.com/a,Inbox,"tea, food",2023-11-14T22:13:20.000Z,true',
    );

    expect(link).toMatchObject({
      tags: ["tea", "food"],
      notes: "Mine",
      createdAt: NOVEMBER_14,
      isFavorite: true,
    });
  });

  it.each([
    ["a BOM", `\ufeff${CLEAN_CSV}`],
    ["an extra column", 'n,title,url,time_added\n1,"Tea, iced",https://example.com/a,1700000000'],
    ["another header case", 'Title,URL,Time Added\n"Tea, iced",https://example.com/a,1700000000'],
    ["semicolons", "title;url;time_added\nTea, iced;https://example.com/a;1700000000"],
    ["tabs", "title\turl\ttime_added\nTea, iced\thttps://example.com/a\t1700000000"],
    ["spaces", 'url, title, time_added\nhttps://example.com/a, "Tea, iced", 1700000000'],
    ["blank rows", `\n${CLEAN_CSV.replace("\n", "\n\n,,\n")}\n\n`],
    ["a title above the header", `My links, 2023\n\n${CLEAN_CSV}`],
    ["a sep= line", `sep=,\n${CLEAN_CSV}`],
    ["mixed line endings", `${CLEAN_CSV.replace("\n", "\r")}\r\n`],
    ["no URL scheme", CLEAN_CSV.replace("https://", "")],
  ])("reads a file with %s like the clean file", (_variant, text) => {
    expect(parseLinkExport(text)).toEqual(parseLinkExport(CLEAN_CSV));
  });

  it("keeps the commas of a URL in a file with one column", () => {
    expect(parseLinks("url", "https://example.com/a,b")[0].url).toBe("https://example.com/a,b");
  });

  it("keeps the rows after an unclosed quote", () => {
    const links = parseLinks(
      "title,url",
      '"Unclosed,https://example.com/a',
      "B,https://example.com/b",
      '"C, D",https://example.com/c',
    );

    expect(links.map((link) => link.title)).toEqual(['"Unclosed', "B", "C, D"]);
  });

  it("counts the rows that have no http(s) URL", () => {
    const text = "title,url\nA,javascript:alert(1)\nB,\nC,https://[\nD,https://example.com/d";

    expect(parseLinkExport(text)).toMatchObject({ links: [{ title: "D" }], invalidCount: 3 });
  });

  it("returns every URL and note that a CSV writer wrote", () => {
    const notes = fc.string({ unit: fc.constantFrom(...'a ,;"\n\té') }).map((text) => text.trim());
    const rows = fc.array(fc.record({ notes, url: fc.webUrl() }), { minLength: 1 });

    fc.assert(
      fc.property(rows, fc.constantFrom(",", ";", "\t"), (expected, delimiter) => {
        expect(parseLinks(Papa.unparse(expected, { delimiter }))).toMatchObject(expected);
      }),
    );
  });
});

describe("bookmarks HTML", () => {
  it("reads a bookmark with its tags and description", () => {
    const links = parseLinks(
      "<!DOCTYPE NETSCAPE-Bookmark-file-1><DL><p>",
      '<DT><A HREF="https://example.com/?a=1&amp;b=2&copy=3" TAGS="tea,r&amp;d">It&#39;s tea</A>',
      "<DD>Brew &lt; 3 minutes",
      "</DL>",
    );

    expect(links).toMatchObject([
      {
        url: "https://example.com/?a=1&b=2&copy=3",
        title: "It's tea",
        tags: ["tea", "r&d"],
        notes: "Brew < 3 minutes",
        createdAt: null,
      },
    ]);
  });

  it.each(["1700000000", "1700000000000", "1700000000000000"])(
    "reads ADD_DATE %s as 2023-11-14",
    (value) => {
      const [link] = parseLinks(`<DT><A HREF="https://example.com/a" ADD_DATE="${value}">A</A>`);

      expect(link.createdAt).toBe(NOVEMBER_14);
    },
  );

  it("does not attach a folder's description to the bookmark before it", () => {
    const [link] = parseLinks('<DT><A HREF="https://example.com/a">A</A><DT><H3>Tea</H3><DD>Hot');

    expect(link.notes).toBe("");
  });

  it("marks the links under Pocket's archive heading as read", () => {
    const links = parseLinks(
      '<h1>Unread</h1><ul><li><a href="https://example.com/a">A</a></li></ul>',
      '<h1>Read Archive</h1><ul><li><a href="https://example.com/b">B</a></li></ul>',
    );

    expect(links.map((link) => link.isRead)).toEqual([false, true]);
  });

  it("ends the title of an unclosed anchor at the next bookmark", () => {
    const links = parseLinks(
      '<DT><A HREF="https://example.com/a">A',
      '<DT><A HREF="https://example.com/b">B</A>',
    );

    expect(links.map((link) => link.title)).toEqual(["A", "B"]);
  });

  it("counts bookmarklets and browser queries as invalid", () => {
    const text = '<DT><A HREF="javascript:void(0)">A</A><DT><A HREF="place:sort=8">B</A>';

    expect(parseLinkExport(text)).toEqual({ links: [], invalidCount: 2 });
  });
});

it.each([
  ["an empty file", " \n", "import_file_empty"],
  ["OPML", '<?xml version="1.0"?><opml version="2.0"><body/></opml>', "import_is_opml"],
  ["a web page", '<div><a href="https://example.com/">Home</a></div>', "import_format_unknown"],
  ["JSON", '[{"fields":["id","url","title"]}]', "import_format_unknown"],
  ["a binary file", "\u0089PNG\r\n\u0000\u0000", "import_format_unknown"],
  ["a CSV file without a URL column", "title,price\nTea,3", "import_url_column_missing"],
])("refuses %s", (_kind, text, code) => {
  expect(() => parseLinkExport(text)).toThrow(expect.objectContaining({ code }));
});

it("returns http(s) links or throws an AppError for malformed input", () => {
  const prefix = fc.constantFrom("", "title,url,created,tags\n", "url\n", "<DL><DT><A HREF=");
  const token = fc.oneof(
    fc.constantFrom(...'",;\n\r\t<>=[]&\u0000'),
    fc.constantFrom("https://example.com/a", "http://", "xn--", "1/2/24", "1.7E+12", "&#x110000;"),
    fc.constantFrom("<A HREF=", " ADD_DATE=", " TAGS=", "</A>", "<DD>", "<H1>", "<!--"),
    fc.string({ unit: "binary", maxLength: 5 }),
  );

  fc.assert(
    fc.property(prefix, fc.array(token, { size: "medium" }), (start, tokens) => {
      try {
        const { links } = parseLinkExport(start + tokens.join(""));
        return links.every((link) => /^https?:$/.test(new URL(link.url).protocol));
      } catch (error) {
        return error instanceof AppError;
      }
    }),
    { numRuns: 1000 },
  );
});
