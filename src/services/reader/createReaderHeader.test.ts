import { expect, it } from "vitest";

import { createReaderArticle } from "../../../test/fixtures/readerFixtures";
import { createReaderHeader } from "./createReaderHeader";

it("shows the domain in place of a site name that is a list of keywords", () => {
  const siteName = "Trains | Ferries | Buses | Timetables | Tickets";

  expect(createReaderHeader(createReaderArticle({ siteName, wordCount: 2300 })).overline).toBe(
    "example.com · 10 min",
  );
});

it("omits an author that repeats the site name", () => {
  const article = createReaderArticle({ siteName: "Slow Routes", author: "Slow Routes" });

  expect(createReaderHeader(article)).toMatchObject({ overline: "Slow Routes", byline: "" });
});
