@layer deckle {
  interlinear-row,
  interlinear-row > * {
    display: block;
    text-align: start;
    text-indent: 0;
  }

  interlinear-row {
    inline-size: 100%;
    padding-block: 0.6em;
    border-block-end: 1px solid var(--dimmed-text-color);
    line-height: 1.4;
    break-inside: avoid;
  }

  /* WebKit breaks a table across columns between its lines, but cuts through a grid. */
  interlinear-row[data-layout='sideBySide'] {
    display: table;
    table-layout: fixed;
    font-size: 0.9em;
  }

  interlinear-row[data-layout='sideBySide'] > * {
    display: table-cell;
    vertical-align: top;
  }

  interlinear-row[data-layout='sideBySide'] > interlinear-original {
    padding-inline-end: 0.8em;
  }

  :is(h1, h2, h3) interlinear-row[data-layout] {
    font-size: calc(16px * var(--font-scale));
  }

  p:has(interlinear-row) {
    margin-block: 0 !important;
  }

  interlinear-row + br {
    display: none;
  }

  interlinear-translation::before {
    color: var(--accent-color);
    content: attr(data-text);
  }

  interlinear-translation[aria-hidden='true']::before {
    color: transparent;
    opacity: 0.4;
    text-decoration-line: line-through;
    text-decoration-color: var(--dimmed-text-color);
    text-decoration-thickness: 0.7em;
  }
}
