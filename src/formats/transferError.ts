import { getBookOpenErrorCode } from './bookOpenError';
import { CodedError } from './codedError';

export type TransferErrorCode =
  | 'not-a-backup'
  | 'corrupt-backup'
  | 'insufficient-storage'
  | 'storage-failure'
  | 'newer-version'
  | 'corrupt-sync-archive'
  | 'not-webdav'
  | 'not-connected'
  | 'not-uploaded'
  | 'incomplete-transfer';

/** A failure that is particular to backup, restore or sync. */
export class TransferError extends CodedError<TransferErrorCode> {
  override name = 'TransferError';
}

export function assertSupportedVersion(name: string, version: number, maxVersion: number): void {
  if (version > maxVersion) {
    throw new TransferError(
      'newer-version',
      `${name} is ${version}, expected at most ${maxVersion}`,
    );
  }
}

/** Gives `code` to an untyped error of a native library, unless the disk is full. */
export function convertToTransferError(error: unknown, code: TransferErrorCode): TransferError {
  if (error instanceof TransferError) {
    return error;
  }
  const isDiskFull = getBookOpenErrorCode(error) === 'insufficient-storage';
  return new TransferError(isDiskFull ? 'insufficient-storage' : code, String(error), {
    cause: error,
  });
}
