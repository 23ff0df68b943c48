import type { PlatformAdapters } from '@platform/adapters';

import { TEMPORARY_DIRECTORY } from '../storage/paths';

interface NewFile {
  /** The name that the receiving app shows. It must not contain a path separator. */
  name: string;
  mimeType: string;
  writeContent(path: string): Promise<void>;
}

/** The file is kept until the next launch, because Android reads it after the sheet has closed. */
export async function shareNewFile(
  { name, mimeType, writeContent }: NewFile,
  { crypto, shareSheet }: Pick<PlatformAdapters, 'crypto' | 'shareSheet'>,
): Promise<void> {
  const path = `${TEMPORARY_DIRECTORY}/${crypto.createUuid()}/${name}`;
  await writeContent(path);
  await shareSheet.shareFile(path, mimeType);
}
