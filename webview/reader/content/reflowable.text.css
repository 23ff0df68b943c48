/*
 * Layered rules lose to the publisher's normal rules and win against its important ones, so this
 * sheet holds both the defaults and the user's overrides.
 */
@layer deckle {
  html,
  body {
    position: static !important;
    width: auto !important;
    min-width: 0 !important;
    max-width: none !important;
    height: auto !important;
    max-height: none !important;
    margin: 0 !important;
    padding: 0 !important;
    overflow: visible !important;
    columns: auto !important;
    background: none !important;
    color: var(--text-color) !important;
    font-size: calc(16px * var(--font-scale)) !important;
  }

  html {
    font-family: serif;
    text-align: var(--text-align);
    overflow-wrap: break-word;
  }

  body,
  blockquote,
  dd,
  div,
  li,
  p {
    line-height: var(--line-spacing) !important;
    orphans: 1 !important;
    widows: 1 !important;
  }

  body {
    -webkit-hyphens: var(--hyphens) !important;
    hyphens: var(--hyphens) !important;
    /* With text-wrap: pretty, line breaks would depend on where a slice starts. */
    text-wrap: wrap !important;
  }

  :host(.user-font) body,
  :host(.user-font)
    body
    :not(
      :is(code, kbd, pre, samp, tt, math, svg, h1, h2, h3),
      :is(code, pre, math, svg, h1, h2, h3) *
    ) {
    font-family: var(--font-family) !important;
  }

  :host(.horizontal) * {
    writing-mode: horizontal-tb !important;
  }

  h1,
  h2,
  h3,
  h4,
  h5,
  h6 {
    line-height: 1.3;
    break-after: avoid;
  }

  :is(h1, h2, h3, h4, h5, h6, pre, table) {
    --text-align: start;
    --left-text-align: left;
    -webkit-hyphens: manual;
    hyphens: manual;
  }

  pre,
  table {
    max-inline-size: 100% !important;
    overflow: visible !important;
    text-align: start;
  }

  pre {
    font-size: 0.8em;
    white-space: pre-wrap !important;
    overflow-wrap: anywhere;
  }

  tr,
  figure {
    break-inside: avoid;
  }

  sub,
  sup,
  a[*|type~='noteref'] {
    line-height: 0;
  }

  img,
  svg {
    box-sizing: border-box;
    max-width: min(100%, var(--page-width));
    max-height: calc(var(--page-height) - 1em) !important;
    object-fit: contain;
    break-inside: avoid;
  }

  img[width][height] {
    height: auto;
  }

  svg {
    --font-scale: 1;
  }

  /* Brackets stretch only in a font with a MATH table, and Android has none. */
  math {
    font-family: 'STIX Two Math', math !important;
  }

  a[data-link] {
    color: var(--accent-color) !important;
    cursor: pointer;
  }

  a[data-link='external'] {
    text-decoration: underline;
  }

  bionic-prefix {
    font-weight: 700;
  }

  ::selection {
    background-color: var(--selection-color);
  }

  [data-trimmed]:not(td, th) {
    display: none !important;
  }

  [data-leading],
  [data-continued] {
    margin-block-start: 0 !important;
    break-before: auto !important;
  }

  [data-continued] {
    padding-block-start: 0 !important;
    border-block-start: 0 !important;
  }

  [data-continued-line] {
    text-indent: 0 !important;
  }

  li[data-continued] {
    list-style: none !important;
  }

  [data-continued]::before {
    content: none !important;
  }

  [data-continued]::first-letter {
    all: unset !important;
  }

  [data-continued]::first-line {
    all: unset !important;
  }
}
