import type { LayoutSettings } from '@platform/rpc/readerPage';

/** Loading the font before a layout saves one in the fallback font. Never rejects. */
export function loadReadingFont({ fontFamily }: LayoutSettings): Promise<unknown> {
  const styles = fontFamily ? ['normal', 'italic'] : [];
  return Promise.allSettled(styles.map(style => document.fonts.load(`${style} 1em ${fontFamily}`)));
}
