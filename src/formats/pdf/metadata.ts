import type { PdfInfo } from '@platform/rpc/pdfFunctions';

import { EMPTY_METADATA, splitList } from '../bookMetadata';
import type { BookMetadata } from '../bookParser';

/** What authoring programs write when the user has set no title. */
const JUNK_TITLE_PATTERNS = [
  /^(untitled|unknown|no title|title|document|layout|slide|print|book)([ -]?(document|\d+))?$/i,
  /^(microsoft (word|powerpoint|excel) - |powerpoint presentation$)/i,
  /\.(docx?|odt|rtf|txt|pages|pptx?|xlsx?|pdf|e?ps|dvi|tex|indd|qx[dp]|pmd|fm|x?html?|tiff?|jpe?g|png)$/i,
  /^([a-z]:\\|\/|about:|data:|file:|https?:)/i,
  /^[\da-f_-]{12,}$/i,
  /^[^\p{L}\p{N}]*$/u,
];
const JUNK_AUTHOR_PATTERN = /^(unknown|admin(istrator)?|user|owner|)$/i;
const LANGUAGE_TAG_PATTERN = /^[a-z]{2,3}(-[a-z\d]{2,8})*$/i;

/** Control characters, such as a terminating NUL, are common in a PDF's strings. */
export function normalizeLabel(text: string): string {
  return text.replace(/[\p{Cc}\s]+/gu, ' ').trim();
}

export function readPdfMetadata(info: PdfInfo): BookMetadata {
  const title = normalizeLabel(info.title);
  return {
    ...EMPTY_METADATA,
    title: JUNK_TITLE_PATTERNS.some(pattern => pattern.test(title)) ? null : title,
    authors: info.author
      .split(';')
      .map(normalizeLabel)
      .filter(author => !JUNK_AUTHOR_PATTERN.test(author)),
    language: LANGUAGE_TAG_PATTERN.test(info.language) ? info.language : null,
    description: normalizeLabel(info.subject) || null,
    subjects: splitList(normalizeLabel(info.keywords)),
  };
}
