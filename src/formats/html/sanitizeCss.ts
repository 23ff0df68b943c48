import type { Atrule, CssNode, Declaration, Rule } from 'css-tree';
import generateCss from 'css-tree/generator';
import parseCss from 'css-tree/parser';
import walkCss from 'css-tree/walker';

import { splitTokens } from '../xml';

/** Returns the URL to write for `href`, or null if the resource is not in the book. */
export type UrlRewriter = (href: string) => string | null;

export interface SanitizedStylesheet {
  css: string;
  /** The `href` of each removed `@import` rule. */
  importHrefs: string[];
  /** Classes whose rules preserve whitespace, which the text conversion must then keep. */
  preformattedClasses: string[];
}

const ALLOWED_AT_RULES = new Set(
  splitTokens('counter-style font-face layer media namespace supports'),
);

// Functions that load a string as a URL, such as image-set(), are deliberately absent.
const ALLOWED_FUNCTIONS = new Set(
  splitTokens(`
    attr calc circle clamp color-mix counter counters ellipse format grayscale hsl hsla inset invert
    linear-gradient local matrix max min minmax polygon radial-gradient rect repeat rgb rgba rotate
    scale scalex scaley skew skewx skewy translate translatex translatey var`),
);

const ABSOLUTE_LENGTH_PATTERN = /^[\d.]+(px|pt|pc|mm|cm|in)$/;
const FONT_SIZE_KEYWORD_LENGTHS = new Map([
  ['xx-small', '9px'],
  ['x-small', '10px'],
  ['small', '13px'],
  ['medium', '16px'],
  ['large', '18px'],
  ['x-large', '24px'],
  ['xx-large', '32px'],
]);
// A section is shown in a shadow tree, where these units would refer to the page around it.
const ROOT_RELATIVE_UNITS = new Map([
  ['rem', '16px*var(--font-scale,1)'],
  ['vh', 'var(--page-height,100vh)/100'],
  ['vw', 'var(--page-width,100vw)/100'],
]);
const TEXT_ALIGN_VARIABLES = new Map([
  ['justify', 'var(--text-align,justify)'],
  ['left', 'var(--left-text-align,left)'],
]);

export const PRESERVED_WHITESPACE_PATTERN = /white-space\s*:\s*(pre|break-spaces)/i;
const SUBJECT_CLASS_PATTERN = /\.([\w-]+)\s*(?=,|$)/g;

export function sanitizeStylesheet(css: string, rewriteUrl: UrlRewriter): SanitizedStylesheet {
  const root = parseCss(css, { parseRulePrelude: false, parseCustomProperty: true });
  const importHrefs: string[] = [];
  const preformattedClasses: string[] = [];
  walkCss(root, node => {
    if (node.type === 'Atrule' && node.name.toLowerCase() === 'import') {
      importHrefs.push(getImportHref(node));
    } else if (node.type === 'Rule') {
      preformattedClasses.push(...getPreformattedClasses(node));
    }
  });
  return { css: generateSanitizedCss(root, rewriteUrl), importHrefs, preformattedClasses };
}

export function sanitizeStyleAttribute(style: string, rewriteUrl: UrlRewriter): string {
  const root = parseCss(style, { context: 'declarationList', parseCustomProperty: true });
  return generateSanitizedCss(root, rewriteUrl);
}

function generateSanitizedCss(root: CssNode, rewriteUrl: UrlRewriter): string {
  walkCss(root, (node, item, list) => {
    if (list && !sanitizeNode(node, rewriteUrl)) {
      list.remove(item);
    }
    // A sanitized value may contain Raw nodes that sanitizeDeclaration wrote.
    return node.type === 'Declaration' ? walkCss.skip : undefined;
  });
  return generateCss(root);
}

/** Rewrites `node` in place. Returns false if it must be removed. */
function sanitizeNode(node: CssNode, rewriteUrl: UrlRewriter): boolean {
  switch (node.type) {
    case 'Raw':
      return false;
    case 'Atrule':
      return ALLOWED_AT_RULES.has(node.name.toLowerCase());
    case 'Declaration':
      return sanitizeDeclaration(node, rewriteUrl);
    default:
      return true;
  }
}

function sanitizeDeclaration(declaration: Declaration, rewriteUrl: UrlRewriter): boolean {
  let isAllowed = true;
  walkCss(declaration.value, (node, item) => {
    if (node.type === 'Url' && !node.value.startsWith('#')) {
      const url = rewriteUrl(node.value);
      isAllowed &&= url !== null;
      node.value = url ?? '';
    } else if (node.type === 'Function') {
      isAllowed &&= ALLOWED_FUNCTIONS.has(node.name.toLowerCase());
    } else if (node.type === 'Raw') {
      isAllowed = false;
    } else if (node.type === 'Dimension' && ROOT_RELATIVE_UNITS.has(node.unit)) {
      const value = `calc(${node.value}*${ROOT_RELATIVE_UNITS.get(node.unit)})`;
      item.data = { type: 'Raw', value };
    }
  });

  declaration.property = declaration.property.replace(/^-epub-(?!text-combine)/i, '');
  const adjustableValue = getAdjustableValue(declaration);
  if (adjustableValue) {
    declaration.value = { type: 'Raw', value: adjustableValue };
  }
  return isAllowed;
}

/** Returns a value that follows the user's size or alignment setting, where one applies. */
function getAdjustableValue(declaration: Declaration): string | undefined {
  const property = declaration.property.toLowerCase();
  if (property === 'text-align') {
    return TEXT_ALIGN_VARIABLES.get(generateCss(declaration.value).toLowerCase());
  }
  if (property === 'font-size') {
    const value = generateCss(declaration.value).toLowerCase();
    const length = FONT_SIZE_KEYWORD_LENGTHS.get(value) ?? value;
    return ABSOLUTE_LENGTH_PATTERN.test(length) ? `calc(${length}*var(--font-scale,1))` : undefined;
  }
  return undefined;
}

function getImportHref({ prelude }: Atrule): string {
  const target = prelude?.type === 'AtrulePrelude' ? prelude.children.first : null;
  return target?.type === 'Url' || target?.type === 'String' ? target.value : '';
}

function getPreformattedClasses(rule: Rule): string[] {
  if (!PRESERVED_WHITESPACE_PATTERN.test(generateCss(rule.block))) {
    return [];
  }
  return Array.from(generateCss(rule.prelude).matchAll(SUBJECT_CLASS_PATTERN), match => match[1]);
}
