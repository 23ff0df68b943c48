import type { FileSystem } from '@platform/fileSystem';

import { EMPTY_METADATA } from '../bookMetadata';
import { BookOpenError } from '../bookOpenError';
import type { BookMetadata } from '../bookParser';
import { decodeText } from '../decodeText';

const HEAD_SIZE_BYTES = 64 * 1024;
const MAX_HEADER_LENGTH = 2000;
/** Tolerates a stray NUL. Binary data has several times as many control characters. */
const MAX_CONTROL_CHARACTER_FRACTION = 0.01;

/** Makes every line end `\n`, and removes the blank lines at both ends of the text. */
export function normalizeLines(text: string): string {
  const normalized = text.replace(/\r\n?|[\f\u0085\u2028\u2029]/g, '\n').trimEnd();
  return normalized.slice(normalized.lastIndexOf('\n', normalized.search(/\S/)) + 1);
}

export async function readTextFile(filePath: string, fileSystem: FileSystem): Promise<string> {
  return normalizeLines(decodeText(await fileSystem.readBytes(filePath)));
}

/** Reads the part of a text file that can hold metadata, and rejects a file that has no text. */
export async function readTextHead(filePath: string, fileSystem: FileSystem): Promise<string> {
  const head = normalizeLines(decodeText(await fileSystem.readRange(filePath, 0, HEAD_SIZE_BYTES)));
  if (head === '') {
    throw new BookOpenError('empty-book', 'Text file contains only whitespace');
  }
  const controlCount = head.match(/[\0-\x08]/g)?.length ?? 0;
  if (controlCount > head.length * MAX_CONTROL_CHARACTER_FRACTION) {
    throw new BookOpenError('unknown-encoding', `Decoded text has ${controlCount} control codes`);
  }
  return head;
}

/** Reads the "Title:" and "Author:" lines with which Project Gutenberg and others start a text. */
export function readHeaderFields(head: string): BookMetadata {
  const header = head.slice(0, MAX_HEADER_LENGTH);
  const title = /^[# ]*Title: +(\S.*)/m.exec(header)?.[1].trim();
  const author = /^[# ]*Author: +(\S.*)/m.exec(header)?.[1].trim();
  return { ...EMPTY_METADATA, title: title ?? null, authors: author ? [author] : [] };
}
