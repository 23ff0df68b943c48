import { sumBy } from 'lodash-es';

import type { BookContent } from '../bookParser';
import { getHeadingDepths } from '../headingDepths';
import { addDefaultStylesheet } from '../html/defaultStylesheet';
import { createSectionConverter, NULL_RESOLVER } from '../html/sectionConverter';
import { TARGET_SECTION_LENGTH } from '../section';
import { escapeXml } from '../xml';
import { renderAozoraMarkup } from './aozora';
import { findHeadings, type Heading } from './headings';
import { detectWrapWidth, getLineWidth, unwrapLines } from './reflow';

interface TextSection {
  /** Consecutive headings, such as a part and its first chapter, share a section. */
  headings: Heading[];
  lines: string[];
  length: number;
}

const MAX_VERSE_WIDTH = 80;

function splitSections(lines: string[], headings: Heading[]): TextSection[] {
  const headingsByLineIndex = new Map(headings.map(heading => [heading.lineIndex, heading]));
  let section: TextSection = { headings: [], lines: [], length: 0 };
  const sections = [section];
  lines.forEach((line, lineIndex) => {
    const heading = headingsByLineIndex.get(lineIndex);
    const isBlockStart = lines[lineIndex - 1] === '';
    const isFull = section.length > TARGET_SECTION_LENGTH * (isBlockStart ? 1 : 2);
    if (heading ? section.length > 0 : isFull && line !== '') {
      section = { headings: [], lines: [], length: 0 };
      sections.push(section);
    }
    if (heading) {
      section.headings.push(heading);
    } else {
      section.lines.push(line);
      section.length += line.length;
    }
  });
  return sections;
}

function renderText(text: string): string {
  return renderAozoraMarkup(escapeXml(text.trim()));
}

function renderBlock(block: string, wrapWidth: number | null): string {
  const lines = unwrapLines(block.split('\n').filter(Boolean), wrapWidth);
  const paragraphs = lines.map(line => `<p dir="auto">${renderText(line)}</p>`).join('');
  const isVerse = lines.length > 1 && lines.every(line => getLineWidth(line) <= MAX_VERSE_WIDTH);
  return isVerse ? `<div class="stanza">${paragraphs}</div>` : paragraphs;
}

/** Finds the chapters and paragraphs of `text`, whose line ends must be normalized. */
export function parsePlainText(text: string): BookContent {
  const lines = text.split('\n').map(line => line.trimEnd());
  const wrapWidth = detectWrapWidth(lines);
  const sections = splitSections(lines, findHeadings(lines, text.length));
  const headings = sections.flatMap((section, sectionIndex) =>
    section.headings.map(heading => ({ ...heading, sectionIndex })),
  );
  const depths = getHeadingDepths(headings.map(heading => heading.level));
  const convertDocument = createSectionConverter(NULL_RESOLVER);

  function renderHeading({ lineIndex }: Heading): string {
    return `<h2 id="line-${lineIndex}" class="centered">${renderText(lines[lineIndex])}</h2>`;
  }

  return {
    structure: {
      sectionSourceSizes: sections.map(
        section => section.length + sumBy(section.headings, heading => heading.title.length),
      ),
      tableOfContents: headings.map(({ title, sectionIndex, lineIndex }, index) => ({
        title,
        depth: depths[index],
        target: { sectionIndex, anchorId: `line-${lineIndex}` },
      })),
      readingDirection: 'ltr',
    },

    convertSection(sectionIndex) {
      const section = sections[sectionIndex];
      const blocks = section.lines.join('\n').split(/\n{2,}/);
      const markup = [
        ...section.headings.map(renderHeading),
        ...blocks.map(block => renderBlock(block, wrapWidth)),
      ].join('');
      return convertDocument({ markup: addDefaultStylesheet(markup), path: '' });
    },
  };
}
