import type { ReaderSlice } from '@platform/rpc/readerPage';

import { TextIndex } from './TextIndex';

/** Returns the slice's `html` element, without the content before `visibleStartOffset`. */
export function parseSlice({ xhtml, startOffset, visibleStartOffset }: ReaderSlice): HTMLElement {
  const parsed = new DOMParser().parseFromString(xhtml, 'application/xhtml+xml');
  if (visibleStartOffset > startOffset) {
    trimContentBefore(parsed.body, new TextIndex(parsed.body, startOffset), visibleStartOffset);
  }
  return parsed.documentElement;
}

/**
 * Empties and hides the elements before `offset`. They stay in the tree so that selectors such as
 * `p + p` still match, and the remaining text therefore breaks into the same lines as before.
 */
function trimContentBefore(body: HTMLElement, index: TextIndex, offset: number): void {
  const { node, startOffset } = index.getEntry(offset);
  const precedingNode = index.getEntry(offset - 1).node;
  let isInsideLine = index.getText(offset - 1, offset) !== '\n';
  const ancestors: Element[] = [];
  for (let parent = node.parentElement; parent && parent !== body; parent = parent.parentElement) {
    ancestors.push(parent);
  }

  for (const ancestor of ancestors) {
    ancestor.toggleAttribute(ancestor.contains(precedingNode) ? 'data-continued' : 'data-leading');
    ancestor.toggleAttribute('data-continued-line', isInsideLine);
    // Only a block's text ends with a line feed, so this stops at the innermost block.
    isInsideLine &&= !ancestor.textContent.endsWith('\n');
  }

  if (node instanceof Text) {
    node.deleteData(0, offset - startOffset);
  }
  [node, ...ancestors].forEach(trimPrecedingSiblings);
}

function trimPrecedingSiblings(node: Node): void {
  for (let sibling = node.previousSibling; sibling; sibling = sibling.previousSibling) {
    sibling.textContent = '';
    if (sibling instanceof Element) {
      sibling.toggleAttribute('data-trimmed');
    }
  }
}
