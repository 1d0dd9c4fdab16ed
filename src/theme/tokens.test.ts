import { expect, it } from "vitest";

import { PALETTES } from "./tokens";

const TEXT_COLORS = ["text", "textMuted", "primary", "accent", "danger"];
const BACKGROUND_COLORS = ["background", "surface", "surfaceMuted", "primaryContainer"];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => BACKGROUND_COLORS.map((background) => [text, background])),
  ["onPrimary", "primary"],
  ["onPrimary", "danger"],
  ["text", "highlight"],
];

function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(colors) {
  const luminances = colors.map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

it.each(Object.entries(PALETTES))(
  "keeps a text contrast of 4.5 in the %s palette",
  (_name, palette) => {
    const failingPairs = COLOR_PAIRS.filter(
      (pair) => computeContrast(pair.map((name) => palette[name])) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  },
);
