import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Locator } from '@formats/locator';

import { syncColumns } from '../syncColumns';

export interface BookCharacter {
  name: string;
  firstMention: Locator;
  latestMention: Locator;
}

export interface CardDraft {
  front: string;
  back: string;
  context?: string | null;
  locator?: Locator;
}

export interface MessageAttachment {
  /** The selected text that a user's message is about. */
  quote?: string;
  /** The character who is addressed or who answers. */
  characterName?: string;
  characters?: BookCharacter[];
  cards?: CardDraft[];
}

export const assistantMessages = sqliteTable(
  'assistant_messages',
  {
    id: text().primaryKey(),
    bookId: text().notNull(),
    role: text().$type<'user' | 'assistant'>().notNull(),
    content: text().notNull(),
    attachment: text({ mode: 'json' }).$type<MessageAttachment>().notNull(),
    /** The end of the text that had been read when the message was written. */
    boundary: text({ mode: 'json' }).$type<Locator>().notNull(),
    createdAt: integer().notNull(),
    ...syncColumns,
  },
  table => [index('assistant_messages_book_id').on(table.bookId, table.createdAt)],
);
