import { createHuffDecompressor } from '../huffCompression';
import { decompressPalmDoc } from '../palmDocCompression';

const parseHex = hex => Buffer.from(hex.replaceAll(' ', ''), 'hex');

it.each([
  ['literals', '61 02 c3a4', 'aä'],
  ['a space pair', '61 e2', 'a b'],
  ['an overlapping back-reference', '61 62 8012', 'abababa'],
])('decompresses PalmDOC %s', (_name, hex, expected) => {
  expect(Buffer.from(decompressPalmDoc(parseHex(hex))).toString()).toBe(expected);
});

describe('HUFF/CDIC', () => {
  // Every code has 8 bits, and code 0xff - n selects phrase n.
  const huff = parseHex(`48554646 00000010 00000010 00000410 ${'0000ff88'.repeat(256 + 64)}`);
  // Phrase 0 is "ab", phrase 1 is phrase 0 twice, and phrase 2 is itself.
  const cdic = parseHex(
    '43444943 00000010 00000003 00000008 0006 000a 000e 80026162 0002ffff 0001fd',
  );

  it('expands a phrase that is itself compressed', () => {
    const bytes = createHuffDecompressor([huff, cdic])(parseHex('fe ff'));

    expect(Buffer.from(bytes).toString()).toBe('ababab');
  });

  it('rejects a phrase that refers to itself', () => {
    expect(() => createHuffDecompressor([huff, cdic])(parseHex('fd'))).toThrow('refers to itself');
  });
});
