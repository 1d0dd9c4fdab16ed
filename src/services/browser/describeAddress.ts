import punycode from "punycode/punycode.js";

import type { BrowserFailure } from "../../types/adapters/webViews";
import { getDomain } from "../links/webUrls";

/** Returns the host in ASCII, so that letters of another script cannot imitate a known site. */
export function getDisplayHost(url: string): string {
  return punycode.toASCII(getDomain(url));
}

export function isSecureUrl(url: string): boolean {
  return new URL(url).protocol === "https:";
}

export function describeLoadFailure({ url, cause }: BrowserFailure): string {
  const host = getDisplayHost(url);
  return {
    unreachable: `Couldn't reach ${host}.`,
    timeout: `${host} took too long to answer.`,
    insecure: `The connection to ${host} isn't secure, so the page wasn't loaded.`,
    redirects: `${host} redirected too many times.`,
    crash: `This page on ${host} keeps crashing.`,
  }[cause];
}
