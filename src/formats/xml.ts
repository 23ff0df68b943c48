import { DomHandler, isTag, type Document, type Element, type ParentNode } from 'domhandler';
import { findAll, findOne, textContent } from 'domutils';
import { decodeHTMLStrict } from 'entities';
import { Parser } from 'htmlparser2';

import { assertWithinLimit, MAX_NESTING_DEPTH } from './limits';

const XML_ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};
const HTML_ONLY_ENTITY_PATTERN = /&(?!(?:amp|lt|gt|quot|apos);)[a-z][a-z\d]{1,31};/gi;

class DepthLimitedDomHandler extends DomHandler {
  override onopentag(name: string, attributes: Record<string, string>): void {
    assertWithinLimit('nesting-depth-limit', this.tagStack.length, MAX_NESTING_DEPTH);
    super.onopentag(name, attributes);
  }
}

/** Parses XML leniently: a bare `&` is text, and HTML entities need no declaration. */
export function parseXml(xml: string): Document {
  const handler = new DepthLimitedDomHandler(null, { xmlMode: true });
  new Parser(handler, { xmlMode: true }).end(
    xml.replace(HTML_ONLY_ENTITY_PATTERN, entity => decodeHTMLStrict(entity)),
  );
  return handler.root;
}

/** Escapes text for element content or a double-quoted attribute value. */
export function escapeXml(text: string): string {
  return text.replace(/[&<>"]/g, character => XML_ESCAPES[character]);
}

/** Returns the name without its namespace prefix, in lower case. */
export function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1).toLowerCase();
}

export function findElement(parent: ParentNode, localName: string): Element | null {
  return findOne(element => getLocalName(element.name) === localName, parent.children);
}

export function findElements(parent: ParentNode, localName: string): Element[] {
  return findAll(element => getLocalName(element.name) === localName, parent.children);
}

export function getChildElements(parent: ParentNode, localName: string): Element[] {
  return parent.children.filter(isTag).filter(child => getLocalName(child.name) === localName);
}

export function getAttribute(element: Element, localName: string): string | undefined {
  const name = Object.keys(element.attribs).find(key => getLocalName(key) === localName);
  return name === undefined ? undefined : element.attribs[name];
}

/** Splits a space-separated attribute value, such as `class` or `epub:type`. */
export function splitTokens(attributeValue: string | undefined): string[] {
  return attributeValue?.match(/\S+/g) ?? [];
}

/** Returns the text content with collapsed whitespace, or an empty string without an element. */
export function getElementText(element: Element | null | undefined): string {
  return element
    ? textContent(element)
        .replace(/[ \t\r\n]+/g, ' ')
        .trim()
    : '';
}
