import { openDatabase, type Database } from '@database/database';
import migrations from '@database/migrations/bundle.json';
import { TransferError } from '@formats/transferError';
import type { FileSystem } from '@platform/fileSystem';

import type { Environment } from '../createServices';
import { getDeviceId } from '../startup/deviceId';

/** Left free for the database's log, zip headers and the rest of the system. */
const RESERVED_SPACE_BYTES = 50 * 1024 * 1024;

export async function assertFreeSpace(fileSystem: FileSystem, sizeBytes: number): Promise<void> {
  const freeBytes = await fileSystem.getFreeSpaceBytes();
  const requiredBytes = sizeBytes + RESERVED_SPACE_BYTES;
  if (freeBytes < requiredBytes) {
    throw new TransferError(
      'insufficient-storage',
      `${freeBytes} bytes are free, expected ${requiredBytes}`,
    );
  }
}

/** Opens and migrates the database file at `path`, runs `callback`, and closes the file. */
export async function runWithDatabaseFile<Result>(
  path: string,
  environment: Environment,
  callback: (databaseFile: Database) => Promise<Result>,
): Promise<Result> {
  const connection = await environment.sqlDriver.openConnection(path);
  const databaseFile = await openDatabase(connection, migrations, getDeviceId(environment));
  try {
    return await callback(databaseFile);
  } finally {
    await databaseFile.closeDatabase();
  }
}
