import { Tokenizer } from "htmlparser2";

import { runStepsInSlices, type Steps } from "./steps";

const CHUNK_LENGTH = 8192;

type TagListener = (name: string, attributes: Record<string, string>) => void;

/**
 * Calls `onTag` for each start tag, with lowercase names and decoded values. It builds no tree, so
 * nesting costs nothing, and it yields regularly, so a large page does not block touches.
 */
export function scanHtmlTags(html: string, onTag: TagListener): Promise<void> {
  return runStepsInSlices(writeChunks(html, createTokenizer(html, onTag)));
}

function* writeChunks(html: string, tokenizer: Tokenizer): Steps<void> {
  for (let offset = 0; offset < html.length; offset += CHUNK_LENGTH) {
    tokenizer.write(html.slice(offset, offset + CHUNK_LENGTH));
    yield;
  }
  tokenizer.end();
}

function createTokenizer(html: string, onTag: TagListener): Tokenizer {
  let tagName = "";
  let attributes: Record<string, string> = {};
  let attributeName = "";
  let attributeValue = "";
  const emitTag = () => onTag(tagName, attributes);
  const ignoreToken = () => {};

  return new Tokenizer(
    {},
    {
      onopentagname(start, end) {
        tagName = html.slice(start, end).toLowerCase();
        attributes = {};
      },
      onattribname(start, end) {
        attributeName = html.slice(start, end).toLowerCase();
        attributeValue = "";
      },
      onattribdata(start, end) {
        attributeValue += html.slice(start, end);
      },
      onattribentity(codePoint) {
        attributeValue += String.fromCodePoint(codePoint);
      },
      onattribend() {
        attributes[attributeName] ??= attributeValue;
      },
      onopentagend: emitTag,
      onselfclosingtag: emitTag,
      oncdata: ignoreToken,
      onclosetag: ignoreToken,
      oncomment: ignoreToken,
      ondeclaration: ignoreToken,
      onend: ignoreToken,
      onprocessinginstruction: ignoreToken,
      ontext: ignoreToken,
      ontextentity: ignoreToken,
    },
  );
}
