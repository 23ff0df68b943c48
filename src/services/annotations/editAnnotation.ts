import type { Database, QueryContext } from '@database/database';
import {
  insertAnnotation,
  tombstoneAnnotation,
  updateAnnotation,
  type Annotation,
} from '@database/queries/annotations';
import type { HighlightColor } from '@database/tables/annotations';

import type { DataChanges } from '../dataChanges';
import { foldText } from '../search/foldText';

interface EditAnnotationDependencies {
  database: Database;
  dataChanges: DataChanges;
}

export function buildSearchText(text: string, note: string | null): string {
  return `${foldText(text)}\n${foldText(note ?? '')}`;
}

export async function setHighlightColor(
  highlight: Annotation,
  color: HighlightColor,
  { database, dataChanges }: EditAnnotationDependencies,
): Promise<Annotation> {
  await updateAnnotation(database, highlight.id, { color });
  dataChanges.notifyChange('annotations');
  return { ...highlight, color };
}

/** Blank `noteText` removes the note. It runs on every keystroke, so it does not notify `DataChanges`. */
export function saveNote(
  context: QueryContext,
  highlight: Pick<Annotation, 'id' | 'text'>,
  noteText: string,
): Promise<void> {
  const note = noteText.trim() || null;
  return updateAnnotation(context, highlight.id, {
    note,
    type: note ? 'note' : 'highlight',
    searchText: buildSearchText(highlight.text, note),
  });
}

export async function deleteAnnotation(
  annotation: Annotation,
  { database, dataChanges }: EditAnnotationDependencies,
): Promise<void> {
  await tombstoneAnnotation(database, annotation.id);
  dataChanges.notifyChange('annotations');
}

export async function restoreAnnotation(
  annotation: Annotation,
  { database, dataChanges }: EditAnnotationDependencies,
): Promise<void> {
  await insertAnnotation(database, annotation);
  dataChanges.notifyChange('annotations');
}
