import { clamp } from 'lodash-es';

import type { MobiHeader } from './header';
import type { KindleMarkup } from './kindleMarkup';
import { NCX_TAGS, readNcx } from './ncx';
import type { PalmDatabase } from './palmDatabase';
import type { NavigationPoint, RawDocument } from './positions';
import { decodeRawText } from './rawText';
import { getResourcePath } from './resources';
import { extractPlainText } from '../html/sanitizeMarkup';
import { NULL_RESOLVER } from '../html/sectionConverter';

const FILEPOS_PATTERN = /\bfilepos=["']?(\d+)/gi;
const LINK_PATTERN = /<a\s[^<>]*\bfilepos=["']?(\d+)[^<>]*>([^]{0,1000}?)<\/a>/gi;
const TOC_REFERENCE_PATTERN = /<reference\s[^<>]*\btype=["']?toc\b[^<>]*>/i;
const CONTENT_PATTERN = /<img|(^|>)\s*[^<\s]/i;
const LEGACY_TAG_PATTERN = /<(a|img|font|p|div|blockquote)(\s[^<>]*)>/gi;
const ATTRIBUTE_PATTERN = /\s(\w+)=["']?([^\s"'>/]*)/g;

/** In `em`, for `<font size>` 1 to 7. */
const FONT_SIZES = [0.7, 0.85, 1, 1.15, 1.3, 1.5, 1.8];
const DEFAULT_FONT_SIZE = 3;

/** How a Kindle lays out markup that has no styles. */
const MOBI6_CSS = 'p { margin: 0; text-indent: 1.5em; } blockquote { margin: 0 0 0 1em; }';

/** Splits at page breaks. A part with nothing to show stays with a neighbour. */
function splitDocuments(rawText: string): RawDocument[] {
  const breakPositions = Array.from(rawText.matchAll(/<mbp:pagebreak/gi), match => match.index);
  const documents: RawDocument[] = [];
  let position = 0;
  let partStart = 0;
  for (const end of [...breakPositions, rawText.length]) {
    if (CONTENT_PATTERN.test(rawText.slice(partStart, end))) {
      documents.push({ position, rawMarkup: rawText.slice(position, end) });
      position = end;
    }
    partStart = end;
  }
  return documents;
}

function listLinkPositions(rawMarkup: string): number[] {
  return Array.from(rawMarkup.matchAll(FILEPOS_PATTERN), match => Number(match[1]));
}

/** Reads the links of the contents page, for a book without an NCX index. */
function readContentsPage(rawText: string, header: MobiHeader): NavigationPoint[] {
  const [position] = listLinkPositions(TOC_REFERENCE_PATTERN.exec(rawText)?.[0] ?? '');
  const page = position === undefined ? undefined : splitDocuments(rawText.slice(position)).at(0);
  return Array.from(page?.rawMarkup.matchAll(LINK_PATTERN) ?? [], ([, target, label]) => ({
    title: extractPlainText(decodeRawText(label, header)).replaceAll('\n', ' '),
    depth: 0,
    position: Number(target),
  })).filter(point => point.title !== '');
}

function formatLength(property: string, value: string | undefined): string {
  const match = /^(\d+(?:\.\d+)?)(em|pt|px|%)?$/.exec(value ?? '');
  return match ? `${property}:${match[1]}${match[2] ?? 'px'};` : '';
}

/** Returns the standard attribute that is equivalent to Mobipocket's own attributes. */
function translateAttributes(name: string, attributes: Partial<Record<string, string>>): string {
  const { filepos, recindex, size, height, width } = attributes;
  switch (name) {
    case 'a':
      return filepos ? `href="filepos:${filepos}"` : '';
    case 'img':
      return recindex ? `src="recindex:${recindex}"` : '';
    case 'font': {
      const step = Number(size) + (/^[+-]/.test(size ?? '') ? DEFAULT_FONT_SIZE : 0);
      const fontSize = FONT_SIZES[clamp(step, 1, FONT_SIZES.length) - 1];
      return fontSize ? `style="font-size:${fontSize}em"` : '';
    }
    default: {
      const style = formatLength('margin-top', height) + formatLength('text-indent', width);
      return style && `style="${style}"`;
    }
  }
}

function normalizeMarkup(markup: string): string {
  const html = markup.replace(LEGACY_TAG_PATTERN, (_tag, name: string, attributeMarkup: string) => {
    const attributes = Object.fromEntries(
      Array.from(attributeMarkup.toLowerCase().matchAll(ATTRIBUTE_PATTERN), ([, key, value]) => [
        key,
        value,
      ]),
    );
    // Of two attributes with one name, an HTML parser keeps the first.
    return `<${name} ${translateAttributes(name.toLowerCase(), attributes)}${attributeMarkup}>`;
  });
  return `<style>${MOBI6_CSS}</style>${html}`;
}

/** MOBI 6 is one HTML 3.2 document with page breaks, whose links are byte positions. */
export async function readMobi6Markup(
  rawText: string,
  database: PalmDatabase,
  header: MobiHeader,
): Promise<KindleMarkup> {
  const ncxPoints = await readNcx(
    database,
    header,
    entry => entry.valuesByTag[NCX_TAGS.position]?.[0] ?? 0,
  );
  return {
    documents: splitDocuments(rawText),
    navigationPoints: ncxPoints.length > 0 ? ncxPoints : readContentsPage(rawText, header),
    linkPositions: listLinkPositions(rawText),
    normalizeMarkup,
    readStylesheet: NULL_RESOLVER.readStylesheet,
    parseLinkPosition(href) {
      const match = /^filepos:(\d+)$/.exec(href);
      return match && Number(match[1]);
    },
    resolveResource(href) {
      const match = /^recindex:(\d+)$/.exec(href);
      return match && getResourcePath(Number(match[1]));
    },
  };
}
