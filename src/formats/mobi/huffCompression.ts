import { range } from 'lodash-es';

import { assertValid, createView, openStructure } from './binary';

interface Phrase {
  bytes: Uint8Array;
  /** A phrase may itself be compressed. It is expanded on first use. */
  isExpanded: boolean;
}

const MAX_CODE_LENGTH = 32;
const MAX_PHRASE_DEPTH = 32;
/** A record holds 4,096 bytes of text, so more than this comes from a damaged dictionary. */
const MAX_OUTPUT_SIZE_BYTES = 65_536;
const CDIC_HEADER_SIZE_BYTES = 16;

function readPhrases(cdicRecords: Uint8Array[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (const record of cdicRecords) {
    const view = openStructure(record, 'CDIC');
    const count = Math.min(2 ** view.getUint32(12), view.getUint32(8) - phrases.length);
    for (let index = 0; index < count; index++) {
      const offset = CDIC_HEADER_SIZE_BYTES + view.getUint16(CDIC_HEADER_SIZE_BYTES + 2 * index);
      const lengthAndFlag = view.getUint16(offset);
      phrases.push({
        bytes: record.subarray(offset + 2, offset + 2 + (lengthAndFlag & 0x7fff)),
        isExpanded: lengthAndFlag >= 0x8000,
      });
    }
  }
  return phrases;
}

/** Returns the 32 bits that start at `bitOffset`. */
function peekBits(view: DataView, bitOffset: number): number {
  const byteOffset = bitOffset >> 3;
  const shift = bitOffset & 7;
  return (view.getUint32(byteOffset) << shift) | (view.getUint8(byteOffset + 4) >> (8 - shift));
}

/** HUFF/CDIC is a canonical Huffman code (the HUFF record) for phrases (the CDIC records). */
export function createHuffDecompressor([huffRecord, ...cdicRecords]: Uint8Array[]): (
  input: Uint8Array,
) => Uint8Array {
  const huff = openStructure(huffRecord, 'HUFF');
  const phrases = readPhrases(cdicRecords);
  const entriesByFirstByte = range(256).map(index => {
    const value = huff.getUint32(huff.getUint32(8) + 4 * index);
    return { minLength: value & 0x1f, isTerminal: (value & 0x80) !== 0, maxCode: value >>> 8 };
  });
  // The entry at index n describes the codes of length n + 1.
  const codeRanges = range(MAX_CODE_LENGTH).map(index => ({
    minCode: huff.getUint32(huff.getUint32(12) + 8 * index),
    maxCode: huff.getUint32(huff.getUint32(12) + 8 * index + 4),
  }));
  assertValid(
    entriesByFirstByte.every(entry => entry.minLength > 0),
    'HUFF table has a code length of 0',
  );

  function expandPhrase(phrase: Phrase | undefined, depth: number): Uint8Array {
    assertValid(phrase && depth < MAX_PHRASE_DEPTH, 'CDIC phrase is missing or refers to itself');
    if (!phrase.isExpanded) {
      phrase.bytes = decompressBytes(phrase.bytes, depth + 1);
      phrase.isExpanded = true;
    }
    return phrase.bytes;
  }

  function decompressBytes(input: Uint8Array, depth: number): Uint8Array {
    const paddedInput = new Uint8Array(input.length + 5);
    paddedInput.set(input);
    const view = createView(paddedInput);
    const output: number[] = [];
    for (let bitOffset = 0; ;) {
      const bits = peekBits(view, bitOffset);
      const entry = entriesByFirstByte[bits >>> 24];
      let length = entry.minLength;
      while (!entry.isTerminal && bits >>> (32 - length) < codeRanges[length - 1].minCode) {
        length++;
      }
      bitOffset += length;
      if (bitOffset > input.length * 8) {
        return new Uint8Array(output);
      }
      const { maxCode } = entry.isTerminal ? entry : codeRanges[length - 1];
      const bytes = expandPhrase(phrases[maxCode - (bits >>> (32 - length))], depth);
      for (let index = 0; index < bytes.length; index++) {
        output.push(bytes[index]);
      }
      assertValid(output.length <= MAX_OUTPUT_SIZE_BYTES, 'HUFF record expands beyond 64 KiB');
    }
  }

  return input => decompressBytes(input, 0);
}
