import { createHighlight } from '@services/annotations/createAnnotation';

import { createTestEpub } from './books';
import { openTestBook } from './services';

/** Opens a book of one chapter, with a function that highlights the first occurrence of a text. */
export async function openAnnotatableBook(
  body = '<p>Call me Ishmael. Some years ago I went to sea.</p>',
) {
  const openBook = await openTestBook(createTestEpub({ chapters: [{ title: 'Loomings', body }] }));
  const section = await openBook.publication.loadSection(0);

  function highlightText(text: string, color = 'yellow') {
    const offset = section.text.indexOf(text);
    const range = {
      start: { sectionIndex: 0, offset },
      end: { sectionIndex: 0, offset: offset + text.length },
    };
    return createHighlight(openBook, { range, text }, color, openBook.services);
  }

  return { ...openBook, database: openBook.services.database, highlightText };
}
