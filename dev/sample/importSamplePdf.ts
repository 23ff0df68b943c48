import { range } from 'lodash-es';

import type { Services } from '@services/createServices';
import { TEMPORARY_DIRECTORY } from '@services/storage/paths';

import { buildPdf } from '../books/buildPdf';

const TITLE = 'Reading the Tide';
const AUTHOR = 'Morwenna Hale';
const INK_COLOR = '#1d1d1f';
const SEA_COLORS = ['#9cc5c9', '#5b9aa6', '#2d6c80', '#14405a'];
const MARGIN = 62;

const CHAPTERS = {
  'Twice a Day': [
    'Anyone who has left a towel too near the water knows the first fact about the tide, which is that it moves faster than it appears to. The second fact is more useful. It keeps an appointment, and the appointment can be worked out years in advance by a person with a pencil.',
    'The moon does most of the pulling. It draws the ocean into a long, low heap on the side of the earth that faces it, and leaves a second heap behind on the side that faces away. The earth turns beneath both, so that most harbours meet high water twice in a day. While the earth is turning the moon has moved on a little, and it takes about fifty minutes to catch up. That is why the fisherman who sailed at six this morning will sail at ten to seven tomorrow.',
    'The sun pulls too, with a little under half the effect. At new moon and at full moon the two work together, and the water comes further up the beach and goes further down it. These are the spring tides, which have nothing to do with the season. A week later the two pull across one another, the sea seems to lose interest, and we have the neaps.',
    'None of this tells you what will happen on your own shore, because the heap of water has to find its way there around headlands and over banks. A funnel of a bay will squeeze it to the height of a house. An island may split it in two and deliver the halves an hour apart. The old pilots carried these local habits in their heads, and spoke of them as one speaks of a difficult relation, with exasperation and a certain amount of pride.',
    'You can learn the habits of one beach in a fortnight. Choose a rock that is covered at some tides and not at others, visit it at the same hour every day, and write down how much of it you can see. By the time the moon is the same shape again you will have a table of your own, and you will trust it more than the printed one.',
    'Keep an eye on the weather as well. A low glass lets the sea stand higher, by about a hand for every ten millibars, and three days of wind from the sea will hold the ebb in a harbour long after it should have gone.',
  ],
  'The Rule of Twelfths': [
    'The tide does not rise at an even pace. It begins as though it had all day, hurries through the middle hours, and slows again as it arrives. Sailors reckon it by dividing the whole rise into twelve parts. One part comes in the first hour and two in the second, three in each of the next two hours, then two, then one.',
    'Half of all the water therefore arrives in the middle two hours. This is when sandbanks become islands, and when the stream in a narrow channel runs faster than anyone can swim. People who are cut off have seldom forgotten the tide. They watched it for the first hour, saw how little it was doing, and drew the natural conclusion.',
    'So go out on the ebb, and turn for home when the water turns. If the way back crosses a gully, remember that the gully fills first, from behind you, and without a sound.',
  ],
  'What the Shore Records': [
    'A shore keeps its own tide table. The highest line of dry weed was left by the last springs, and the wet line below it by this morning. If there are several lines, each lower and fresher than the one before, the tides are falling away toward neaps. If there is only one, they are building, and each has swept up the work of the last.',
    'On rock the record is kept in living things, each at the level where it can bear to be dry for just so long. Orange lichen takes only spray. Barnacles want wetting twice a day. Kelp shows itself for an hour at the lowest springs, and if you can see it lying over in the shallows, brown and shining, you are standing on the bed of the sea and should think about your boots.',
  ],
};

function drawCover(document: PDFKit.PDFDocument): void {
  const { width, height } = document.addPage().page;
  document.rect(0, 0, width, height).fill('#f3ead7');
  document.circle(width - 110, 270, 34).fill('#e2a13c');
  SEA_COLORS.forEach((color, index) => {
    const y = 330 + 58 * index;
    document.moveTo(0, y).bezierCurveTo(width / 3, y - 55, width / 1.6, y + 45, width, y - 15);
    document.lineTo(width, height).lineTo(0, height).fill(color);
  });
  document.font('Times-Bold').fontSize(50).text(TITLE, 48, 70, { width: 250 });
  document.font('Times-Italic').fontSize(20).moveDown(0.4).text(AUTHOR);
}

function drawTideChart(document: PDFKit.PDFDocument): void {
  const baseline = document.y + 110;
  [1, 3, 6, 9, 11, 12].forEach((twelfthCount, hour) => {
    document
      .rect(MARGIN + 40 + 36 * hour, baseline, 32, -8 * twelfthCount)
      .fill(SEA_COLORS[hour === 2 || hour === 3 ? 2 : 0]);
  });
  document.fillColor(INK_COLOR).font('Times-Italic').fontSize(9);
  document.text('Figure 1. The height of the water after each hour.', MARGIN, baseline + 14, {
    align: 'center',
  });
  document.moveDown(1.5);
}

function drawChapter(document: PDFKit.PDFDocument, title: string, paragraphs: string[]): void {
  document.addPage().outline.addItem(title);
  document
    .fillColor(SEA_COLORS[3])
    .font('Times-Bold')
    .fontSize(21)
    .moveDown()
    .text(title)
    .moveDown(0.6);
  paragraphs.forEach((paragraph, index) => {
    document.fillColor(INK_COLOR).font('Times-Roman').fontSize(11.5);
    document.text(paragraph, { align: 'justify', lineGap: 2.5, indent: index === 0 ? 0 : 14 });
    if (title === 'The Rule of Twelfths' && index === 0) {
      drawTideChart(document);
    }
  });
}

function drawRunningHeaders(document: PDFKit.PDFDocument): void {
  for (const pageIndex of range(1, document.bufferedPageRange().count)) {
    document.switchToPage(pageIndex);
    document.fillColor('#6b6b70').font('Times-Italic').fontSize(9);
    document.text(TITLE, MARGIN, 36).text(String(pageIndex + 1), MARGIN, 36, { align: 'right' });
  }
}

export async function importSamplePdf({ fileSystem, importer }: Services): Promise<void> {
  const options = {
    margin: MARGIN,
    bufferPages: true,
    lang: 'en',
    info: { Title: TITLE, Author: AUTHOR },
  };
  const bytes = await buildPdf(options, document => {
    drawCover(document);
    Object.entries(CHAPTERS).forEach(([title, paragraphs]) =>
      drawChapter(document, title, paragraphs),
    );
    drawRunningHeaders(document);
  });
  const path = `${TEMPORARY_DIRECTORY}/tide.pdf`;
  await fileSystem.writeFile(path, bytes);
  await importer.importSingleFile({ uri: fileSystem.getUri(path), name: 'tide.pdf' });
}
