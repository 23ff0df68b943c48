html {
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: none;
  -webkit-touch-callout: none;
}

body {
  margin: 0;
}

.scroller {
  position: fixed;
  inset: 0;
  overflow: auto;
  overflow-anchor: none;
  overscroll-behavior: none;
  scrollbar-width: none;
  touch-action: pan-x pan-y;
  background: var(--background-color);
}

/* One page that fits the screen. A drag moves the pages, and not the scroll position. */
.scroller.fitted {
  overflow: clip;
  touch-action: none;
}

.pages {
  position: relative;
  overflow: clip;
}

.fitted .pages {
  overflow: visible;
}

.page {
  position: absolute;
  contain: size layout style;
  overflow: clip;
  background: #ffffff;
  box-shadow: 0 0 0 0.5px #80808040;
}

/* A page turn then moves layers, and repaints nothing. */
.fitted .page {
  will-change: translate;
}

/* Its unit of length is the point. */
.surface {
  position: absolute;
  transform-origin: 0 0;
}

.surface canvas,
.decoration {
  position: absolute;
  transform-origin: 0 0;
  pointer-events: none;
  user-select: none;
}

.decoration {
  box-sizing: border-box;
  border-radius: 1.5px;
  mix-blend-mode: multiply;
}

.night .page {
  background: #212121;
}

.night canvas {
  filter: invert(0.87) hue-rotate(180deg);
}

.night .decoration {
  mix-blend-mode: screen;
}

.text {
  position: absolute;
  transform-origin: 0 0;
}

/* The frame that shows the next page then paints no word of the previous one. */
.off-screen .text {
  content-visibility: hidden;
}

.word {
  position: absolute;
  color: transparent;
  white-space: pre;
}

.word::selection {
  color: transparent;
  background: var(--selection-color);
}
