/** Colors, fonts and sizes are custom properties, which the `setAppearance` command sets. */
export const READER_STYLES = `
* { box-sizing: border-box }
html {
  color-scheme: var(--scheme);
  background: var(--background);
  color: var(--text);
  font: var(--size) / var(--lineHeight) var(--font);
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
  /* The script keeps the position, because WebKit has no scroll anchoring. */
  overflow-anchor: none;
  --sans: ReaderSans, system-ui, sans-serif;
  --serif: ReaderSerif, Georgia, serif;
  --gap: calc(0.3rem + var(--lineHeight) * 0.5rem);
  --smallSize: max(13px, 0.74rem);
}
body { margin: 0; opacity: 0; overflow-wrap: break-word }
body.ready { opacity: 1; transition: opacity 150ms }
@media (prefers-reduced-motion: reduce) { body.ready { transition: none } }
::selection { background: var(--highlight) }
article {
  max-width: calc(var(--measure) + 2 * var(--margin));
  margin: 0 auto;
  padding: calc(var(--topInset) + 16px) var(--margin) calc(var(--bottomInset) + 48px);
  overflow: hidden;
}

header { margin-bottom: 1.3rem }
#overline, #byline { font: var(--smallSize) / 1.4 var(--sans); color: var(--textMuted) }
#overline { font-size: max(11px, 0.63rem); font-weight: 600; letter-spacing: 0.05em; text-transform: uppercase; color: var(--accent) }
h1, h2, h3, h4, h5, h6, b, strong, dt, th { font-weight: 600 }
h1 { margin: 0.5rem 0 0.6rem; font-size: clamp(1.25rem, 0.6rem + 4.8vw, 2rem); line-height: 1.2; letter-spacing: -0.012em }
h2, h3, h4, h5, h6 { margin: 1.8rem 0 0.55rem; font-size: 1rem; line-height: 1.3 }
h2 { font-size: 1.22rem }
h3 { font-size: 1.09rem }

p, ul, ol, dl, blockquote, pre, table { margin: 0 0 var(--gap) }
ul, ol { padding-inline-start: 1.3em }
ol { padding-inline-start: calc(0.9em + var(--digitCount, 1) * 0.6em) }
li { margin-bottom: 0.35em }
li > :is(p, ul, ol) { margin: 0.35em 0 }
ol:has(> li[id]) { font-size: max(14px, 0.84rem) }
li cite { font-style: inherit }
li::marker { color: var(--textMuted) }
dd { margin: 0 0 0.5em; margin-inline-start: 1em }
blockquote { padding-inline-start: 0.9em; border-inline-start: 3px solid var(--accent); font-style: var(--quoteStyle) }
:is(blockquote, td, th, figcaption) > :last-child { margin-bottom: 0 }
hr { width: 4em; margin: 1.8rem auto; border: 0; border-top: 1px solid var(--textMuted); opacity: 0.5 }
mark { background: var(--highlight); color: inherit }
sup, sub { font-size: 0.72em; line-height: 0 }
/* A word joiner keeps a footnote marker on the line of its word. */
sup::before { content: "\\2060" }

a, img { -webkit-touch-callout: none; -webkit-user-drag: none }
a[href] { color: var(--primary); text-decoration-thickness: 1px; text-underline-offset: 0.18em }
a[href]:active { background: var(--primaryContainer) }
/* Padding enlarges a footnote's touch target without moving the text. */
sup a[href^="#"] { position: relative; margin: 0 -6px; padding: 14px 7px; font-family: var(--sans); font-weight: 600; text-decoration: none }

figure { margin: 1.3rem 0 }
img { max-width: 100%; height: auto; vertical-align: middle }
/* Diagrams with a transparent background are drawn for a white page. */
img.loaded { background: var(--imageBackground); cursor: zoom-in }
figure img { display: block; margin: 0 auto; border-radius: 12px }
figure img + img { margin-top: 8px }
img:not([src]) { color: transparent; background: var(--surfaceMuted); content: linear-gradient(transparent, transparent) }
figure img:not([src]) { width: 100%; aspect-ratio: 3 / 2 }
img:not([src], figure img) { width: 1em; height: 1em }
img.missing { display: none }
figcaption, caption { margin-top: 0.55em; font: var(--smallSize) / 1.45 var(--sans); color: var(--textMuted); text-align: start }
figcaption + figcaption { margin-top: 0.2em }
img.missing:first-child + figcaption::before { content: "Image not available"; display: block; font-weight: 600 }
figure > a:only-child { display: block; padding: 1.1em; border-radius: 12px; background: var(--surfaceMuted); font: 600 0.84rem / 1.3 var(--sans); text-align: center; text-decoration: none }
figure > a:only-child::before { content: ""; display: inline-block; width: 0.7em; height: 0.78em; margin-inline-end: 0.6em; background: currentColor; clip-path: polygon(0 0, 100% 50%, 0 100%) }

code, kbd, samp, pre { font-family: ui-monospace, Menlo, monospace; font-size: 0.8em; font-style: normal }
code, kbd { padding: 0.1em 0.3em; border-radius: 5px; background: var(--surfaceMuted) }
pre { padding: 0.9em 1em; border-radius: 12px; background: var(--surfaceMuted); font-size: var(--smallSize); line-height: 1.5; direction: ltr; tab-size: 2 }
pre code { padding: 0; font-size: inherit }
pre, table, math[display="block"], :is(p, dd):has(math) { overflow-x: auto; overflow-y: hidden }
math[display="block"] { margin: 0.6em 0; padding: 0.2em 0 }
table { display: block; margin-inline: calc(-1 * var(--margin)); padding-inline: var(--margin); border-collapse: collapse; font: max(13px, 0.78rem) / 1.45 var(--sans) }
caption { margin: 0 0 0.5em }
th, td { padding: 0.55em 0.7em; border: 1px solid var(--border); text-align: start; vertical-align: top }
th { background: var(--surfaceMuted) }
td.prose { min-width: 11em; overflow-wrap: anywhere }
td figure { margin: 0 }
td figure img { border-radius: 0 }
`;
