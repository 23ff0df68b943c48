import type { BookArchive } from '../bookArchive';
import { findElement, findElements, getAttribute } from '../xml';
import { getNamedMetaContent } from './metadata';
import { readXmlEntry, resolveEntryName, type PackageDocument } from './packageDocument';

/** Returns the archive entry of the cover image, or null if the book declares none. */
export async function findCoverEntryName(
  archive: BookArchive,
  packageDocument: PackageDocument,
): Promise<string | null> {
  const images = packageDocument.manifest.filter(item => item.mediaType.startsWith('image/'));
  const coverId = getNamedMetaContent(packageDocument.document, 'cover');
  const coverItem =
    images.find(item => item.properties.includes('cover-image')) ??
    images.find(item => item.id === coverId) ??
    images.find(item => /(^|\/)cover\.\w+$/i.test(item.path));
  return coverItem?.path ?? findCoverPageImage(archive, packageDocument);
}

/** An EPUB 2 `guide` can name a cover page in place of an image. */
async function findCoverPageImage(
  archive: BookArchive,
  { document, path }: PackageDocument,
): Promise<string | null> {
  const reference = findElements(document, 'reference').find(
    ({ attribs }) => attribs.type === 'cover' && attribs.href,
  );
  const pagePath = reference && resolveEntryName(archive, reference.attribs.href, path);
  if (!pagePath) {
    return null;
  }
  if (!/\.x?html?$/i.test(pagePath)) {
    return pagePath;
  }
  const page = await readXmlEntry(archive, pagePath);
  const image = findElement(page, 'img') ?? findElement(page, 'image');
  const href = image && (getAttribute(image, 'src') ?? getAttribute(image, 'href'));
  return href ? resolveEntryName(archive, href, pagePath) : null;
}
