import type { LinkTarget } from '../bookParser';
import { ALLOWED_ATTRIBUTES, type Namespace } from './allowList';
import { sanitizeStyleAttribute, type UrlRewriter } from './sanitizeCss';

export type Attributes = Record<string, string>;

export interface ReferenceRewriters {
  rewriteUrl: UrlRewriter;
  resolveLink(href: string): LinkTarget | null;
}

export const EXTERNAL_URL_PATTERN = /^(https?:\/\/|mailto:)/i;

// SVG presentation attributes are parsed as CSS, where an escape sequence can spell url().
const EXTERNAL_PAINT_PATTERN = /\\|image|url\((?!#)/i;

/**
 * Keeps the allowed attributes of an element. A link loses its `href`, so that it cannot navigate
 * the WebView, and has its target in `data-` attributes instead.
 */
export function sanitizeAttributes(
  elementName: string,
  namespace: Namespace,
  attributes: Attributes,
  { rewriteUrl, resolveLink }: ReferenceRewriters,
): Attributes {
  const sanitized: Attributes = {};
  for (const name in attributes) {
    const allowedName = ALLOWED_ATTRIBUTES[namespace].get(name);
    if (allowedName && !(namespace === 'svg' && hasExternalPaint(name, attributes[name]))) {
      sanitized[allowedName] = attributes[name];
    }
  }
  if (attributes.style) {
    sanitized.style = sanitizeStyleAttribute(attributes.style, rewriteUrl);
  }

  const href = (attributes.src ?? attributes.href ?? attributes['xlink:href'])?.trim();
  if (!href) {
    return sanitized;
  }
  switch (elementName) {
    case 'a':
      return { ...sanitized, ...getLinkAttributes(href, resolveLink(href)) };
    case 'img':
    case 'image': {
      const url = rewriteUrl(href);
      return url ? { ...sanitized, [elementName === 'img' ? 'src' : 'href']: url } : sanitized;
    }
    default:
      return namespace === 'svg' && href.startsWith('#') ? { ...sanitized, href } : sanitized;
  }
}

function hasExternalPaint(name: string, value: string): boolean {
  return name !== 'id' && name !== 'class' && EXTERNAL_PAINT_PATTERN.test(value);
}

function getLinkAttributes(href: string, target: LinkTarget | null): Attributes {
  if (target) {
    return {
      'data-link': 'internal',
      'data-section-index': String(target.sectionIndex),
      'data-anchor-id': target.anchorId ?? '',
    };
  }
  return EXTERNAL_URL_PATTERN.test(href) ? { 'data-link': 'external', 'data-url': href } : {};
}
