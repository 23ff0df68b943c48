import dayjs from 'dayjs';
import { compact, groupBy } from 'lodash-es';
import Papa from 'papaparse';

import type { Database } from '@database/database';
import {
  listAnnotations,
  type Annotation,
  type AnnotationFilter,
} from '@database/queries/annotations';
import type { PlatformAdapters } from '@platform/adapters';
import { formatChapterTitle } from '@strings/bookLabels';
import { formatPercent } from '@strings/formatting';
import { getMessage } from '@strings/messages';

import { getLocalDate } from '../localDates';
import { shareNewFile } from '../sharing/shareNewFile';

interface ExportDependencies extends Pick<
  PlatformAdapters,
  'crypto' | 'fileSystem' | 'shareSheet'
> {
  database: Database;
}

const CSV_COLUMNS = [
  'title',
  'author',
  'chapter',
  'position',
  'type',
  'color',
  'text',
  'note',
  'created',
] as const;
/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's default pattern misses a cell that contains a line break. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

function getLabels(annotation: Annotation): Record<(typeof CSV_COLUMNS)[number], string> {
  return {
    title: annotation.bookTitle,
    author: annotation.bookAuthor,
    chapter: formatChapterTitle({ title: annotation.chapterTitle }),
    position: formatPercent(annotation.progress),
    type: getMessage(`notes.type.${annotation.type}`),
    color: annotation.color ? getMessage(`notes.color.${annotation.color}`) : '',
    text: annotation.text,
    note: annotation.note ?? '',
    created: dayjs(annotation.createdAt).format('YYYY-MM-DD HH:mm'),
  };
}

function formatCsv(annotations: Annotation[]): string {
  const fields = CSV_COLUMNS.map(column => getMessage(`notes.export.column.${column}`));
  const data = annotations.map(getLabels).map(labels => CSV_COLUMNS.map(column => labels[column]));
  return (
    BYTE_ORDER_MARK +
    Papa.unparse({ fields, data }, { quotes: true, escapeFormulae: FORMULA_PATTERN })
  );
}

/** Returns one Markdown paragraph for each line of `text`, with its syntax characters escaped. */
function escapeParagraphs(text: string): string[] {
  return compact(text.split(/\s*[\r\n]\s*/)).map(line =>
    line.replace(/[\\`*_[\]<>#|~&$]|^[-+]/g, '\\$&').replace(/^(\d+)([.)])/, '$1\\$2'),
  );
}

function formatMarkdownBlocks(annotation: Annotation, previous: Annotation | undefined): string[] {
  const { chapter, position, type, color, text, note, created } = getLabels(annotation);
  const isNewChapter = chapter !== '' && annotation.chapterTitle !== previous?.chapterTitle;
  return compact([
    isNewChapter && `## ${escapeParagraphs(chapter).join(' ')}`,
    escapeParagraphs(text)
      .map(paragraph => `> ${paragraph}`)
      .join('\n>\n'),
    ...escapeParagraphs(note),
    `*${color || type} · ${position} · ${created}*`,
  ]);
}

function formatMarkdown(annotations: Annotation[]): string {
  const blocks = Object.values(groupBy(annotations, 'bookId')).flatMap(group => [
    `# ${escapeParagraphs(group[0].bookTitle).join(' ')}`,
    ...escapeParagraphs(group[0].bookAuthor),
    ...group.flatMap((annotation, index) => formatMarkdownBlocks(annotation, group[index - 1])),
  ]);
  return `${blocks.join('\n\n')}\n`;
}

const EXPORT_FORMATS = {
  markdown: { extension: 'md', mimeType: 'text/markdown', formatContent: formatMarkdown },
  csv: { extension: 'csv', mimeType: 'text/csv', formatContent: formatCsv },
};

export type ExportFormat = keyof typeof EXPORT_FORMATS;

/** Opens the share sheet with the annotations that match `filter`. Returns false if none does. */
export async function exportAnnotations(
  filter: AnnotationFilter,
  format: ExportFormat,
  dependencies: ExportDependencies,
): Promise<boolean> {
  const annotations = await listAnnotations(dependencies.database, filter);
  if (annotations.length === 0) {
    return false;
  }
  const { extension, mimeType, formatContent } = EXPORT_FORMATS[format];
  await shareNewFile(
    {
      name: `${getMessage('notes.export.fileName', { date: getLocalDate() })}.${extension}`,
      mimeType,
      writeContent: path => dependencies.fileSystem.writeFile(path, formatContent(annotations)),
    },
    dependencies,
  );
  return true;
}
