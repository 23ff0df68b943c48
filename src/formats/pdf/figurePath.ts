import type { Box } from './geometry';

export interface PageRegion {
  pageIndex: number;
  /** Null for the whole page. */
  box: Box | null;
}

/** The resource path encodes the region, so that rendering it needs no layout analysis. */
export function formatFigurePath(pageIndex: number, { left, top, right, bottom }: Box): string {
  const edges = [Math.floor(left), Math.floor(top), Math.ceil(right), Math.ceil(bottom)];
  return `figure-${pageIndex}-${edges.join('-')}.jpg`;
}

export function parseFigurePath(path: string): PageRegion {
  const [pageIndex, left, top, right, bottom] = (path.match(/\d+/g) ?? []).map(Number);
  return { pageIndex, box: { left, top, right, bottom } };
}
