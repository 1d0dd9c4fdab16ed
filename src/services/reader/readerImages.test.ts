import { expect, it } from "vitest";

import { MAX_ARTICLE_IMAGES } from "../limits";
import { classifyImages } from "./readerImages";

it("omits the images of a saved article that are still remote", () => {
  const html = '<img src="media/1/a.jpg"><img src="https://example.com/b?x=1&amp;y=2">';

  expect(classifyImages(html, "library")).toEqual({
    knownPaths: { "media/1/a.jpg": "media/1/a.jpg", "https://example.com/b?x=1&y=2": null },
    remoteUrls: [],
  });
});

it("downloads at most MAX_ARTICLE_IMAGES to the cache", () => {
  const urls = Array.from(
    { length: MAX_ARTICLE_IMAGES + 1 },
    (_, index) => `https://example.com/${index}`,
  );

  expect(classifyImages(urls.map((url) => `<img src="${url}">`).join(""), "cache")).toEqual({
    knownPaths: { [urls.at(-1)!]: null },
    remoteUrls: urls.slice(0, -1),
  });
});
