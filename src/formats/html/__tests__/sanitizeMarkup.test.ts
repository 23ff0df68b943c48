import { createNumberedParagraphs } from '@test/books';

import { sliceSection } from '../../section';
import { sanitizeMarkup } from '../sanitizeMarkup';

const REWRITERS = {
  rewriteUrl: href => (href === 'local.png' ? 'images/local.png' : null),
  resolveLink: href => (href === 'two.xhtml#a' ? { sectionIndex: 1, anchorId: 'a' } : null),
};

function getBodyMarkup(markup) {
  return /<body>([^]*)<\/body>/.exec(sanitizeMarkup(markup, REWRITERS).xhtml)[1];
}

describe('plain text', () => {
  it.each([
    ['collapses whitespace', '<p> One\r\n   two <i> three</i></p>', 'One two three\n'],
    ['ends each block with one line feed', '<div><p>One</p>\n<p>Two</p></div>', 'One\nTwo\n'],
    ['breaks the line at an unclosed br', '<p>One<br>Two</p>', 'One\nTwo\n'],
    ['keeps whitespace in pre', '<pre>a\r\n  b</pre>', 'a\n  b\n'],
    ['counts an image as one space', '<p>a<img src="local.png"/>b</p>', 'a b\n'],
    ['decodes HTML entities', '<p>a&nbsp;&amp;&mdash;</p>', 'a\u00a0&—\n'],
    ['drops characters that XML forbids', '<p>a\u0001b\ud800😀</p>', 'ab😀\n'],
    ['continues after a self-closing title or script', '<title/><script/><p>a</p>', 'a\n'],
  ])('%s', (_description, markup, expectedText) => {
    expect(sanitizeMarkup(markup, REWRITERS).text).toBe(expectedText);
  });
});

describe('allow-list', () => {
  it.each([
    ['a script', '<script>run()</script>a', 'a'],
    ['an event handler', '<b onclick="run()">a</b>', '<b>a</b>'],
    ['a frame', '<iframe src="local.png">a</iframe>', ''],
    ['a form', '<form action="x"><input value="b"/>a</form>', 'a'],
    ['a remote image', '<img src="https://example.test/a.png"/>', '<img></img>'],
    ['a script URL', '<a href="javascript:run()">a</a>', '<a>a</a>'],
    ['a forged link attribute', '<a data-link="external" data-url="x">a</a>', '<a>a</a>'],
    ['a remote URL in a style', '<b style="background:url(//a.test/b)">a</b>', '<b style="">a</b>'],
  ])('removes %s', (_description, markup, expectedMarkup) => {
    expect(getBodyMarkup(markup)).toBe(expectedMarkup);
  });

  it('removes external references from SVG', () => {
    const markup = '<svg><use href="other.svg#a" fill="url(https://example.test/#b)"/></svg>';

    expect(getBodyMarkup(markup)).toBe('<svg xmlns="http://www.w3.org/2000/svg"><use></use></svg>');
  });
});

it('replaces the href of an internal link with its target', () => {
  expect(getBodyMarkup('<a href="two.xhtml#a">a</a>')).toBe(
    '<a data-link="internal" data-section-index="1" data-anchor-id="a">a</a>',
  );
});

it('marks ruby readings and note markers as auxiliary', () => {
  const markup = '<p><ruby>山<rt>やま</rt></ruby><a epub:type="noteref">1</a></p>';

  expect(sanitizeMarkup(markup, REWRITERS).auxiliaryRanges).toEqual([
    { startOffset: 1, endOffset: 3 },
    { startOffset: 3, endOffset: 4 },
  ]);
});

it('refuses markup that is nested 513 levels deep', () => {
  expect(() => sanitizeMarkup('<div>'.repeat(513), REWRITERS)).toThrow('nesting-depth-limit');
});

it('slices a long section into markup that has the same text as its range', () => {
  const markup = `<section>${createNumberedParagraphs('a', 5000)}</section>`;
  const section = sanitizeMarkup(markup, REWRITERS);

  const slice = sliceSection(section, { startOffset: 9000, endOffset: 12_000 });

  const expectedText = section.text.slice(slice.startOffset, slice.endOffset);
  expect(sanitizeMarkup(slice.xhtml, REWRITERS).text).toBe(expectedText);
});

it('slices a single long paragraph', () => {
  const section = sanitizeMarkup(`<p>${'word '.repeat(40_000)}</p>`, REWRITERS);

  const slice = sliceSection(section, { startOffset: 100_000, endOffset: 100_001 });

  expect(slice.endOffset - slice.startOffset).toBeLessThan(21_000);
});
