import { hasChildren, isTag, isText, type ChildNode, type Element } from 'domhandler';
import { pick } from 'lodash-es';

import { escapeXml, getAttribute, getLocalName } from '../xml';

type HtmlTag = [name: string, attributes?: Record<string, string | undefined>];

const HTML_TAGS = new Map<string, HtmlTag>([
  ['annotation', ['blockquote']],
  ['cite', ['blockquote']],
  ['code', ['code']],
  ['date', ['p', { class: 'attribution' }]],
  ['emphasis', ['em']],
  ['epigraph', ['div', { class: 'epigraph' }]],
  ['p', ['p']],
  ['poem', ['div', { class: 'poem' }]],
  ['section', ['section']],
  ['stanza', ['div', { class: 'stanza' }]],
  ['strikethrough', ['s']],
  ['strong', ['strong']],
  ['sub', ['sub']],
  ['subtitle', ['h4', { class: 'centered' }]],
  ['sup', ['sup']],
  ['table', ['table']],
  ['td', ['td']],
  ['text-author', ['p', { class: 'attribution' }]],
  ['th', ['th']],
  ['tr', ['tr']],
  ['v', ['p']],
]);
const COPIED_ATTRIBUTES = ['id', 'align', 'valign', 'colspan', 'rowspan'];
const HEADING_NAMES_BY_PARENT = new Map([
  ['body', 'h1'],
  ['section', 'h2'],
]);

function getParentName({ parent }: Element): string {
  return parent && isTag(parent) ? getLocalName(parent.name) : '';
}

function renderTag([name, attributes]: HtmlTag, element: Element): string {
  const attributeMarkup = Object.entries({
    ...pick(element.attribs, COPIED_ATTRIBUTES),
    ...attributes,
  })
    .map(([key, value]) => (value === undefined ? '' : ` ${key}="${escapeXml(value)}"`))
    .join('');
  return `<${name}${attributeMarkup}>${renderNodes(element.children)}</${name}>`;
}

function renderImage(element: Element): string {
  const attributes = { src: getAttribute(element, 'href'), alt: element.attribs.alt ?? '' };
  const image = renderTag(['img', attributes], element);
  const isBlock = ['body', 'section', 'coverpage'].includes(getParentName(element));
  const caption = `<figcaption>${escapeXml(element.attribs.title ?? '')}</figcaption>`;
  return isBlock ? `<figure class="illustration">${image}${caption}</figure>` : image;
}

function renderLink(element: Element): string {
  const href = getAttribute(element, 'href');
  return element.attribs.type === 'note'
    ? `<sup>${renderTag(['a', { href, 'epub:type': 'noteref' }], element)}</sup>`
    : renderTag(['a', { href }], element);
}

function renderElement(element: Element): string {
  const name = getLocalName(element.name);
  const parentName = getParentName(element);
  switch (name) {
    case 'a':
      return renderLink(element);
    case 'image':
      return renderImage(element);
    case 'empty-line':
      return parentName === 'title' ? '' : '<br/>';
    case 'title':
      return renderTag(
        [HEADING_NAMES_BY_PARENT.get(parentName) ?? 'h4', { class: 'centered' }],
        element,
      );
    default:
      // The paragraphs of a title are the lines of one heading.
      return renderTag(
        parentName === 'title' ? ['div'] : (HTML_TAGS.get(name) ?? ['span']),
        element,
      );
  }
}

/** Converts FictionBook elements to HTML, which is not yet sanitized. */
export function renderNodes(nodes: ChildNode[]): string {
  return nodes
    .map(node => {
      if (isTag(node)) {
        return renderElement(node);
      }
      if (isText(node)) {
        return escapeXml(node.data);
      }
      return hasChildren(node) ? renderNodes(node.children) : '';
    })
    .join('');
}
