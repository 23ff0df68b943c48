import { sanitizeStylesheet } from '../sanitizeCss';

const rewriteUrl = href => (href === 'local.png' ? 'images/local.png' : null);

it.each([
  ['a remote URL', 'p{color:red;background:url(https://example.test/a.png)}'],
  ['an escaped url function', 'p{color:red;background:\\75rl("https://example.test/a.png")}'],
  ['image-set', 'p{color:red;background:image-set("https://example.test/a.png" 1x)}'],
  ['a URL in a custom property', 'p{color:red;--image:url(https://example.test/a.png)}'],
  ['an import rule', '@import "https://example.test/a.css";p{color:red}'],
  ['a malformed declaration', 'p{color:red;not css}'],
])('removes %s', (_description, css) => {
  expect(sanitizeStylesheet(css, rewriteUrl).css).toBe('p{color:red}');
});

it.each([
  ['p{background:url("local.png")}', 'p{background:url(images/local.png)}'],
  ['p{font-size:12pt}', 'p{font-size:calc(12pt*var(--font-scale,1))}'],
  ['p{font-size:1.2em}', 'p{font-size:1.2em}'],
  ['p{margin:2rem}', 'p{margin:calc(2*16px*var(--font-scale,1))}'],
  ['p{text-align:justify}', 'p{text-align:var(--text-align,justify)}'],
  ['p{text-align:center}', 'p{text-align:center}'],
  ['p{-epub-writing-mode:vertical-rl}', 'p{writing-mode:vertical-rl}'],
])('converts %s', (css, expectedCss) => {
  expect(sanitizeStylesheet(css, rewriteUrl).css).toBe(expectedCss);
});
