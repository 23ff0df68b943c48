@layer deckle {
  body :not(a[data-link], svg *) {
    border-color: var(--dimmed-text-color) !important;
    background-color: transparent !important;
    color: inherit !important;
  }

  /* These formats can be black line art on a transparent background. */
  :host(:not(.has-dark-styles)) body img:is([src$='.png'], [src$='.gif'], [src$='.svg']) {
    background-color: #e6e6e6 !important;
  }

  svg {
    fill: currentColor;
  }
}
