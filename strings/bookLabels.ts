import ISO6391 from 'iso-639-1';

import type { Book } from '@database/queries/books';

import { formatPercent } from './formatting';
import { getMessage } from './messages';

const NUMERAL_PATTERN = /^(\d{1,3}|[IVXLC]+)$/;

export function formatAuthor({ author }: Pick<Book, 'author'>): string {
  return author || getMessage('library.unknownAuthor');
}

export function formatBookFormat({ format }: Pick<Book, 'format'>): string {
  return format.toUpperCase();
}

/** What a screen reader announces for a book on a shelf. */
export function formatBookLabel(book: Book): string {
  return getMessage('library.bookLabel', {
    title: book.title,
    author: formatAuthor(book),
    format: formatBookFormat(book),
    progress: formatPercent(book.progress),
  });
}

/** A title that is only a numeral, such as "V", becomes "Chapter V". */
export function formatChapterTitle(chapter: { title: string } | null): string {
  const title = chapter?.title ?? '';
  return NUMERAL_PATTERN.test(title)
    ? getMessage('reader.numberedChapter', { number: title })
    : title;
}

export function formatTimeLeft(duration: string, hasChapters: boolean): string {
  return getMessage(hasChapters ? 'reader.timeLeftInChapter' : 'reader.timeLeftInBook', {
    duration,
  });
}

export function formatLanguage(languageTag: string): string {
  return ISO6391.getName(languageTag.toLowerCase().split('-')[0]) || languageTag.toUpperCase();
}
