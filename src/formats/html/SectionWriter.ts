import type { Anchor, Section, SplitPoint, TextRange } from '../section';
import { escapeXml } from '../xml';
import { BLOCK_ELEMENTS, UNSPLITTABLE_ELEMENTS } from './allowList';
import { ATOMIC_ELEMENTS } from './atomicElements';
import type { Attributes } from './sanitizeAttributes';

export interface OutputElement {
  name: string;
  attributes: Attributes;
  isPreformatted: boolean;
  isAuxiliary: boolean;
}

interface OpenElement extends OutputElement {
  startTag: string;
  startOffset: number;
  isSplittable: boolean;
}

export type SectionContent = Pick<
  Section,
  'xhtml' | 'text' | 'anchors' | 'auxiliaryRanges' | 'splitPoints'
>;

/** The minimum character count between split points at block boundaries. */
const SPLIT_INTERVAL = 1000;
/** The character count after which a run without a block boundary is split anyway. */
const FORCED_SPLIT_INTERVAL = 16_000;
const TEXT_RUN_PATTERN = /[^]{1,4000}[^\s]{0,100}\s?/gu;
const MAX_TEXT_RUN_LENGTH = 4000;

const COLLAPSIBLE_WHITESPACE_PATTERN = /[ \t\r\n]{2,}|[\t\r\n]/g;
// With the u flag, the surrogate range matches only unpaired surrogates.
const INVALID_XML_CHARACTER_PATTERN = /[\0-\x08\v\f\x0e-\x1f\ud800-\udfff\ufffe\uffff]/gu;

function serializeStartTag(name: string, attributes: Attributes): string {
  let markup = `<${name}`;
  for (const key in attributes) {
    markup += ` ${key}="${escapeXml(attributes[key].replace(INVALID_XML_CHARACTER_PATTERN, ''))}"`;
  }
  return `${markup}>`;
}

function replaceTrailingSpace(parts: string[]): void {
  parts.push(`${parts.pop()?.slice(0, -1)}\n`);
}

/**
 * Writes well-formed XHTML and its plain text together, so that their offsets always match. The
 * output is XML because an HTML parser would move or drop text, in tables and in `pre`.
 */
export class SectionWriter {
  private readonly markupParts: string[] = [];
  private readonly textParts: string[] = [];
  private readonly openElements: OpenElement[] = [];
  private readonly anchors: Anchor[] = [];
  private readonly auxiliaryRanges: TextRange[] = [];
  private readonly splitPoints: SplitPoint[] = [];
  private markupLength = 0;
  private textLength = 0;
  private elementCount = 0;
  private lastSplitOffset = 0;
  private isAtLineStart = true;
  private isAfterSpace = false;

  openElement(element: OutputElement): void {
    const { name } = element;
    const parent = this.openElements.at(-1);
    const isParentSplittable = parent?.isSplittable ?? true;
    if (BLOCK_ELEMENTS.has(name)) {
      this.endLine();
      if (isParentSplittable) {
        this.addSplitPointIfDue(SPLIT_INTERVAL);
      }
    }

    const startTag = serializeStartTag(name, element.attributes);
    this.appendMarkup(startTag);
    this.elementCount += 1;
    this.openElements.push({
      ...element,
      startTag,
      startOffset: this.textLength,
      isPreformatted: element.isPreformatted || (parent?.isPreformatted ?? false),
      isSplittable: isParentSplittable && !UNSPLITTABLE_ELEMENTS.has(name),
    });
    if (ATOMIC_ELEMENTS.has(name)) {
      this.appendPlainText(' ');
      this.isAfterSpace = false;
    }
  }

  closeElement(): void {
    const element = this.openElements.pop();
    if (!element) {
      throw new Error('closeElement was called with no open element');
    }
    if (BLOCK_ELEMENTS.has(element.name)) {
      this.endLine();
    }
    this.appendMarkup(`</${element.name}>`);
    if (element.name === 'math' || element.name === 'svg') {
      // Whitespace inside these is not rendered, so it cannot stand for a space after them.
      this.isAfterSpace = false;
    }

    const range = { startOffset: element.startOffset, endOffset: this.textLength };
    if (element.attributes.id) {
      this.anchors.push({ id: element.attributes.id, ...range });
    }
    if (element.isAuxiliary) {
      this.auxiliaryRanges.push(range);
    }
  }

  /** Records a link target that has no element in the output. */
  addAnchor(id: string): void {
    this.anchors.push({ id, startOffset: this.textLength, endOffset: this.textLength });
  }

  writeLineBreak(): void {
    if (this.openElements.at(-1)?.isPreformatted) {
      this.appendText('\n');
    } else {
      this.endLine();
      this.appendMarkup('<br/>');
    }
  }

  writeText(sourceText: string): void {
    const text = this.normalizeWhitespace(sourceText.replace(INVALID_XML_CHARACTER_PATTERN, ''));
    if (text === '') {
      return;
    }
    const runs = text.length > MAX_TEXT_RUN_LENGTH ? (text.match(TEXT_RUN_PATTERN) ?? []) : [text];
    for (const run of runs) {
      this.addSplitPointIfDue(FORCED_SPLIT_INTERVAL);
      this.appendText(run);
    }
  }

  /** Wraps the output in `html` and `body` elements. All other elements must be closed. */
  finishSection(htmlAttributes: Attributes, bodyAttributes: Attributes): SectionContent {
    const prefix =
      serializeStartTag('html', {
        ...htmlAttributes,
        xmlns: 'http://www.w3.org/1999/xhtml',
        'xmlns:epub': 'http://www.idpf.org/2007/ops',
      }) + serializeStartTag('body', bodyAttributes);
    const suffix = '</body></html>';
    return {
      xhtml: prefix + this.markupParts.join('') + suffix,
      text: this.textParts.join(''),
      anchors: this.anchors,
      auxiliaryRanges: this.auxiliaryRanges,
      splitPoints: this.splitPoints
        .filter(point => point.textOffset < this.textLength)
        .map(point => ({
          ...point,
          markupOffset: prefix.length + point.markupOffset,
          openingMarkup: prefix + point.openingMarkup,
          closingMarkup: point.closingMarkup + suffix,
        })),
    };
  }

  private normalizeWhitespace(text: string): string {
    if (this.openElements.at(-1)?.isPreformatted) {
      return text.replace(/\r\n?/g, '\n');
    }
    const collapsed = text.replace(COLLAPSIBLE_WHITESPACE_PATTERN, ' ');
    const isLeadingSpaceRedundant = this.isAtLineStart || this.isAfterSpace;
    return isLeadingSpaceRedundant && collapsed[0] === ' ' ? collapsed.slice(1) : collapsed;
  }

  private addSplitPointIfDue(interval: number): void {
    if (this.textLength - this.lastSplitOffset < interval) {
      return;
    }
    this.lastSplitOffset = this.textLength;
    this.splitPoints.push({
      textOffset: this.textLength,
      markupOffset: this.markupLength,
      elementCount: this.elementCount,
      openingMarkup: this.openElements.map(element => element.startTag).join(''),
      closingMarkup: this.openElements.reduce((markup, { name }) => `</${name}>${markup}`, ''),
    });
  }

  private endLine(): void {
    const hasTrailingSpace = this.isAfterSpace && this.markupParts.at(-1)?.endsWith(' ');
    if (hasTrailingSpace) {
      replaceTrailingSpace(this.markupParts);
      replaceTrailingSpace(this.textParts);
      this.isAtLineStart = true;
      this.isAfterSpace = false;
    } else if (!this.isAtLineStart) {
      this.appendText('\n');
    }
  }

  private appendText(text: string): void {
    this.appendMarkup(escapeXml(text));
    this.appendPlainText(text);
  }

  private appendPlainText(text: string): void {
    this.textParts.push(text);
    this.textLength += text.length;
    this.isAtLineStart = text.endsWith('\n');
    this.isAfterSpace = text.endsWith(' ');
  }

  private appendMarkup(markup: string): void {
    this.markupParts.push(markup);
    this.markupLength += markup.length;
  }
}
