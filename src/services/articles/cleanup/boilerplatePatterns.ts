// Not \W, which also matches every letter outside ASCII.
const PUNCTUATION = "[\\s()[\\]*•·:.…|–—-]*";

export const AD_LABEL_PATTERN = createLabelPattern([
  "ad|advert|advertisement|sponsored|anzeige|publicidade?|publicité",
  "(?:article|story) continues (?:below|after).{0,30}",
  "(?:share|like) this(?: article| post| story)?",
]);

export const CONTROL_LABEL_PATTERN = createLabelPattern([
  "continue reading.{0,20}|loading|close|caption|tweet|print",
  "(?:\\d+ )?(?:comments?|shares?)",
]);

export const CROSS_REFERENCE_PATTERN = createPattern("^", [
  "related|recommended|don.t miss|you (?:may|might) also",
  "read (?:more|also|next)|also (?:read|see)|see (?:more|also)|more (?:on|from|stories)",
  "(?:more|read|watch|next|previous|tags?|filed under):",
  "lire aussi|à lire|leia (?:também|mais)|lee también|lesen sie auch|mehr zum thema",
]);

/** Matches an imperative at the start of a sentence. */
export const PROMOTION_PATTERN = createPattern("(?:^|[.!?:] )", [
  "(?:sign up|subscribe|join|get)\\b.{0,80}\\b(?:newsletters?|inbox|mailing list)\\b",
  "(?:follow|like) .{0,40}\\b(?:on|at) (?:twitter|facebook|instagram|@)",
  "subscribe (?:to our|now|here|today)\\b|click here to (?:subscribe|sign up|follow)",
]);

export const BYLINE_PATTERN = /^(?:[Bb]y|BY|Written by|Posted by|Von|Par|Por) [A-ZÀ-Þ]/;
export const TIMESTAMP_PATTERN =
  /^(?:last |first )?(?:published|updated|posted|modified)\b.*\d|\b\d+ min(?:ute)?s? read\b/i;
export const SENTENCE_END_PATTERN = /[.!?。！？؟]["'”’)」]?$/;

function createLabelPattern(alternatives: string[]): RegExp {
  return createPattern("^", alternatives, `${PUNCTUATION}$`);
}

function createPattern(prefix: string, alternatives: string[], suffix = ""): RegExp {
  return new RegExp(`${prefix}${PUNCTUATION}(?:${alternatives.join("|")})${suffix}`, "i");
}
