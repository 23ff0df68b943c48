import type { Annotation } from '@database/queries/annotations';

import { formatChapterTitle } from './bookLabels';
import { formatPercent } from './formatting';

/** The chapter, or the progress in a book without chapters. */
export function formatAnnotationPosition({ chapterTitle, progress }: Annotation): string {
  return formatChapterTitle({ title: chapterTitle }) || formatPercent(progress);
}
