import type { BookFormat } from './bookFormat';
import { BookOpenError } from './bookOpenError';
import type { ParserDependencies } from './bookParser';
import { CONTAINER_PATH } from './epub/packageDocument';
import { getFileExtension } from './resourcePath';

const ZIP_SIGNATURE = 'PK\x03\x04';

/** Detects the format from the file's magic bytes, then from the extension of `fileName`. */
export async function detectFormat(
  filePath: string,
  fileName: string,
  { fileSystem, zipArchive }: ParserDependencies,
): Promise<BookFormat> {
  const header = await fileSystem.readRange(filePath, 0, ZIP_SIGNATURE.length);
  if (String.fromCharCode(...header) === ZIP_SIGNATURE) {
    const entries = await zipArchive.listEntries(filePath);
    if (entries.some(entry => entry.name.endsWith(CONTAINER_PATH))) {
      return 'epub';
    }
  }
  const extension = getFileExtension(fileName);
  if (extension === 'epub') {
    return extension;
  }
  throw new BookOpenError(
    'unsupported-format',
    `No signature matches, extension is "${extension}"`,
  );
}
