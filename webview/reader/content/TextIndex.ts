import { sortedIndex, sortedLastIndex } from 'lodash-es';

import { ATOMIC_ELEMENTS } from '@formats/html/atomicElements';

/** Marks an element that the page added, whose text is not part of the section. */
export const GENERATED_ATTRIBUTE = 'data-generated';

export interface TextEntry {
  node: Text | Element;
  startOffset: number;
  endOffset: number;
}

/** Recursion, because a TreeWalker with a filter is several times slower. */
function collectTextNodes(parent: Element, nodes: (Text | Element)[] = []): (Text | Element)[] {
  for (let node = parent.firstChild; node; node = node.nextSibling) {
    if (node instanceof Text) {
      nodes.push(node);
    } else if (node instanceof Element && !isExcluded(node)) {
      if (ATOMIC_ELEMENTS.has(node.localName)) {
        nodes.push(node);
      }
      collectTextNodes(node, nodes);
    }
  }
  return nodes;
}

function isExcluded(element: Element): boolean {
  return element.hasAttribute(GENERATED_ATTRIBUTE) || element.hasAttribute('data-trimmed');
}

/** Maps between offsets in a section's plain text and positions in the DOM of a slice. */
export class TextIndex {
  readonly entries: TextEntry[] = [];
  readonly startOffset: number;
  readonly endOffset: number;
  private readonly text: string = '';
  private readonly entryStartOffsets: number[];

  constructor(root: Element, startOffset: number) {
    for (const node of collectTextNodes(root)) {
      const entryStartOffset = startOffset + this.text.length;
      this.text += node instanceof Text ? node.data : ' ';
      const endOffset = startOffset + this.text.length;
      this.entries.push({ node, startOffset: entryStartOffset, endOffset });
    }
    this.startOffset = startOffset;
    this.endOffset = startOffset + this.text.length;
    this.entryStartOffsets = this.entries.map(entry => entry.startOffset);
  }

  getText(startOffset: number, endOffset: number): string {
    return this.text.substring(startOffset - this.startOffset, endOffset - this.startOffset);
  }

  /** Returns the entry that contains the character at `offset`, which must be in the slice. */
  getEntry(offset: number): TextEntry {
    return this.entries[sortedLastIndex(this.entryStartOffsets, offset) - 1];
  }

  /** Returns the part of the range that is in the slice, or null if that is empty. */
  createRange(startOffset: number, endOffset: number): Range | null {
    const start = Math.max(startOffset, this.startOffset);
    const end = Math.min(endOffset, this.endOffset);
    if (start >= end) {
      return null;
    }
    const first = this.getEntry(start);
    const last = this.entries[sortedIndex(this.entryStartOffsets, end) - 1];
    const range = new Range();
    if (first.node instanceof Text) {
      range.setStart(first.node, start - first.startOffset);
    } else {
      range.setStartBefore(first.node);
    }
    if (last.node instanceof Text) {
      range.setEnd(last.node, end - last.startOffset);
    } else {
      range.setEndAfter(last.node);
    }
    return range;
  }

  /** Converts a DOM boundary point inside the slice to a text offset. */
  getOffset(container: Node, offsetInContainer: number): number {
    const containingEntry = this.entries.find(entry => entry.node === container);
    if (containingEntry && container instanceof Text) {
      return containingEntry.startOffset + offsetInContainer;
    }
    const boundary = new Range();
    boundary.setStart(container, offsetInContainer);
    const nextEntry = this.entries.find(entry => boundary.comparePoint(entry.node, 0) >= 0);
    return nextEntry?.startOffset ?? this.endOffset;
  }
}
