import type { ElementContent } from "hast";
import { sanitize, type Schema } from "hast-util-sanitize";
import { toHtml } from "hast-util-to-html";

import { createNameSet } from "../elements";

/** No DOM property has a name with this prefix, so an id cannot shadow one. */
export const ID_PREFIX = "user-content-";

export const BLOCK_TAGS = createNameSet(`
  blockquote caption dd dl dt figcaption figure h2 h3 h4 h5 h6 hr li ol p pre
  table tbody td tfoot th thead tr ul`);
export const INLINE_TAGS = createNameSet(`
  a abbr b bdi bdo br cite code del dfn em i img ins kbd mark q rp rt ruby s samp small span strong
  sub sup u var`);
export const MATH_TAGS = createNameSet(`
  math mfrac mi mmultiscripts mn mo mover mpadded mphantom mprescripts mroot mrow ms mspace msqrt
  mstyle msub msubsup msup mtable mtd mtext mtr munder munderover`);
/** Removed with their content. Any other unknown element is replaced by its content. */
export const STRIPPED_TAGS = createNameSet(`
  annotation annotation-xml applet audio canvas embed iframe noembed noframes noscript object
  script select style svg template textarea title video`);

const WEB_URL_PATTERN = /^https?:\/\//;
const START_TAG_PATTERN = /<[^">]+(?:"[^"]*"[^">]*)+>/g;
const INTEGER_PATTERN = /^\d{1,5}$/;

function createSchema(imageSources: (RegExp | string)[]): Schema {
  const cellAttributes = ["colSpan", "rowSpan"].map(allowInteger);
  return {
    tagNames: [...BLOCK_TAGS, ...INLINE_TAGS, ...MATH_TAGS],
    strip: [...STRIPPED_TAGS],
    attributes: {
      "*": [
        ["id", new RegExp(`^${ID_PREFIX}[\\w-]+$`)],
        ["dir", "ltr", "rtl", "auto"],
        ["lang", /^[a-z\d-]{2,35}$/i],
      ],
      a: [["href", WEB_URL_PATTERN, /^(?:mailto|tel):/, new RegExp(`^#${ID_PREFIX}`)]],
      img: [["src", ...imageSources], "alt", allowInteger("width"), allowInteger("height")],
      li: [allowInteger("value")],
      math: [["display", "block"]],
      mi: [["mathvariant", "normal"]],
      mspace: [["width", /^[\d.]+em$/]],
      ol: [allowInteger("start"), "reversed", ["type", "a", "A", "i", "I"]],
      td: cellAttributes,
      th: cellAttributes,
    },
    // The patterns above restrict ids and URLs more tightly than these two options can.
    clobber: [],
    protocols: {},
  };
}

function allowInteger(name: string): [string, RegExp] {
  return [name, INTEGER_PATTERN];
}

/** Serializes what is safe of `nodes`. An image's `src` is http(s) or matches `mediaPathPattern`. */
export function serializeSanitized(nodes: ElementContent[], mediaPathPattern?: RegExp): string {
  const schema = createSchema([WEB_URL_PATTERN, ...(mediaPathPattern ? [mediaPathPattern] : [])]);
  const html = toHtml(sanitize({ type: "root", children: nodes }, schema), {
    characterReferences: { useNamedReferences: true },
  });
  return html.replace(START_TAG_PATTERN, escapeAngleBrackets);
}

/** The serializer leaves them in attribute values, where they would look like tags to a pattern. */
function escapeAngleBrackets(tag: string): string {
  return `<${tag.slice(1, -1).replaceAll("<", "&lt;").replaceAll(">", "&gt;")}>`;
}
