import { getTableColumns, getTableName, type Column } from 'drizzle-orm';
import { difference, mapValues } from 'lodash-es';
import { z } from 'zod';

import migrations from '@database/migrations/bundle.json';
import { getRecords, type Snapshot } from '@database/queries/syncedRecords';
import { SYNCED_TABLES } from '@database/syncedTables';
import { books } from '@database/tables/books';
import { parseJson } from '@formats/parseJson';
import { assertSupportedVersion, TransferError } from '@formats/transferError';

import { hasValidPaths } from '../storage/libraryPaths';

export const SYNC_FORMAT_VERSION = 1;

const ENVELOPE_SCHEMA = z.object({
  formatVersion: z.int(),
  schemaVersion: z.int(),
  tables: z.record(z.string(), z.unknown()),
});

const SCHEMAS_BY_DATA_TYPE: Record<string, z.ZodType> = {
  boolean: z.boolean(),
  json: z.custom(value => typeof value === 'object' && value !== null),
  number: z.number(),
  string: z.string(),
};

/** A field that an older schema lacks gets the value that its migration would give it. */
function createFieldSchema(column: Column): z.ZodType {
  const schema = SCHEMAS_BY_DATA_TYPE[column.dataType];
  if (!column.notNull) {
    return schema.nullable().default(column.default ?? null);
  }
  return column.hasDefault ? schema.default(column.default) : schema;
}

function createTablesSchema(): z.ZodType {
  const entries = SYNCED_TABLES.map(table => {
    const recordSchema = z.object(mapValues(getTableColumns(table), createFieldSchema));
    return [getTableName(table), z.array(recordSchema).default([])];
  });
  return z.object(Object.fromEntries(entries));
}

/** `nonce` makes the archive's name unique, so that no upload overwrites another. */
export function serializeSnapshot(tables: Snapshot, nonce: string): string {
  const versions = { formatVersion: SYNC_FORMAT_VERSION, schemaVersion: migrations.length };
  return JSON.stringify({ ...versions, nonce, tables });
}

/** Refuses a newer app's snapshot, because merging and replacing it would drop the unknown data. */
export function parseSnapshot(json: string): Snapshot {
  const envelope = parseJson(json, ENVELOPE_SCHEMA);
  if (!envelope) {
    throw new TransferError('corrupt-sync-archive', 'Snapshot does not match ENVELOPE_SCHEMA');
  }
  assertSupportedVersion('formatVersion', envelope.formatVersion, SYNC_FORMAT_VERSION);
  assertSupportedVersion('schemaVersion', envelope.schemaVersion, migrations.length);
  const unknownNames = difference(Object.keys(envelope.tables), SYNCED_TABLES.map(getTableName));
  if (unknownNames.length > 0) {
    throw new TransferError('newer-version', `Snapshot has unknown tables: ${unknownNames}`);
  }

  const result = createTablesSchema().safeParse(envelope.tables);
  const snapshot = result.data as Snapshot | undefined;
  if (!snapshot || !getRecords(snapshot, books).every(hasValidPaths)) {
    throw new TransferError('corrupt-sync-archive', 'Snapshot has an invalid record', {
      cause: result.error,
    });
  }
  return snapshot;
}
