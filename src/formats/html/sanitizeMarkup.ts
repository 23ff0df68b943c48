import { Parser } from 'htmlparser2';

import { assertWithinLimit, MAX_NESTING_DEPTH } from '../limits';
import type { PageSize } from '../section';
import { getLocalName, splitTokens } from '../xml';
import { ALLOWED_ELEMENTS, DISCARDED_ELEMENTS, type Namespace } from './allowList';
import { readDeclaredPageSize } from './pageSize';
import { sanitizeAttributes, type Attributes, type ReferenceRewriters } from './sanitizeAttributes';
import { PRESERVED_WHITESPACE_PATTERN } from './sanitizeCss';
import { SectionWriter, type SectionContent } from './SectionWriter';

export type StyleSource = { href: string } | { css: string };

export interface SanitizedMarkup extends SectionContent {
  /** The document's `link` and `style` elements, not yet sanitized. */
  styleSources: StyleSource[];
  declaredPageSize: PageSize | null;
}

interface SourceElement {
  name: string;
  namespace: Namespace;
  isDiscarded: boolean;
  isWritten: boolean;
  /** For an `ol` element: the number of its next item. */
  nextItemNumber?: number;
}

const NAMESPACE_URIS = {
  svg: 'http://www.w3.org/2000/svg',
  math: 'http://www.w3.org/1998/Math/MathML',
};
const AUXILIARY_TYPE_PATTERN = /noteref|pagebreak|backlink/;

function isAuxiliaryElement(name: string, attributes: Attributes): boolean {
  const type = attributes['epub:type'] ?? attributes.role;
  return name === 'rt' || name === 'rp' || (!!type && AUXILIARY_TYPE_PATTERN.test(type));
}

function isStylesheetLink({ rel, href }: Attributes): boolean {
  return rel?.trim().toLowerCase() === 'stylesheet' && !!href;
}

/** Passes HTML, XHTML or SVG through the allow-list, in one pass. */
export function sanitizeMarkup(
  markup: string,
  rewriters: ReferenceRewriters,
  preformattedClasses: string[] = [],
): SanitizedMarkup {
  const writer = new SectionWriter();
  const stack: SourceElement[] = [];
  const styleSources: StyleSource[] = [];
  const rootAttributes = { html: {}, body: {} };
  let declaredPageSize: PageSize | null = null;
  let styleText = '';

  function isPreformatted(name: string, { style, class: classNames }: Attributes): boolean {
    return (
      name === 'pre' ||
      (!!style && PRESERVED_WHITESPACE_PATTERN.test(style)) ||
      preformattedClasses.some(className => splitTokens(classNames).includes(className))
    );
  }

  /** Returns true if it opened an element in the output. */
  function writeStartTag(name: string, namespace: Namespace, source: Attributes): boolean {
    const outputName = ALLOWED_ELEMENTS[namespace].get(name);
    if (name === 'a' && source.name) {
      writer.addAnchor(source.name);
    }
    if (name === 'br') {
      writer.writeLineBreak();
    }
    if (!outputName || name === 'br') {
      if (source.id) {
        writer.addAnchor(source.id);
      }
      return false;
    }

    const attributes = sanitizeAttributes(name, namespace, source, rewriters);
    const parent = stack.at(-1);
    if (name === 'svg' || name === 'math') {
      attributes.xmlns = NAMESPACE_URIS[name];
    } else if (name === 'li' && parent?.nextItemNumber !== undefined) {
      // An explicit value keeps the numbering when a slice starts in the middle of the list.
      attributes.value ??= String(parent.nextItemNumber);
      parent.nextItemNumber = Number(attributes.value) + 1;
    }
    writer.openElement({
      name: outputName,
      attributes,
      isPreformatted: isPreformatted(name, source),
      isAuxiliary: isAuxiliaryElement(name, source),
    });
    return true;
  }

  function handleOpenTag(qualifiedName: string, attributes: Attributes): void {
    assertWithinLimit('nesting-depth-limit', stack.length + 1, MAX_NESTING_DEPTH);
    const name = getLocalName(qualifiedName);
    const parent = stack.at(-1);
    const namespace = name === 'svg' || name === 'math' ? name : (parent?.namespace ?? 'html');
    const isDiscarded = parent?.isDiscarded || DISCARDED_ELEMENTS.has(name);

    if (name === 'html' || name === 'body') {
      rootAttributes[name] = sanitizeAttributes(name, 'html', attributes, rewriters);
    } else if (name === 'link' && isStylesheetLink(attributes)) {
      styleSources.push({ href: attributes.href });
    }
    declaredPageSize ??= readDeclaredPageSize(name, attributes);

    const isAscendingList = name === 'ol' && attributes.reversed === undefined;
    stack.push({
      name,
      namespace,
      isDiscarded,
      isWritten: !isDiscarded && writeStartTag(name, namespace, attributes),
      nextItemNumber: isAscendingList ? Number(attributes.start ?? 1) : undefined,
    });
  }

  function handleText(text: string): void {
    const parent = stack.at(-1);
    if (parent?.name === 'style') {
      styleText += text;
    } else if (!parent?.isDiscarded) {
      writer.writeText(text);
    }
  }

  function handleCloseTag(): void {
    const element = stack.pop();
    if (element?.isWritten) {
      writer.closeElement();
    } else if (element?.name === 'style') {
      styleSources.push({ css: styleText.replace(/<!\[CDATA\[|\]\]>/g, '') });
      styleText = '';
    }
  }

  new Parser(
    { onopentag: handleOpenTag, ontext: handleText, onclosetag: handleCloseTag },
    { recognizeSelfClosing: true, recognizeCDATA: true },
  ).end(markup);

  const content = writer.finishSection(rootAttributes.html, rootAttributes.body);
  return { ...content, styleSources, declaredPageSize };
}

/** Returns the text of an HTML fragment, with one line per block. */
export function extractPlainText(markup: string): string {
  return sanitizeMarkup(markup, { rewriteUrl: () => null, resolveLink: () => null }).text.trim();
}
