import type { TocEntry } from '@formats/bookParser';
import type { NavigationEntry } from '@formats/epub/writeDocuments';
import { getHeadingDepths } from '@formats/headingDepths';
import { TARGET_SECTION_LENGTH, type Section } from '@formats/section';

export interface ChapterPlan {
  chapters: { name: string; body: string }[];
  tableOfContents: NavigationEntry[];
}

interface ContentsEntry {
  title: string;
  level: number;
  pageIndex: number;
  anchorId: string;
}

const BODY_PATTERN = /<body[^>]*>([^]*)<\/body>/;
/** Layout analysis starts the id of a heading with its tag name. */
const HEADING_ID_PATTERN = /^h(\d)-/;
const MAX_LISTED_HEADING_LEVEL = 2;

function getPageAnchorId(pageIndex: number): string {
  return `page-${pageIndex + 1}`;
}

function listHeadings({ anchors, text }: Section, pageIndex: number): ContentsEntry[] {
  return anchors.map(({ id, startOffset, endOffset }) => ({
    title: text.slice(startOffset, endOffset).trim(),
    level: Number(HEADING_ID_PATTERN.exec(id)?.[1]),
    pageIndex,
    anchorId: id,
  }));
}

/** Uses the PDF's outline, or else the headings that were found, or else only `bookTitle`. */
function listContentsEntries(
  pages: Section[],
  outline: TocEntry[],
  bookTitle: string,
): ContentsEntry[] {
  const headingsByPage = pages.map(listHeadings);
  const outlineEntries = outline.flatMap(({ title, depth, target }) => {
    if (!target || title === '') {
      return [];
    }
    const pageIndex = target.sectionIndex;
    const heading = headingsByPage[pageIndex].find(candidate =>
      candidate.title.toLowerCase().endsWith(title.toLowerCase()),
    );
    return {
      title,
      level: depth,
      pageIndex,
      anchorId: heading?.anchorId ?? getPageAnchorId(pageIndex),
    };
  });
  const headingEntries = headingsByPage
    .flat()
    .filter(({ level }) => level <= MAX_LISTED_HEADING_LEVEL);
  return (
    [outlineEntries, headingEntries].find(entries => entries.length > 0) ?? [
      { title: bookTitle, level: 0, pageIndex: 0, anchorId: getPageAnchorId(0) },
    ]
  );
}

/** Groups the reflowed pages into chapters, each of which starts at a top-level contents entry. */
export function planChapters(
  pages: Section[],
  outline: TocEntry[],
  bookTitle: string,
): ChapterPlan {
  const entries = listContentsEntries(pages, outline, bookTitle);
  const depths = getHeadingDepths(entries.map(entry => entry.level));
  const chapterStarts = new Set(
    entries.filter((_, index) => depths[index] === 0).map(entry => entry.pageIndex),
  );
  const chapters: ChapterPlan['chapters'] = [];

  const chapterNamesByPage = pages.map(({ xhtml }, pageIndex) => {
    let chapter = chapters.at(-1);
    if (!chapter || chapterStarts.has(pageIndex) || chapter.body.length > TARGET_SECTION_LENGTH) {
      chapter = { name: `chapter-${chapters.length + 1}.xhtml`, body: '' };
      chapters.push(chapter);
    }
    chapter.body += `<div id="${getPageAnchorId(pageIndex)}">${BODY_PATTERN.exec(xhtml)?.[1] ?? ''}</div>\n`;
    return chapter.name;
  });

  return {
    chapters,
    tableOfContents: entries.map(({ title, pageIndex, anchorId }, index) => ({
      title,
      depth: depths[index],
      href: `${chapterNamesByPage[pageIndex]}#${anchorId}`,
    })),
  };
}
