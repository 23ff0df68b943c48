import { Parser } from 'htmlparser2';

import { EMPTY_METADATA } from '../bookMetadata';
import type { BookMetadata } from '../bookParser';

export interface Heading {
  title: string;
  level: number;
  /** The index in the markup that follows the heading's opening tag. */
  contentIndex: number;
}

const collapseWhitespace = (text: string): string => text.replace(/\s+/g, ' ').trim();

export function scanDocument(markup: string): { metadata: BookMetadata; headings: Heading[] } {
  const metadata = { ...EMPTY_METADATA };
  const headings: Heading[] = [];
  let openElement: { name: string; text: string; contentIndex: number } | null = null;

  const parser = new Parser({
    onopentag(name, attributes) {
      if (/^(title|h[1-3])$/.test(name)) {
        openElement ??= { name, text: '', contentIndex: parser.endIndex + 1 };
      } else if (name === 'html') {
        metadata.language = attributes.lang || null;
      } else if (name === 'meta' && attributes.name === 'author' && attributes.content) {
        metadata.authors = [attributes.content];
      }
    },
    ontext(text) {
      if (openElement) {
        openElement.text += text;
      }
    },
    onclosetag(name) {
      if (name !== openElement?.name) {
        return;
      }
      const title = collapseWhitespace(openElement.text);
      if (name === 'title') {
        metadata.title ??= title || null;
      } else if (title) {
        headings.push({ title, level: Number(name[1]), contentIndex: openElement.contentIndex });
      }
      openElement = null;
    },
  });
  parser.end(markup);
  return { metadata, headings };
}
