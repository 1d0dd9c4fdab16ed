import { expect, it } from "vitest";

import { completeTagNames, parseTagInput } from "./tagInput";

it("splits typed text into distinct lowercase names", () => {
  expect(parseTagInput({ names: ["études"], text: "#Night  Trains, ,ÉTUDES" })).toEqual([
    "études",
    "night trains",
  ]);
});

it("completes a prefix before a more frequent tag that only contains it", () => {
  const tags = [
    { name: "decaf", itemCount: 9 },
    { name: "café", itemCount: 1 },
    { name: "tea", itemCount: 5 },
  ];

  expect(completeTagNames(tags, { names: [], text: "Caf" })).toEqual(["café", "decaf"]);
});

it("does not offer a tag that is already assigned", () => {
  expect(completeTagNames([{ name: "tea", itemCount: 5 }], { names: ["tea"], text: "" })).toEqual(
    [],
  );
});
