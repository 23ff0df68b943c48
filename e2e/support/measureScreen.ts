/**
 * Runs in the reader page. It finds the characters on screen from their rectangles alone, so it is
 * independent of the page's own offsets.
 */
export function measureScreen() {
  const scroller = document.querySelector('.scroller');
  const bounds = (scroller ?? document.body).getBoundingClientRect();
  const hosts = document.querySelectorAll(
    '.sheet[aria-hidden="false"] > .slice, .scroller > :not([style*="fixed"]) > .slice',
  );
  const range = new Range();
  const isOnScreen = (rect: DOMRect) =>
    rect.width > 0 &&
    rect.right > bounds.left + 1 &&
    rect.left < bounds.right - 1 &&
    rect.bottom > bounds.top &&
    rect.top < bounds.bottom;

  let text = '';
  let clippedText = '';
  const centers: { x: number; y: number }[] = [];
  for (const host of hosts) {
    const walker = document.createTreeWalker(host.shadowRoot!, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      range.selectNodeContents(node);
      const isRelevant = node.data.trim() === '' || [...range.getClientRects()].some(isOnScreen);
      for (const match of isRelevant ? node.data.matchAll(/\s|\S+/g) : []) {
        if (/\s/.test(match[0])) {
          text += text === '' || text.endsWith(' ') ? '' : ' ';
          continue;
        }
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const wordRects = range.getClientRects();
        const parts = wordRects.length === 1 ? [match[0]] : [...match[0]];
        let offset = match.index;
        for (const part of parts) {
          range.setStart(node, offset);
          range.setEnd(node, (offset += part.length));
          const rects = parts.length === 1 ? wordRects : range.getClientRects();
          const rect = [...rects].findLast(({ width }) => width > 0);
          const y = rect ? rect.top + rect.height / 2 : NaN;
          if (rect && isOnScreen(rect) && y > bounds.top && y < bounds.bottom) {
            centers[text.length] = { x: rect.left + rect.width / 2, y };
            text += part;
            const isOutsideVertically =
              !scroller && (rect.top < 40 || rect.bottom > innerHeight - 40);
            clippedText +=
              rect.left < -1 || rect.right > innerWidth + 1 || isOutsideVertically ? part : '';
          }
        }
      }
    }
  }
  return { text: text.trimEnd(), clippedText, centers };
}
