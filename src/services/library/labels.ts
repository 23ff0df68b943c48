import { z } from 'zod';

import type { QueryContext } from '@database/database';
import { listBookIds } from '@database/queries/bookListing';
import {
  findLabel,
  insertBookLabels,
  insertDefaultBookLabel,
  tombstoneBookLabels,
  tombstoneLabel,
  upsertLabel,
  type Label,
} from '@database/queries/labels';
import type { LabelKind } from '@database/tables/labels';
import type { Crypto } from '@platform/crypto';
import { getMessage } from '@strings/messages';

import { commitLibraryChange, type LibraryDependencies } from './commitLibraryChange';
import { LIBRARY_PREFERENCES } from '../preferences/libraryPreferences';
import type { Preferences } from '../preferences/preferences';
import { foldText } from '../search/foldText';
import { hashText } from '../storage/hashText';

interface LabelDependencies extends LibraryDependencies {
  crypto: Crypto;
  preferences: Preferences;
}

export class DuplicateLabelError extends Error {
  constructor({ kind, name }: Label) {
    super(`A ${kind} with name "${name}" already exists`);
    this.name = 'DuplicateLabelError';
  }
}

const MAX_NAME_LENGTH = 80;
const MAX_IMPORTED_TAG_COUNT = 12;
const LABEL_ID_LENGTH = 32;

/** The name of a collection, a tag or a smart shelf. */
export const SHELF_NAME_SCHEMA = z
  .string()
  .overwrite(name => name.normalize().replace(/\s+/g, ' ').trim())
  .min(1, getMessage('shelves.nameRequired'))
  .max(MAX_NAME_LENGTH, getMessage('shelves.nameTooLong', { count: MAX_NAME_LENGTH }));

/** The id derives from the name, so a name is unique and two devices' labels of one name merge. */
function buildLabel(kind: LabelKind, rawName: string, crypto: Crypto): Label {
  const name = SHELF_NAME_SCHEMA.parse(rawName);
  const id = hashText(`${kind}:${name.toLowerCase()}`, crypto).slice(0, LABEL_ID_LENGTH);
  return { id, kind, name, nameKey: foldText(name) };
}

async function insertUniqueLabel(
  transaction: QueryContext,
  label: Label,
  bookIds: string[],
): Promise<void> {
  if (await findLabel(transaction, label.id)) {
    throw new DuplicateLabelError(label);
  }
  await upsertLabel(transaction, label);
  await insertBookLabels(transaction, label.id, bookIds);
}

function replaceFilterTag(preferences: Preferences, tagId: string, replacementIds: string[]): void {
  const current = preferences.getPreference(LIBRARY_PREFERENCES);
  const tagIds = current.tagIds.flatMap(id => (id === tagId ? replacementIds : id));
  preferences.setPreference(LIBRARY_PREFERENCES, { ...current, tagIds });
}

export async function createLabel(
  { kind, name, bookIds = [] }: { kind: LabelKind; name: string; bookIds?: string[] },
  dependencies: LabelDependencies,
): Promise<Label> {
  const label = buildLabel(kind, name, dependencies.crypto);
  await commitLibraryChange(dependencies, transaction =>
    insertUniqueLabel(transaction, label, bookIds),
  );
  return label;
}

/** Returns the renamed label, which has a new id unless only the case of the name changed. */
export async function renameLabel(
  label: Label,
  name: string,
  dependencies: LabelDependencies,
): Promise<Label> {
  const renamedLabel = buildLabel(label.kind, name, dependencies.crypto);
  await commitLibraryChange(dependencies, async transaction => {
    if (renamedLabel.id === label.id) {
      return upsertLabel(transaction, renamedLabel);
    }
    const bookIds = await listBookIds(transaction, {
      criteria: { labelIds: [label.id] },
      sortKey: 'added',
    });
    await insertUniqueLabel(transaction, renamedLabel, bookIds);
    await tombstoneLabel(transaction, label.id);
  });
  replaceFilterTag(dependencies.preferences, label.id, [renamedLabel.id]);
  return renamedLabel;
}

export async function deleteLabel(labelId: string, dependencies: LabelDependencies): Promise<void> {
  await commitLibraryChange(dependencies, transaction => tombstoneLabel(transaction, labelId));
  replaceFilterTag(dependencies.preferences, labelId, []);
}

export function setLabelAssigned(
  { labelId, bookIds, isAssigned }: { labelId: string; bookIds: string[]; isAssigned: boolean },
  dependencies: LibraryDependencies,
): Promise<void> {
  return commitLibraryChange(dependencies, transaction =>
    isAssigned
      ? insertBookLabels(transaction, labelId, bookIds)
      : tombstoneBookLabels(transaction, bookIds, labelId),
  );
}

/** Stores a file's subjects as tags. A subject that is not a valid name is left out. */
export async function tagImportedBook(
  transaction: QueryContext,
  bookId: string,
  subjects: string[],
  crypto: Crypto,
): Promise<void> {
  const names = subjects.filter(subject => SHELF_NAME_SCHEMA.safeParse(subject).success);
  for (const name of names.slice(0, MAX_IMPORTED_TAG_COUNT)) {
    await insertDefaultBookLabel(transaction, buildLabel('tag', name, crypto), bookId);
  }
}
