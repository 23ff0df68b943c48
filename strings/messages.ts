import { I18n } from 'i18n-js';

import { en } from './en';

/** The dotted path of each message. An object with an `other` form is one pluralized message. */
type MessagePath<Table> = {
  [Key in keyof Table & string]: Table[Key] extends string | { other: string }
    ? Key
    : `${Key}.${MessagePath<Table[Key]>}`;
}[keyof Table & string];

export type MessageKey = MessagePath<typeof en>;

const i18n = new I18n({ en });

/** A `count` parameter selects the plural form. */
export function getMessage(key: MessageKey, parameters?: Record<string, string | number>): string {
  return i18n.t(key, parameters);
}
