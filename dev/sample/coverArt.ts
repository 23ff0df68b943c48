import { range } from 'lodash-es';

/** SVG drawings on a 600 × 900 canvas. The lettering covers the top third. */
export interface CoverArt {
  background: string;
  lettering: string;
  drawing: string;
}

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return range(count).map(drawShape).join('');
}

function drawWave(y: number, phase: number, color: string): string {
  return `<path fill="${color}" d="M${-phase} ${y}${'q30 36 60 0'.repeat(12)}V900H0Z"/>`;
}

export const COVER_ART: Record<string, CoverArt> = {
  whale: {
    background: '#e9dfc6',
    lettering: '#14304a',
    drawing:
      '<circle cx="410" cy="500" r="130" fill="#d9603b"/>' +
      '<path fill="#fffdf6" stroke="#14304a" stroke-width="5" d="M240 760c20-70 28-120 20-170-70-6-130-50-150-130 60 34 130 10 180 76 40-70 110-56 166-96-8 84-62 134-130 148-2 56 12 110 44 172Z"/>' +
      repeatShape(4, index =>
        drawWave(700 + index * 48, index * 30, ['#3f7f95', '#2b6480', '#1d4a68', '#14304a'][index]),
      ),
  },
  lighthouse: {
    background: '#12263f',
    lettering: '#f6e7bd',
    drawing:
      '<path fill="#f2c45a" opacity=".85" d="M400 455 0 370V600Zm0 0 200-40V520Z"/>' +
      '<path fill="#f4efe4" d="M372 490h56l26 290H346Z"/>' +
      '<path fill="#c8452f" d="M366 556h68l5 56H361Zm-10 112h88l5 56H351ZM364 436l36-36 36 36Z"/>' +
      '<path fill="#fff6d0" d="M378 436h44v42H378Z"/><path fill="#0a1626" d="M360 478h80v14H360Z"/>' +
      drawWave(790, 10, '#1f4468') +
      '<path fill="#0a1626" d="M190 900l90-100 60-28h130l70 40 60 20v68Z"/>',
  },
  orchard: {
    background: '#f3d9a4',
    lettering: '#3b2a1a',
    drawing:
      '<path fill="none" stroke="#4a3220" stroke-width="14" d="M-10 440Q250 380 610 470"/>' +
      repeatShape(
        9,
        index =>
          `<path fill="${index % 2 ? '#5d7b3a' : '#3f5f30'}" transform="translate(${20 + index * 68} ${428 + (index - 3) ** 2}) rotate(${index % 2 ? -40 : 50})" d="M0 0q46-40 100 0Q46 36 0 0Z"/>`,
      ) +
      '<path stroke="#4a3220" stroke-width="8" d="M300 422v80"/>' +
      '<path fill="#c9672c" d="M300 490c52 0 50 70 76 118 70 110 20 200-76 200s-146-90-76-200c26-48 24-118 76-118Z"/>' +
      '<path fill="#e08b42" d="M262 610c-46 70-40 140 10 164-20-50-22-104-10-164Z"/>',
  },
  train: {
    background: '#5b2333',
    lettering: '#fbe9d7',
    drawing:
      '<circle cx="300" cy="560" r="190" fill="#eda76b"/>' +
      '<path fill="#26101a" d="M0 640H600V900H0Z"/>' +
      repeatShape(
        4,
        index => `<path fill="#8d3b42" d="M${22 + index * 150} 900V740a53 53 0 0 1 106 0V900Z"/>`,
      ) +
      repeatShape(
        4,
        index =>
          `<rect x="${index * 118 - 10}" y="584" width="110" height="52" rx="10" fill="#26101a"/>`,
      ) +
      repeatShape(
        12,
        index =>
          `<rect x="${2 + index * 32 + Math.floor(index / 3) * 22}" y="596" width="20" height="16" fill="#ffe3a3"/>`,
      ),
  },
  orbit: {
    background: '#0e1020',
    lettering: '#e8ecff',
    drawing:
      repeatShape(
        7,
        index =>
          `<circle cx="300" cy="900" r="${200 + index * 56}" fill="none" stroke="#7c8cff" stroke-width="2" opacity="${0.9 - index * 0.11}"/>`,
      ) +
      '<circle cx="300" cy="900" r="150" fill="#ff7a59"/><circle cx="480" cy="579" r="26" fill="#6fe0d0"/>' +
      '<circle cx="130" cy="451" r="12" fill="#e8ecff"/>',
  },
  paper: {
    background: '#1f5a52',
    lettering: '#f5f0e1',
    drawing: repeatShape(
      5,
      index =>
        `<path fill="${['#7fae9c', '#b5cdb4', '#e2d9b5', '#e9b978', '#f7f2e4'][index]}" d="M${-index * 23} ${440 + index * 88}${'l19-9 14 12 23-14 17 9 21-7'.repeat(8)}V900H0Z"/>`,
    ),
  },
  birds: {
    background: '#cfe0e6',
    lettering: '#1d3140',
    drawing:
      '<path fill="#9dbcc6" d="M0 720H600V900H0Z"/><path fill="#c2a878" d="M0 800q220-60 600 30v70H0Z"/>' +
      repeatShape(
        26,
        index =>
          `<path fill="#1d3140" transform="translate(${50 + index * 19} ${640 - index * 8 + Math.sin(index * 2.3) * 62}) scale(${0.6 + (index % 4) * 0.22})" d="M-26-8Q-10-16 0 0 10-16 26-8 10-8 0 8-10-8-26-8Z"/>`,
      ),
  },
};
