import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncColumns } from '../syncColumns';

/** The note texts that this library has published or received. Rows are never changed. */
export const noteRevisions = sqliteTable('note_revisions', {
  /** A hash of the annotation's id and the note's text. */
  id: text().primaryKey(),
  ...syncColumns,
});

/** A note text that lost a merge. It outlives its annotation, so that id is not a foreign key. */
export const noteConflicts = sqliteTable('note_conflicts', {
  /** The id of the text's revision, so that two devices record the same conflict once. */
  id: text().primaryKey(),
  annotationId: text().notNull(),
  highlightedText: text().notNull(),
  note: text().notNull(),
  ...syncColumns,
});
