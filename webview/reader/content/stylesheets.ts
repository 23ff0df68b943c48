import { memoize } from 'lodash-es';

import type { ReaderSlice } from '@platform/rpc/readerPage';

import darkThemeCss from './darkTheme.text.css';
import fixedPageCss from './fixedPage.text.css';
import interlinearCss from './interlinear.text.css';
import reflowableCss from './reflowable.text.css';

const COLOR_SCHEME_QUERY_PATTERN = /\(\s*prefers-color-scheme\s*:\s*(dark|light)\s*\)/g;
const ALWAYS_TRUE_QUERY = '(min-width:0)';
const ALWAYS_FALSE_QUERY = '(max-width:0)';

function createStylesheet(css: string): CSSStyleSheet {
  const stylesheet = new CSSStyleSheet();
  stylesheet.replaceSync(css);
  return stylesheet;
}

const reflowableStylesheet = createStylesheet(reflowableCss + interlinearCss);
const fixedPageStylesheet = createStylesheet(fixedPageCss);
const darkThemeStylesheet = createStylesheet('');
export const decorationStylesheet = createStylesheet('');

const schemeDependentSources = new Map<CSSStyleSheet, string>();
let isDarkTheme = false;

/** Makes the publisher's colour scheme queries follow the reading theme, not the system. */
function resolveColorScheme(css: string): string {
  return css.replace(COLOR_SCHEME_QUERY_PATTERN, (_query, scheme) =>
    (scheme === 'dark') === isDarkTheme ? ALWAYS_TRUE_QUERY : ALWAYS_FALSE_QUERY,
  );
}

export function hasColorSchemeRules(css: string): boolean {
  return css.includes('prefers-color-scheme');
}

const getPublisherStylesheet = memoize((css: string): CSSStyleSheet => {
  const stylesheet = createStylesheet(resolveColorScheme(css));
  if (hasColorSchemeRules(css)) {
    schemeDependentSources.set(stylesheet, css);
  }

  // Browsers ignore @font-face inside a shadow tree.
  const fontRules = [...stylesheet.cssRules].filter(rule => rule instanceof CSSFontFaceRule);
  if (fontRules.length > 0) {
    document.adoptedStyleSheets.push(
      createStylesheet(fontRules.map(rule => rule.cssText).join('')),
    );
  }
  return stylesheet;
});

/** A stylesheet's URLs were resolved against the directory of the book that was open. */
export function clearPublisherStylesheets(): void {
  getPublisherStylesheet.cache.clear?.();
  schemeDependentSources.clear();
  document.adoptedStyleSheets = [];
}

export function getSliceStylesheets({ stylesheets, fixedPageSize }: ReaderSlice): CSSStyleSheet[] {
  return [
    ...(fixedPageSize ? [fixedPageStylesheet] : [reflowableStylesheet, darkThemeStylesheet]),
    ...stylesheets.map(css => getPublisherStylesheet(css)),
    decorationStylesheet,
  ];
}

export function setDarkTheme(isDark: boolean): void {
  if (isDark === isDarkTheme) {
    return;
  }
  isDarkTheme = isDark;
  darkThemeStylesheet.replaceSync(isDark ? darkThemeCss : '');
  for (const [stylesheet, css] of schemeDependentSources) {
    stylesheet.replaceSync(resolveColorScheme(css));
  }
}
