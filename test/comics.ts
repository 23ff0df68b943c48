import { range } from 'lodash-es';
import sharp from 'sharp';

import type { ArchiveEntries } from '@dev/books/buildComic';

/** An 800 px wide PNG of horizontal bands, each of which shows its label. */
export function createBandedImage(labels: number[], bandHeightPx = 1200) {
  const bands = labels.map(
    (label, index) => `<g transform="translate(0 ${index * bandHeightPx})">
      <rect width="800" height="${bandHeightPx}" fill="hsl(${label * 47}, 60%, 80%)"/>
      <text x="400" y="${bandHeightPx / 2}" font-size="200" text-anchor="middle">${label}</text></g>`,
  );
  const svg = `<svg width="800" height="${labels.length * bandHeightPx}">${bands.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** The entries `1.png`, `2.png` and so on. */
export async function createNumberedPages(pageCount: number): Promise<ArchiveEntries> {
  const entries = range(1, pageCount + 1).map(async number => [
    `${number}.png`,
    await createBandedImage([number]),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}
