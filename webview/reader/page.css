@import '@fontsource-variable/literata/wght.css';
@import '@fontsource-variable/literata/wght-italic.css';
@import '@fontsource-variable/lora/wght.css';
@import '@fontsource-variable/lora/wght-italic.css';
@import '@fontsource-variable/nunito/wght.css';
@import '@fontsource-variable/nunito/wght-italic.css';
@import '@fontsource-variable/noto-sans/wght.css';
@import '@fontsource-variable/noto-sans/wght-italic.css';
@import '@fontsource/atkinson-hyperlegible/400.css';
@import '@fontsource/atkinson-hyperlegible/400-italic.css';
@import '@fontsource/atkinson-hyperlegible/700.css';
@import '@fontsource/opendyslexic/400.css';
@import '@fontsource/opendyslexic/400-italic.css';
@import '@fontsource/opendyslexic/700.css';

/* The package's own rule limits the font to Latin characters. */
@font-face {
  font-family: 'STIX Two Math';
  src: url('@fontsource/stix-two-math/files/stix-two-math-latin-400-normal.woff2');
}

body {
  position: fixed;
  inset: 0;
  margin: 0;
  overflow: clip;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: none;
  -webkit-touch-callout: none;
}

/* Unlike hidden, clip cannot be scrolled by dragging a selection handle. */
.pages,
.sheet {
  position: absolute;
  inset: 0;
  z-index: 0;
  overflow: clip;
  touch-action: none;
}

.sheet {
  contain: strict;
  background: var(--background-color);
  opacity: 0;
  will-change: transform, opacity;
}

.sheet[aria-hidden='false'] {
  z-index: 1;
  opacity: 1;
}

.sheet > .slice {
  position: absolute;
  column-fill: auto;
  will-change: transform;
}

.scroller {
  position: absolute;
  z-index: 0;
  overflow: hidden auto;
  overflow-anchor: none;
  overscroll-behavior: contain;
  scrollbar-width: none;
  touch-action: pan-y;
}

.scroller > div {
  position: relative;
  contain: content;
}

.scroller > .section-end {
  padding-bottom: 72px;
}

.slice.fixed-page {
  position: absolute;
  contain: strict;
  background: white;
  color: black;
  transform-origin: top left;
  will-change: auto;
}

.ruler,
.auto-scroll-line {
  position: absolute;
  top: 0;
  right: 0;
  left: 0;
  z-index: 1;
  background: var(--accent-color);
  pointer-events: none;
}

.ruler {
  opacity: 0.16;
  transition: transform 80ms ease-out;
}

.auto-scroll-line {
  height: 2px;
  opacity: 0.4;
}
