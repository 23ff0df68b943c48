import { Element, isTag, type ChildNode, type Document } from 'domhandler';
import { append, textContent } from 'domutils';

import type { TocEntry } from '../bookParser';
import { TARGET_SECTION_LENGTH } from '../section';
import { findElement, findElements, getChildElements, getLocalName } from '../xml';

export interface Fb2Section {
  nodes: ChildNode[];
  length: number;
  /** False while it has only titles and epigraphs, which stay with the chapter that follows. */
  hasContent: boolean;
}

interface Fb2Outline {
  sections: Fb2Section[];
  tableOfContents: TocEntry[];
}

const MAX_TITLE_LENGTH = 600;

/** Calibre can write a whole chapter inside its title. All but the first paragraph is moved out. */
function trimOverlongTitle(title: Element): void {
  const firstParagraph = getChildElements(title, 'p').at(0);
  if (firstParagraph && textContent(title).length > MAX_TITLE_LENGTH) {
    const overflow = title.children.slice(title.children.indexOf(firstParagraph) + 1);
    overflow.reverse().forEach(node => append(title, node));
  }
}

/** Returns the text of a title without its note markers. */
function getTitleText(node: ChildNode): string {
  if (!isTag(node)) {
    return textContent(node);
  }
  const text = node.attribs.type === 'note' ? '' : node.children.map(getTitleText).join('');
  return getLocalName(node.name) === 'p' ? `${text} ` : text;
}

/** Flattens the nested `section` elements into one section per chapter, after the cover. */
export function splitBodies(fictionBook: Document, hasCover: boolean): Fb2Outline {
  const sections: Fb2Section[] = [];
  const tableOfContents: TocEntry[] = [];
  let openSection: Fb2Section | null = null;

  function appendNode(node: ChildNode, isContent: boolean): void {
    if (!openSection || openSection.length > TARGET_SECTION_LENGTH) {
      openSection = { nodes: [], length: 0, hasContent: false };
      sections.push(openSection);
    }
    openSection.nodes.push(node);
    openSection.length += textContent(node).length;
    openSection.hasContent ||= isContent;
  }

  function appendChapter(element: Element, depth: number): void {
    getChildElements(element, 'title').forEach(trimOverlongTitle);
    const titleText = getChildElements(element, 'title').map(getTitleText).join('');
    const title = titleText.replace(/\s+/g, ' ').trim();
    if (title !== '' && openSection?.hasContent) {
      openSection = null;
    }
    const anchorId = element.attribs.id || (title && `toc-entry-${tableOfContents.length}`);
    appendNode(new Element('section', { id: anchorId }), false);
    if (title !== '') {
      const target = { sectionIndex: sections.length - 1, anchorId };
      tableOfContents.push({ title, depth, target });
    }
    appendChildren(element, title === '' ? depth : depth + 1);
  }

  function appendChildren(parent: Element, depth: number): void {
    for (const node of parent.children) {
      const name = isTag(node) ? getLocalName(node.name) : '';
      if (isTag(node) && name === 'section') {
        appendChapter(node, depth);
      } else if (isTag(node) || textContent(node).trim() !== '') {
        appendNode(node, name !== 'title' && name !== 'epigraph');
      }
    }
  }

  const coverPage = findElement(fictionBook, 'coverpage');
  if (coverPage && hasCover) {
    appendChildren(coverPage, 0);
  }
  findElements(fictionBook, 'body').forEach((body, bodyIndex) => {
    openSection = null;
    if (bodyIndex > 0 && body.attribs.name) {
      // A named body holds notes. Each stays one element, whose text is the content of its popup.
      body.children.filter(isTag).forEach(note => appendNode(note, true));
    } else {
      appendChildren(body, 0);
    }
  });
  return { sections, tableOfContents };
}
