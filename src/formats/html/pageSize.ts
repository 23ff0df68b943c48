import type { PageSize } from '../section';
import type { Attributes } from './sanitizeAttributes';

function parsePageSize(widthText = '', heightText = ''): PageSize | null {
  const width = parseFloat(widthText);
  const height = parseFloat(heightText);
  return width > 0 && height > 0 ? { width, height } : null;
}

/** Reads the size that a viewport `meta` element or an `svg` element declares. */
export function readDeclaredPageSize(elementName: string, attributes: Attributes): PageSize | null {
  if (elementName === 'meta' && attributes.name === 'viewport') {
    return parsePageSize(
      /width\s*=\s*(\d+)/.exec(attributes.content)?.[1],
      /height\s*=\s*(\d+)/.exec(attributes.content)?.[1],
    );
  }
  if (elementName === 'svg') {
    const [, , width, height] = attributes.viewbox?.trim().split(/[\s,]+/) ?? [];
    return parsePageSize(width ?? attributes.width, height ?? attributes.height);
  }
  return null;
}
