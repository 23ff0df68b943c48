import { getFileExtension } from './resourcePath';

export type BookFormat =
  'epub' | 'pdf' | 'mobi' | 'azw3' | 'fb2' | 'txt' | 'md' | 'cbz' | 'cbr' | 'html';

/** Formats of one kind share a viewer and its tools. */
export type BookKind = 'text' | 'pdf' | 'comic';

const FORMATS: Record<BookFormat, { kind: BookKind; extensions: string[] }> = {
  epub: { kind: 'text', extensions: ['epub'] },
  pdf: { kind: 'pdf', extensions: ['pdf'] },
  mobi: { kind: 'text', extensions: ['mobi', 'azw', 'prc', 'pdb'] },
  azw3: { kind: 'text', extensions: ['azw3'] },
  fb2: { kind: 'text', extensions: ['fb2', 'fbz'] },
  txt: { kind: 'text', extensions: ['txt', 'text'] },
  md: { kind: 'text', extensions: ['md', 'markdown'] },
  cbz: { kind: 'comic', extensions: ['cbz'] },
  cbr: { kind: 'comic', extensions: ['cbr'] },
  html: { kind: 'text', extensions: ['html', 'htm'] },
};

export const BOOK_FORMATS = Object.keys(FORMATS) as BookFormat[];

export function getBookKind(format: BookFormat): BookKind {
  return FORMATS[format].kind;
}

/** Returns the format that the extension of `fileName` stands for, or null for any other file. */
export function getFormatForFileName(fileName: string): BookFormat | null {
  const extension = getFileExtension(fileName.replace(/\.fb2\.zip$/i, '.fb2'));
  return BOOK_FORMATS.find(format => FORMATS[format].extensions.includes(extension)) ?? null;
}
