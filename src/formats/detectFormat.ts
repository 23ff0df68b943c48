import type { ZipEntry } from '@platform/zipArchive';

import { getBookKind, getFormatForFileName, type BookFormat } from './bookFormat';
import { BookOpenError } from './bookOpenError';
import type { ParserDependencies } from './bookParser';
import { isPageName } from './comic/pageOrder';
import { decodeText } from './decodeText';
import { CONTAINER_PATH } from './epub/packageDocument';
import { isFb2Entry } from './fb2/openFb2';
import { readMobiHeader } from './mobi/header';
import { isPalmBook, openPalmDatabase } from './mobi/palmDatabase';
import { getFileExtension, isHiddenPath } from './resourcePath';
import { hasSignature, ZIP_SIGNATURE } from './signature';

const HEADER_SIZE_BYTES = 2048;
const PDF_SIGNATURE = '%PDF-';
const RAR_SIGNATURE = 'Rar!\x1a\x07';
const ENCRYPTED_KFX_SIGNATURE = '\xeaDRMION\xee';
const FB2_ROOT_PATTERN = /^\s*(<[?!][^>]*>\s*)*<(\w+:)?FictionBook/;
const NOT_PLAIN_TEXT_PATTERN = /[\0-\x08]|^\s*[<{%]/;

function detectZipFormat(entries: ZipEntry[], namedFormat: BookFormat | null): BookFormat | null {
  const names = entries.map(entry => entry.name).filter(name => !isHiddenPath(name));
  if (names.some(name => name.endsWith(CONTAINER_PATH))) {
    return 'epub';
  }
  // Of an archive with several books, all but one would be left out without notice.
  if (entries.filter(isFb2Entry).length === 1) {
    return 'fb2';
  }
  if (namedFormat === 'epub') {
    return namedFormat;
  }
  // An office document is a zip archive with a few images too.
  const isMostlyImages = 2 * names.filter(isPageName).length > names.length;
  const isOfficeDocument = names.includes('[Content_Types].xml') || names.includes('mimetype');
  const isNamedComic = namedFormat !== null && getBookKind(namedFormat) === 'comic';
  return isNamedComic || (isMostlyImages && !isOfficeDocument) ? 'cbz' : null;
}

async function findFormat(
  filePath: string,
  fileName: string,
  { fileSystem, zipArchive }: ParserDependencies,
): Promise<BookFormat | null> {
  const header = await fileSystem.readRange(filePath, 0, HEADER_SIZE_BYTES);
  const namedFormat = getFormatForFileName(fileName);
  if (hasSignature(header, ZIP_SIGNATURE)) {
    return detectZipFormat(await zipArchive.listEntries(filePath), namedFormat);
  }
  if (hasSignature(header, PDF_SIGNATURE)) {
    return 'pdf';
  }
  if (hasSignature(header, RAR_SIGNATURE)) {
    return 'cbr';
  }
  if (hasSignature(header, ENCRYPTED_KFX_SIGNATURE)) {
    throw new BookOpenError('drm-protected', 'File has the DRMION signature of an encrypted KFX');
  }
  if (isPalmBook(header)) {
    const { generation } = await readMobiHeader(await openPalmDatabase(filePath, fileSystem), 0);
    return generation === 'kf8' ? 'azw3' : 'mobi';
  }
  const text = decodeText(header, 'utf-8');
  if (FB2_ROOT_PATTERN.test(text)) {
    return 'fb2';
  }
  // A content:// URI often has no file name, and plain text has no signature.
  const isUnnamedText = getFileExtension(fileName) === '' && !NOT_PLAIN_TEXT_PATTERN.test(text);
  return isUnnamedText ? 'txt' : namedFormat;
}

/** Detects the format from the file's magic bytes, then from the extension of `fileName`. */
export async function detectFormat(
  filePath: string,
  fileName: string,
  dependencies: ParserDependencies,
): Promise<BookFormat> {
  const format = await findFormat(filePath, fileName, dependencies);
  if (format === null) {
    const message = `No signature matches, extension is "${getFileExtension(fileName)}"`;
    throw new BookOpenError('unsupported-format', message);
  }
  return format;
}
