import { DEFAULT_CSS } from '../html/defaultStylesheet';
import { createSectionConverter, NULL_RESOLVER } from '../html/sectionConverter';
import type { Section } from '../section';

/** The typography of a reflowed PDF, in Text view and in a converted EPUB. */
export const REFLOW_CSS = `${DEFAULT_CSS}
ol { list-style: none; padding-left: 0.5em; }
li { margin-bottom: 0.4em; }
img { max-width: 100%; }
.aside { font-size: 0.88em; }
`;

const convertDocument = createSectionConverter({ ...NULL_RESOLVER, resolveResource: href => href });

export function convertPageMarkup(markup: string): Promise<Section> {
  return convertDocument({ markup: `<style>${REFLOW_CSS}</style>${markup}`, path: '' });
}
