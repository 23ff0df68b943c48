import { randomBytes } from 'node:crypto';
import { closeSync, openSync, writeSync } from 'node:fs';

import { chunk, range } from 'lodash-es';

const TREE_FAN_OUT = 10;
const LINE =
  'the river came in faster than a man could walk, and without any noise at all, over the';

/**
 * Writes a PDF with a nested page tree, which PDFKit cannot. With `imageSidePx`, each page also has
 * an uncompressed grey image of its own.
 */
export function writeNestedPdf(path: string, pageCount: number, imageSidePx = 0) {
  const file = openSync(path, 'w');
  const offsets: number[] = [];
  let sizeBytes = writeSync(file, '%PDF-1.4\n');
  let objectCount = 0;

  function writeObject(dictionary: string, stream?: Buffer, id = ++objectCount) {
    offsets[id - 1] = sizeBytes;
    const parts = stream
      ? [`${id} 0 obj\n<<${dictionary} /Length ${stream.length}>>\nstream\n`, stream, '\nendstream']
      : [`${id} 0 obj\n<<${dictionary}>>`];
    sizeBytes += writeSync(
      file,
      Buffer.concat([...parts, '\nendobj\n'].map(part => Buffer.from(part))),
    );
    return `${id} 0 R`;
  }

  const font = writeObject('/Type /Font /Subtype /Type1 /BaseFont /Times-Roman');
  const pixels = randomBytes(imageSidePx ** 2);

  function writePage(pageIndex: number, parent: string) {
    const imageDictionary = `/Subtype /Image /Width ${imageSidePx} /Height ${imageSidePx} /ColorSpace /DeviceGray /BitsPerComponent 8`;
    const images = imageSidePx ? `/XObject <</I ${writeObject(imageDictionary, pixels)}>>` : '';
    const lines = range(45).map(index => `(Line ${45 * pageIndex + index}: ${LINE}) '`);
    const content = `BT /F 11 Tf 14 TL 72 780 Td ${lines.join('\n')} ET ${images && '90 0 0 90 72 30 cm /I Do'}`;
    const contents = writeObject('', Buffer.from(content));
    return writeObject(
      `/Type /Page /Parent ${parent} /MediaBox [0 0 595 842] /Contents ${contents} /Resources <</Font <</F ${font}>> ${images}>>`,
    );
  }

  function writeTree(pageIndexes: number[], parent?: string): string {
    const id = ++objectCount;
    const children = chunk(pageIndexes, Math.ceil(pageIndexes.length / TREE_FAN_OUT)).map(group =>
      group.length === 1 ? writePage(group[0], `${id} 0 R`) : writeTree(group, `${id} 0 R`),
    );
    const parentEntry = parent ? `/Parent ${parent}` : '';
    return writeObject(
      `/Type /Pages ${parentEntry} /Count ${pageIndexes.length} /Kids [${children.join(' ')}]`,
      undefined,
      id,
    );
  }

  const catalog = writeObject(`/Type /Catalog /Pages ${writeTree(range(pageCount))}`);
  const entries = offsets.map(offset => `${String(offset).padStart(10, '0')} 00000 n \n`);
  writeSync(file, `xref\n0 ${objectCount + 1}\n0000000000 65535 f \n${entries.join('')}`);
  writeSync(
    file,
    `trailer\n<</Size ${objectCount + 1} /Root ${catalog}>>\nstartxref\n${sizeBytes}\n%%EOF`,
  );
  closeSync(file);
  return path;
}
