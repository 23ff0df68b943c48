import { createLines, createRun, reflowRuns } from '@test/pdfPages';

import { normalizeRunText } from '../layout/normalizeRunText';
import { convertPageMarkup } from '../pageSection';

const listParagraphs = (runs, graphics?) =>
  reflowRuns([runs], graphics)[0].text.split('\n').slice(0, -1);
const listPageTexts = pages => reflowRuns(pages).map(page => page.text);

const LEFT_COLUMN = [
  'The left column is read',
  'from its top to its end',
  'and then the sentence is',
];
const RIGHT_COLUMN = ['carried over to the top', 'of the right column and', 'down to its foot.'];
const COLUMN_TEXT = [...LEFT_COLUMN, ...RIGHT_COLUMN].join(' ');
const COLUMN_RUNS = [...createLines(RIGHT_COLUMN, 185), ...createLines(LEFT_COLUMN, 50)];

describe('paragraphs', () => {
  it.each([
    ['a short line', ['One two three four five', 'six.', 'Seven eight nine ten and', 'more.']],
    [
      'an indent',
      ['One two three four five', 'six seven eight and ten.', '  Seven eight nine, ten', 'more.'],
    ],
    [
      'a gap',
      [
        'One two three four five',
        'six seven eight and ten.',
        '',
        'Seven eight nine ten and',
        'more.',
      ],
    ],
  ])('ends a paragraph at %s', (_cause, lines) => {
    expect(listParagraphs(createLines(lines))).toEqual([
      expect.stringMatching(/^One/),
      expect.stringMatching(/^Seven/),
    ]);
  });

  it('does not end a paragraph where a sentence ends a full line', () => {
    expect(
      listParagraphs(createLines(['The tide came in fast.', 'Nobody saw it coming', 'at all.'])),
    ).toHaveLength(1);
  });

  it('gives a paragraph that crosses pages to the page on which it starts', () => {
    const pages = [
      createLines(['The boats were lifted', 'one after another by']),
      createLines(['the tide.', 'Then it was evening.']),
    ];
    expect(listPageTexts(pages)).toEqual([
      'The boats were lifted one after another by the tide.\n',
      'Then it was evening.\n',
    ]);
  });

  it('divides a paragraph that fills a page after a sentence', () => {
    const pages = [
      ['It began on the first'],
      ['page. It went on over', 'the whole of the next'],
      ['and ended here.'],
    ];
    expect(listPageTexts(pages.map(lines => createLines(lines)))).toEqual([
      'It began on the first page.\n',
      'It went on over the whole of the next and ended here.\n',
      '',
    ]);
  });
});

describe('line ends', () => {
  it.each([
    [['It was a plain exam-', 'ple.'], 'It was a plain example.'],
    [['It was a plain exam\u00ad', 'ple.'], 'It was a plain example.'],
    [['A well-known man is well-', 'known.'], 'A well-known man is well-known.'],
    [['She met her mother-in-', 'law.'], 'She met her mother-in-law.'],
    [['It was an Anglo-', 'Saxon.'], 'It was an Anglo-Saxon.'],
    [['He stopped at once—', 'and ran.'], 'He stopped at once—and ran.'],
    [['潮は一日に二度満ちて二度', '引く。'], '潮は一日に二度満ちて二度引く。'],
  ])('joins %j', (lines, expected) => {
    expect(listParagraphs(createLines(lines))).toEqual([expected]);
  });

  it('expands ligatures', () => {
    expect(normalizeRunText('e\ufb03cient \ufb02ow')).toBe('efficient flow');
  });
});

describe('reading order', () => {
  it('reads columns from left to right, whatever order they are drawn in', () => {
    expect(listParagraphs(COLUMN_RUNS)).toEqual([COLUMN_TEXT]);
  });

  it('reads a spanning heading before the columns', () => {
    const heading = createRun('A Heading Over Both Columns', 50, 270, 18);
    expect(listParagraphs([...COLUMN_RUNS, heading])).toEqual([heading.text, COLUMN_TEXT]);
  });

  it('reads a table by rows', () => {
    const runs = [
      ...createLines(['Dover', 'Leith', 'Wick'], 50),
      ...createLines(['6.7 m', '5.6 m', '3.5 m'], 150),
    ];
    expect(listParagraphs(runs)).toEqual(['Dover 6.7 m', 'Leith 5.6 m', 'Wick 3.5 m']);
  });

  it('reads Hebrew from the right, and the English inside it from the left', () => {
    const runs = [
      createRun('עולם גדול', 50, 300),
      createRun('New', 100, 300),
      createRun('York', 120, 300),
      createRun('שלום לכם', 145, 300),
    ];
    expect(listParagraphs(runs)).toEqual(['שלום לכם New York עולם גדול']);
  });

  it('restores the letter order of an Arabic ligature', () => {
    expect(
      listParagraphs([createRun('سالم', 50, 300)], { glyphSequences: [['م', 'لا', 'س']] }),
    ).toEqual(['سلام']);
  });

  it('reads vertical lines from the right', () => {
    const createVerticalRun = (text, left) => ({
      ...createRun(text, left, 300),
      rotation: 90,
      box: { left, top: 300, right: left + 10, bottom: 300 + 10 * text.length },
    });
    expect(
      listParagraphs([createVerticalRun('引く。', 100), createVerticalRun('潮は満ちて', 115)]),
    ).toEqual(['潮は満ちて引く。']);
  });
});

describe('running text', () => {
  const BODIES = ['First body.', 'Second body.', 'Third body.'];
  const createPages = createMarginRun =>
    BODIES.map((body, index) => [createMarginRun(index + 1), createRun(body, 50, 300)]);

  it.each([
    ['a repeated header', () => createRun('The Harbour', 50, 30)],
    ['a page number', number => createRun(`- ${number} -`, 290, 770)],
    [
      'a footer that counts pages',
      number => createRun(`Draft, sheet ${number} of 3, private`, 50, 770),
    ],
    [
      'a changing header with the page number',
      number => createRun(`${number} ${'ABC'[number - 1]} Section`, 50, 30),
    ],
  ])('drops %s', (_name, createMarginRun) => {
    expect(listPageTexts(createPages(createMarginRun))).toEqual(BODIES.map(body => `${body}\n`));
  });

  it('keeps the large titles of successive one-page chapters', () => {
    expect(listPageTexts(createPages(number => createRun(`Part ${number}`, 50, 30, 20)))[1]).toBe(
      'Part 2\nSecond body.\n',
    );
  });
});

describe('markup', () => {
  const IMAGE_BOX = { left: 50, top: 400, right: 150, bottom: 500 };
  const [PAGE] = reflowRuns(
    [
      [
        createRun('Tides', 50, 260, 20),
        ...createLines(['Bring <these> & more:', '• boots', '• a watch']),
        createRun('Go early.', 50, 520),
      ],
    ],
    { imageBoxes: [IMAGE_BOX] },
  );

  it('has headings, lists and figures in their positions', () => {
    expect(PAGE.markup).toBe(
      '<h1 id="h1-0-0">Tides</h1><p>Bring &lt;these&gt; &amp; more:</p><ul><li>boots</li><li>a watch</li></ul>' +
        '<div class="illustration"><img src="figure-0-50-400-150-500.jpg" alt=""/></div><p>Go early.</p>',
    );
  });

  it('converts to a section with the same offsets', async () => {
    expect((await convertPageMarkup(PAGE.markup)).text).toBe(PAGE.text);
  });

  it('maps a word back to its rectangle', () => {
    const word = PAGE.words.find(({ startOffset }) => startOffset === PAGE.text.indexOf('early'));
    expect(word.box).toEqual({ left: 65, top: 520, right: 95, bottom: 530 });
  });

  it('leaves the labels of a diagram to its picture', () => {
    const runs = [createRun('See the chart.', 50, 300), createRun('x', 90, 450)];
    expect(listParagraphs(runs, { pathBoxes: [IMAGE_BOX, IMAGE_BOX] })).toEqual([
      'See the chart.',
      ' ',
    ]);
  });

  it('keeps a photograph that touches a frame around the text', () => {
    const graphics = {
      pathBoxes: [{ left: 40, top: 290, right: 320, bottom: 340 }],
      imageBoxes: [{ left: 322, top: 290, right: 372, bottom: 340 }],
    };
    expect(reflowRuns([COLUMN_RUNS], graphics)[0].markup).toContain('figure-0-322-290-372-340.jpg');
  });

  it('does not take the scan under recognized text for a figure', () => {
    const imageBoxes = [{ left: 40, top: 290, right: 320, bottom: 340 }];
    expect(listParagraphs(COLUMN_RUNS, { imageBoxes })).toEqual([COLUMN_TEXT]);
  });

  it('marks a raised number after a sentence as a note reference', () => {
    const [{ markup }] = reflowRuns([[createRun('It rose.', 50, 300), createRun('1', 90, 298, 6)]]);
    expect(markup).toBe('<p>It rose.<sup epub:type="noteref">1</sup></p>');
  });
});
