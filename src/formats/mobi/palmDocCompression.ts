import { assertValid } from './binary';

/** Two bytes expand to at most ten. */
const MAX_EXPANSION_RATIO = 5;

/** Decompresses one record of PalmDOC's variant of LZ77. */
export function decompressPalmDoc(input: Uint8Array): Uint8Array {
  const output = new Uint8Array(input.length * MAX_EXPANSION_RATIO);
  let length = 0;
  for (let offset = 0; offset < input.length;) {
    const code = input[offset++];
    if (code >= 0xc0) {
      // A space and one ASCII character.
      output[length++] = 0x20;
      output[length++] = code ^ 0x80;
    } else if (code >= 0x80) {
      // A back-reference: 11 bits of distance, then 3 bits of length.
      const pair = (code << 8) | input[offset++];
      const distance = (pair & 0x3fff) >> 3;
      assertValid(distance <= length, 'PalmDOC back-reference precedes the start of the record');
      for (const end = length + (pair & 7) + 3; length < end; length++) {
        output[length] = output[length - distance];
      }
    } else if (code >= 1 && code <= 8) {
      // A run of literal bytes.
      for (const end = Math.min(offset + code, input.length); offset < end; offset++) {
        output[length++] = input[offset];
      }
    } else {
      output[length++] = code;
    }
  }
  return output.subarray(0, length);
}
