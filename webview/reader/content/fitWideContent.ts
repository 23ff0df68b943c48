const MIN_TABLE_SCALE = 0.65;

interface Overflow {
  element: HTMLElement;
  scale: number;
  fontSize: number;
}

function getAvailableWidth(element: Element): number {
  let container = element.parentElement;
  while (container && getComputedStyle(container).display !== 'block') {
    container = container.parentElement;
  }
  return container ? parseFloat(getComputedStyle(container).width) : Infinity;
}

/** Measures all matches before the caller changes any, so that layout runs once. */
function findOverflows(root: ParentNode, selector: string): Overflow[] {
  return [...root.querySelectorAll<HTMLElement>(selector)].flatMap(element => {
    const width = element.getClientRects().item(0)?.width ?? 0;
    const scale = getAvailableWidth(element) / Math.max(width, element.scrollWidth - 1);
    const fontSize = parseFloat(getComputedStyle(element).fontSize);
    return scale < 0.995 ? { element, scale, fontSize } : [];
  });
}

/** Shrinks the formulas, tables and images that would extend into the next page. */
export function fitWideContent(root: ParentNode): void {
  for (const { element, scale, fontSize } of findOverflows(root, 'math')) {
    element.style.setProperty('font-size', `${fontSize * scale * 0.97}px`, 'important');
  }
  for (const { element, scale, fontSize } of findOverflows(root, 'table')) {
    const reducedSize = fontSize * Math.max(scale, MIN_TABLE_SCALE);
    element.style.setProperty('font-size', `${reducedSize}px`, 'important');
    for (const cell of element.querySelectorAll<HTMLElement>('td, th')) {
      cell.style.cssText += ';width:auto;min-width:0;white-space:normal;overflow-wrap:anywhere';
    }
  }
  for (const { element } of findOverflows(root, 'img')) {
    element.style.setProperty('max-width', '100%', 'important');
  }
}
