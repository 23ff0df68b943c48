import type { Importer } from './importer';
import type { ImportResult } from './importFile';

export type FailedImport = Extract<ImportResult, { status: 'failed' }>;

export function isLockedImport(result: ImportResult): result is FailedImport {
  return result.status === 'failed' && result.errorCode === 'password-required';
}

function replaceResult(
  previous: ImportResult,
  next: ImportResult,
  { resultStore }: Importer,
): void {
  resultStore.setState(({ results }) => ({
    results: results.map(result => (result === previous ? next : result)),
  }));
}

/** Imports the file again with `password`. Returns false if the password is wrong. */
export async function unlockImport(
  lockedImport: FailedImport,
  password: string,
  importer: Importer,
): Promise<boolean> {
  const result = await importer.importSingleFile({ ...lockedImport.file, password });
  const isAccepted = !isLockedImport(result);
  if (isAccepted) {
    replaceResult(lockedImport, result, importer);
  }
  return isAccepted;
}

export function cancelLockedImport(lockedImport: FailedImport, importer: Importer): void {
  replaceResult(lockedImport, { status: 'cancelled', fileName: lockedImport.fileName }, importer);
}
