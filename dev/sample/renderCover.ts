import { readFileSync } from 'node:fs';

import { escapeXml } from '@formats/xml';

import type { CoverArt } from './coverArt';

const FONT_MODULE = '@fontsource-variable/literata/files/literata-latin-wght-normal.woff2';
const TITLE_LINE_PATTERN = /\S.{0,13}(?=\s|$)/g;
const TITLE_LINE_HEIGHT = 78;

export function renderCover(title: string, author: string, art: CoverArt): string {
  const font = readFileSync(require.resolve(FONT_MODULE), 'base64');
  const lines = title.match(TITLE_LINE_PATTERN) ?? [];
  const getLineY = (index: number): number => 186 + index * TITLE_LINE_HEIGHT;
  const titleElements = lines.map(
    (line, index) => `<text x="300" y="${getLineY(index)}">${escapeXml(line)}</text>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 600 900">
<style>@font-face{font-family:Cover;font-weight:200 900;src:url(data:font/woff2;base64,${font})}</style>
<rect width="600" height="900" fill="${art.background}"/>${art.drawing}
<g font-family="Cover" text-anchor="middle" fill="${art.lettering}">
<g font-size="70" font-weight="700">${titleElements.join('')}</g>
<text x="300" y="${getLineY(lines.length) - 20}" font-size="28" letter-spacing="5">${escapeXml(author.toUpperCase())}</text>
</g></svg>`;
}
