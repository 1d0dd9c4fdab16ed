import type { ReaderFontName } from "../../../types/adapters/webViews";
import { COMMAND_SCRIPT } from "./commandScript";
import { INTERACTION_SCRIPT } from "./interactionScript";
import { POSITION_SCRIPT } from "./positionScript";
import { READER_STYLES } from "./readerStyles";

export const FONT_FACES: { name: ReaderFontName; descriptors: string }[] = [
  { name: "sans", descriptors: "font-family: ReaderSans" },
  { name: "sansBold", descriptors: "font-family: ReaderSans; font-weight: 600" },
  { name: "serif", descriptors: "font-family: ReaderSerif" },
  { name: "serifItalic", descriptors: "font-family: ReaderSerif; font-style: italic" },
  { name: "serifBold", descriptors: "font-family: ReaderSerif; font-weight: 600" },
];

// The scripts are strings, because Hermes keeps no source for Function.prototype.toString.
const READER_SCRIPT = `
"use strict";
const header = document.querySelector("header");
const content = document.querySelector("main");

function sendMessage(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}
${POSITION_SCRIPT}${INTERACTION_SCRIPT}${COMMAND_SCRIPT}`;

/**
 * Returns the reader's document. It is the same for every article: commands supply the text and the
 * settings, so neither a new article nor a new setting reloads the web view.
 */
export function createReaderDocument(getFontUri: (name: ReaderFontName) => string, nonce: string) {
  const storageScheme = new URL(getFontUri("serif")).protocol;
  const policy = [
    "default-src 'none'",
    `script-src 'nonce-${nonce}'`,
    `style-src 'nonce-${nonce}'`,
    `img-src ${storageScheme}`,
    `font-src ${storageScheme}`,
    "base-uri 'none'",
    "form-action 'none'",
  ];
  const fontRules = FONT_FACES.map(
    ({ name, descriptors }) => `@font-face { ${descriptors}; src: url("${getFontUri(name)}") }`,
  );
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy.join("; ")}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style nonce="${nonce}">${fontRules.join("\n")}${READER_STYLES}</style>
</head>
<body>
<article>
<header><div id="overline"><bdi></bdi></div><h1 id="title"><bdi></bdi></h1><div id="byline"><bdi></bdi></div></header>
<main></main>
</article>
<script nonce="${nonce}">${READER_SCRIPT}</script>
</body>
</html>`;
}
