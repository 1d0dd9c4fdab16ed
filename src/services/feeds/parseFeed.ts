import type { ParsedFeed } from "../../types/feeds";
import { parseJsonFeed } from "./parsing/parseJsonFeed";
import { parseXmlFeed } from "./parsing/parseXmlFeed";
import { runSteps, type Steps } from "../steps";

/** Parses RSS, Atom or JSON Feed. Throws feed_invalid or feed_truncated. */
export function parseFeed(text: string, feedUrl: string): ParsedFeed {
  return runSteps(createParseSteps(text, feedUrl));
}

export function createParseSteps(text: string, feedUrl: string): Steps<ParsedFeed> {
  return /^\s*\{/.test(text) ? parseJsonFeed(text, feedUrl) : parseXmlFeed(text, feedUrl);
}
