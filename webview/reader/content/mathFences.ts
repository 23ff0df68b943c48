import { GENERATED_ATTRIBUTE } from './TextIndex';

/** Adds the brackets and separators of `mfenced` elements, which Chromium does not implement. */
export function expandMathFences(root: Element): void {
  for (const fenced of root.querySelectorAll('mfenced')) {
    const createOperator = (symbol: string): Element => {
      const operator = document.createElementNS(fenced.namespaceURI, 'mo');
      operator.toggleAttribute(GENERATED_ATTRIBUTE);
      operator.textContent = symbol;
      return operator;
    };
    const separators = (fenced.getAttribute('separators') ?? ',').replace(/\s/g, '');
    [...fenced.children].slice(1).forEach((child, index) => {
      child.before(createOperator(separators[index] ?? separators.slice(-1)));
    });

    const row = document.createElementNS(fenced.namespaceURI, 'mrow');
    row.append(
      createOperator(fenced.getAttribute('open') ?? '('),
      ...fenced.childNodes,
      createOperator(fenced.getAttribute('close') ?? ')'),
    );
    fenced.replaceWith(row);
  }
}
