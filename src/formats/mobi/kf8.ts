import { assertValid, openStructure } from './binary';
import type { MobiHeader } from './header';
import { readIndexTable, type IndexEntry } from './indexTable';
import type { KindleMarkup } from './kindleMarkup';
import { NCX_TAGS, readNcx } from './ncx';
import type { PalmDatabase } from './palmDatabase';
import type { RawDocument } from './positions';
import { decodeRawText } from './rawText';
import { getResourcePath } from './resources';

const FRAGMENT_COUNT_TAG = 1;
const RANGE_TAG = 6;

/** The numbers in a `kindle:` URL are in base 32. */
const URL_RADIX = 32;
const LINK_PATTERN = /kindle:pos:fid:([\dA-V]+):off:([\dA-V]+)/g;
const RESOURCE_PATTERN = /^kindle:(embed|flow):([\dA-V]+)(?:\?mime=(.+))?/;
const SVG_FLOW_PATTERN = /<img\s[^<>]*kindle:flow:([\dA-V]+)\?mime=image\/svg[^<>]*>/g;

/** In the text, each document is a skeleton followed by the fragments to insert into it. */
function assembleDocuments(
  rawText: string,
  skeletons: IndexEntry[],
  fragments: IndexEntry[],
): RawDocument[] {
  let fragmentIndex = 0;
  let readOffset = 0;
  return skeletons.map(({ valuesByTag }) => {
    const [position, skeletonLength] = valuesByTag[RANGE_TAG] ?? [];
    const [fragmentCount = 0] = valuesByTag[FRAGMENT_COUNT_TAG] ?? [];
    assertValid(position >= readOffset, `Skeleton position is ${position}, expected ${readOffset}`);
    readOffset = position + skeletonLength;
    const parts: string[] = [];
    let tail = rawText.slice(position, readOffset);
    let tailPosition = position;
    for (const fragment of fragments.slice(fragmentIndex, fragmentIndex + fragmentCount)) {
      const [, length = 0] = fragment.valuesByTag[RANGE_TAG] ?? [];
      const insertOffset = Math.max(0, Number(fragment.key) - tailPosition);
      parts.push(tail.slice(0, insertOffset));
      tail = rawText.slice(readOffset, readOffset + length) + tail.slice(insertOffset);
      tailPosition += insertOffset;
      readOffset += length;
    }
    fragmentIndex += fragmentCount;
    return { position, rawMarkup: parts.join('') + tail };
  });
}

/** Splits the text into flows. The first holds the documents, and the others CSS and SVG. */
async function readFlows(
  rawText: string,
  database: PalmDatabase,
  header: MobiHeader,
): Promise<string[]> {
  const recordIndex = header.getRecordIndex('flowTableIndex');
  // With a single flow, flowTableIndex holds an unrelated value.
  if (recordIndex === null || (header.getField('flowCount') ?? 0) <= 1) {
    return [rawText];
  }
  const table = openStructure(await database.readRecord(recordIndex), 'FDST');
  const flows: string[] = [];
  for (let offset = 12; flows.length < table.getUint32(8); offset += 8) {
    flows.push(rawText.slice(table.getUint32(offset), table.getUint32(offset + 4)));
  }
  return flows;
}

/** KF8 is an EPUB's documents and stylesheets in one text, with indexes that take it apart. */
export async function readKf8Markup(
  rawText: string,
  database: PalmDatabase,
  header: MobiHeader,
): Promise<KindleMarkup> {
  const skeletons = await readIndexTable(database, header.getRecordIndex('skeletonIndex'));
  const fragments = await readIndexTable(database, header.getRecordIndex('fragmentIndex'));
  const flows = await readFlows(rawText, database, header);
  const readFlow = (flowIndex: number): string => decodeRawText(flows[flowIndex] ?? '', header);

  function getPosition([fragmentIndex = 0, offset = 0]: number[]): number {
    return (Number(fragments.entries.at(fragmentIndex)?.key) || 0) + offset;
  }

  function listLinkPositions(text: string): number[] {
    return Array.from(text.matchAll(LINK_PATTERN), ([, ...digits]) =>
      getPosition(digits.map(value => parseInt(value, URL_RADIX))),
    );
  }

  return {
    documents: assembleDocuments(rawText, skeletons.entries, fragments.entries),
    navigationPoints: await readNcx(database, header, entry =>
      getPosition(entry.valuesByTag[NCX_TAGS.fragmentPosition] ?? []),
    ),
    linkPositions: listLinkPositions(rawText),
    parseLinkPosition: href => listLinkPositions(href).at(0) ?? null,
    readStylesheet: async path => readFlow(parseInt(path, 10)),
    // An SVG that is loaded as an image could not load the bitmaps that it wraps.
    normalizeMarkup: markup =>
      markup.replace(SVG_FLOW_PATTERN, (_tag, digits) => readFlow(parseInt(digits, URL_RADIX))),

    resolveResource(href) {
      const match = RESOURCE_PATTERN.exec(href);
      if (!match) {
        return null;
      }
      const [, kind, digits, mediaType] = match;
      const number = parseInt(digits, URL_RADIX);
      return kind === 'flow' ? `${number}.css` : getResourcePath(number, mediaType);
    },
  };
}
