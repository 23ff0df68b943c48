import { range } from 'lodash-es';
import sharp from 'sharp';

import { buildCbz, type ArchiveEntries } from '../books/buildComic';

const INK = '#1d2433';
const SKY_COLORS = ['#bfe3f2', '#ffe2a8', '#f7a889', '#6c6fa8', '#2b3463', '#ffd0c2'];
const CAPTIONS = [
  [
    'Mina folded it from a bus timetable.',
    'The gutter did the rest.',
    'By noon it had found the river.',
  ],
  ['Nobody had told it about weirs.', 'It went over backwards.', 'It came up, a little softer.'],
  [
    'Evening. The banks drew apart.',
    'The water began to taste of salt.',
    'The 7.15 to Marsh End had run.',
  ],
  ['Then it was very dark.', 'A light turned, far off.', 'The boat did what paper does. It held.'],
  [
    'Morning, and another shore.',
    'A boy unfolded it on his knee.',
    'He is still waiting for that bus.',
  ],
];

function drawWave(y: number, color: string): string {
  return `<path d="M-60 ${y} q50 -34 100 0 ${'t100 0 '.repeat(9)} V1300 H-60Z" fill="${color}" stroke="${INK}" stroke-width="4"/>`;
}

function drawScene(sceneIndex: number, skyColor: string, height: number): string {
  const boatX = 180 + ((sceneIndex * 190) % 400);
  const tilt = [-6, 12, 3][sceneIndex % 3];
  const horizon = height * 0.7;
  return `<rect width="800" height="${height}" fill="${skyColor}"/>
<circle cx="${760 - boatX}" cy="${horizon - 50}" r="${height / 6}" fill="#fff6dc" stroke="${INK}" stroke-width="4"/>
${drawWave(horizon, '#4f9fc4')}
<g transform="translate(${boatX} ${horizon}) rotate(${tilt}) scale(${Math.sqrt(height / 360)})" stroke="${INK}" stroke-width="4" stroke-linejoin="round">
<path d="M-55 0 0 -100 55 0Z" fill="#e9e4d6"/><path d="M-120 -25 0 0 120 -25 70 55 H-70Z" fill="#fff"/></g>
${drawWave(horizon + 60, '#2a6f97')}`;
}

function drawPanel(pageIndex: number, panelIndex: number): string {
  return `<svg x="30" y="${30 + 388 * panelIndex}" width="740" height="364">
${drawScene(pageIndex + panelIndex, SKY_COLORS[pageIndex], 364)}
<rect width="560" height="60" fill="#fff8d6" stroke="${INK}" stroke-width="4"/>
<text x="20" y="40" font-size="25" fill="${INK}">${CAPTIONS[pageIndex][panelIndex]}</text>
<rect width="740" height="364" fill="none" stroke="${INK}" stroke-width="10"/></svg>`;
}

function renderPage(drawing: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="1200" font-family="sans-serif">
<rect width="800" height="1200" fill="#fff"/>${drawing}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export async function buildSampleComic(): Promise<Uint8Array> {
  const cover = `${drawScene(1, SKY_COLORS[5], 1200)}
<g text-anchor="middle" font-size="140" font-weight="900" fill="${INK}">
<text x="400" y="220">PAPER</text><text x="400" y="370">BOAT</text></g>`;
  const pages = CAPTIONS.map((captions, pageIndex) =>
    range(captions.length)
      .map(panelIndex => drawPanel(pageIndex, panelIndex))
      .join(''),
  );
  const entries: ArchiveEntries = {
    'ComicInfo.xml': Buffer.from(
      '<ComicInfo><Title>Paper Boat</Title><Writer>Noor Haddad</Writer></ComicInfo>',
    ),
  };
  for (const [index, drawing] of [cover, ...pages].entries()) {
    entries[`${index + 1}.jpg`] = await renderPage(drawing);
  }
  return buildCbz(entries);
}
