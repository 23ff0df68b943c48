import { encode } from 'iconv-lite';

import { buildFb2 } from '@dev/books/buildFb2';
import { openContent } from '@test/openContent';

const RUSSIAN = 'Всю ночь с крыши падал снег, а утром река вышла из берегов и пошла по полям.';
const TEXTS_BY_ENCODING = {
  gb18030: '我们在山下的小村里住了一个月，每天早上都到河边去看他们打鱼。这是一年中最好的时候。',
  big5: '我們在山下的小村裡住了一個月，每天早上都到河邊去看他們打魚。這是一年中最好的時候。',
  shift_jis: 'むかし、ある山のふもとに小さな村がありました。そこには大きな川がながれていました。',
  'windows-1251': RUSSIAN,
  'koi8-r': RUSSIAN,
  'windows-1252': 'L’été dernier, nous sommes allés à la rivière pour voir passer les bateaux.',
  'utf-16': RUSSIAN,
};

describe.each([
  ['txt', text => `${text}\n\n${text}\n`],
  ['md', text => `---\ntitle: A\n---\n${text}\n\n${text}\n`],
  ['fb2', (text, encoding) => buildFb2({ body: `<p>${text}</p>\n<p>${text}</p>`, encoding })],
])('%s', (extension, buildSource) => {
  it.each(Object.entries(TEXTS_BY_ENCODING))('decodes %s', async (encoding, text) => {
    const bytes = encode(buildSource(text, encoding), encoding);

    expect((await openContent(`a.${extension}`, bytes)).lines).toEqual([text, text]);
  });

  it.each([
    ['a byte-order mark', source => `\ufeff${source}`],
    ['CRLF line ends', source => source.replaceAll('\n', '\r\n')],
    ['CR line ends', source => source.replaceAll('\n', '\r')],
    ['leading blank lines', source => `\n \n${source}`],
    ['UTF-16BE', source => encode(source, 'utf-16be', { addBOM: true })],
  ])('gives the same text with %s', async (_name, saveVariant) => {
    const { lines } = await openContent(`a.${extension}`, saveVariant(buildSource(RUSSIAN)));

    expect(lines).toEqual([RUSSIAN, RUSSIAN]);
  });

  it('gives the same text with an upper-case extension', async () => {
    const { lines } = await openContent(`A.${extension.toUpperCase()}`, buildSource(RUSSIAN));

    expect(lines).toEqual([RUSSIAN, RUSSIAN]);
  });
});
