import { memoize } from 'lodash-es';

import type { Decoration, DecorationStyle } from '@platform/viewer';

import { mountedViews, viewEvents, type SliceView } from './content/SliceView';
import { decorationStylesheet } from './content/stylesheets';

interface DrawnRange {
  view: SliceView;
  highlight: Highlight;
  range: Range;
}

interface DecorationGroup {
  decorations: Decoration[];
  drawnRanges: DrawnRange[];
  getHighlight(style: DecorationStyle): Highlight;
}

const groupsByName = new Map<string, DecorationGroup>();

/** The CSS Custom Highlight API styles ranges without changing the DOM or the text offsets. */
function registerHighlight(style: DecorationStyle, priority: number): Highlight {
  const name = `decoration-${CSS.highlights.size}`;
  const declarations = [
    style.backgroundColor && `background-color:${style.backgroundColor}`,
    style.textColor && `color:${style.textColor}`,
    style.underlineColor && 'text-decoration-line:underline',
    style.underlineColor && `text-decoration-color:${style.underlineColor}`,
  ];
  decorationStylesheet.insertRule(
    `::highlight(${name}){${declarations.filter(Boolean).join(';')}}`,
  );
  const highlight = new Highlight();
  highlight.priority = priority;
  CSS.highlights.set(name, highlight);
  return highlight;
}

function createGroup(priority: number): DecorationGroup {
  const getHighlight = memoize(
    (style: DecorationStyle) => registerHighlight(style, priority),
    style => JSON.stringify(style),
  );
  return { decorations: [], drawnRanges: [], getHighlight };
}

function drawGroup(group: DecorationGroup, view: SliceView): void {
  for (const decoration of group.decorations) {
    const range = view.createRange(decoration.range);
    if (range) {
      const highlight = group.getHighlight(decoration.style).add(range);
      group.drawnRanges.push({ view, highlight, range });
    }
  }
}

function eraseGroup(group: DecorationGroup, view: SliceView): void {
  for (const drawnRange of group.drawnRanges) {
    if (drawnRange.view === view) {
      drawnRange.highlight.delete(drawnRange.range);
    }
  }
  group.drawnRanges = group.drawnRanges.filter(drawnRange => drawnRange.view !== view);
}

export function setDecorations(groupName: string, decorations: Decoration[]): void {
  const group = groupsByName.get(groupName) ?? createGroup(groupsByName.size);
  groupsByName.set(groupName, group);
  group.decorations = decorations;
  for (const view of mountedViews) {
    eraseGroup(group, view);
    drawGroup(group, view);
  }
}

/** Returns the rectangles of each of the group's decorations that touch `element`. */
export function listDecorationRects(groupName: string, element: Element): DOMRect[][] {
  return (groupsByName.get(groupName)?.drawnRanges ?? [])
    .filter(({ range }) => range.intersectsNode(element))
    .map(({ range }) => [...range.getClientRects()]);
}

export function clearDecorations(): void {
  groupsByName.forEach((_group, groupName) => setDecorations(groupName, []));
}

viewEvents.on('mount', view => groupsByName.forEach(group => drawGroup(group, view)));
viewEvents.on('unmount', view => groupsByName.forEach(group => eraseGroup(group, view)));
