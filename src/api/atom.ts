import type { Element } from 'domhandler';
import { getInnerHTML, textContent } from 'domutils';
import { compact } from 'lodash-es';

import { extractPlainText } from '@formats/html/sanitizeMarkup';
import { escapeXml, getChildElements, getElementText } from '@formats/xml';

/** Ignores elements of other namespaces, such as `media:title` beside `title`. */
export function getOwnChildren(parent: Element, localName: string): Element[] {
  const prefix = parent.name.slice(0, parent.name.indexOf(':') + 1);
  return getChildElements(parent, localName).filter(
    ({ name }) => name.length === prefix.length + localName.length && name.startsWith(prefix),
  );
}

export function readChildText(parent: Element, localName: string): string {
  return getElementText(getOwnChildren(parent, localName).at(0));
}

/** Reads an Atom text construct as HTML. */
export function readAtomHtml(parent: Element, localName: string): string {
  const element = getOwnChildren(parent, localName).at(0);
  if (!element) {
    return '';
  }
  const { type = 'text' } = element.attribs;
  if (type.includes('xhtml')) {
    return getInnerHTML(element, { xmlMode: true }).trim();
  }
  return (type.includes('html') ? textContent(element) : escapeXml(textContent(element))).trim();
}

export function readAtomTitle(parent: Element): string {
  return extractPlainText(readAtomHtml(parent, 'title')).replaceAll('\n', ' ');
}

export function readAtomAuthor(parent: Element): string {
  const names = getOwnChildren(parent, 'author').map(author => readChildText(author, 'name'));
  return compact(names).join(', ');
}
