import { and, desc, eq, isNotNull, isNull } from 'drizzle-orm';

import type { QueryContext } from '../database';
import { createEditStamp } from '../syncColumns';
import { annotations } from '../tables/annotations';
import { noteConflicts, noteRevisions } from '../tables/noteConflicts';

export interface NoteConflict {
  conflict: typeof noteConflicts.$inferSelect;
  /** Null if the annotation has been deleted. */
  annotation: typeof annotations.$inferSelect | null;
}

export function listNoteConflicts({ orm }: QueryContext): Promise<NoteConflict[]> {
  return orm
    .select({ conflict: noteConflicts, annotation: annotations })
    .from(noteConflicts)
    .leftJoin(
      annotations,
      and(eq(annotations.id, noteConflicts.annotationId), isNull(annotations.deletedAt)),
    )
    .where(isNull(noteConflicts.deletedAt))
    .orderBy(desc(noteConflicts.updatedAt));
}

export async function insertNoteConflict(
  { orm }: QueryContext,
  conflict: typeof noteConflicts.$inferInsert,
): Promise<void> {
  await orm.insert(noteConflicts).values(conflict).onConflictDoNothing();
}

export async function tombstoneNoteConflict(context: QueryContext, id: string): Promise<void> {
  const stamp = createEditStamp(context, noteConflicts);
  await context.orm
    .update(noteConflicts)
    .set({ highlightedText: '', note: '', deletedAt: Date.now(), ...stamp })
    .where(eq(noteConflicts.id, id));
}

export function listNoteTexts({
  orm,
}: QueryContext): Promise<{ id: string; note: string | null }[]> {
  return orm
    .select({ id: annotations.id, note: annotations.note })
    .from(annotations)
    .where(isNotNull(annotations.note));
}

export async function listNoteRevisionIds({ orm }: QueryContext): Promise<string[]> {
  return (await orm.select({ id: noteRevisions.id }).from(noteRevisions)).map(row => row.id);
}
