import { isMap, parseDocument } from 'yaml';
import { z } from 'zod';

import { parseSeries, splitList } from '../bookMetadata';
import type { BookMetadata } from '../bookParser';
import { parseIsbn } from '../isbn';
import { readHeaderFields } from '../text/textFile';

// A blank line after the opening dashes makes them a horizontal rule, as in Pandoc.
const FRONT_MATTER_PATTERN = /^---[ \t]*\n(\S[^]{0,16000}?)\n(?:---|\.\.\.)[ \t]*(?:\n|$)/;

const textSchema = z.string().trim().catch('');
const listSchema = z.union([z.array(z.string()), z.string().transform(splitList)]).catch([]);
const fieldsSchema = z.object({
  title: textSchema,
  author: listSchema,
  authors: listSchema,
  lang: textSchema,
  language: textSchema,
  description: textSchema,
  isbn: textSchema,
  series: textSchema,
  series_index: textSchema,
  tags: listSchema,
  keywords: listSchema,
});

interface MarkdownSource {
  fields: z.output<typeof fieldsSchema>;
  body: string;
}

/** A leading block that is not a valid YAML mapping stays in the body, so that no text is lost. */
export function splitFrontMatter(source: string): MarkdownSource {
  const match = FRONT_MATTER_PATTERN.exec(source);
  // The failsafe schema reads every scalar as a string, so the title 1984 is not a number.
  const yaml = match && parseDocument(match[1], { schema: 'failsafe' });
  return match && yaml?.errors.length === 0 && isMap(yaml.contents)
    ? { fields: fieldsSchema.parse(yaml.toJS()), body: source.slice(match[0].length) }
    : { fields: fieldsSchema.parse({}), body: source };
}

export function readMarkdownMetadata({ fields, body }: MarkdownSource): BookMetadata {
  const header = readHeaderFields(body);
  const authors = [...fields.author, ...fields.authors];
  return {
    title: fields.title || header.title,
    authors: authors.length > 0 ? authors : header.authors,
    language: fields.lang || fields.language || null,
    isbn: parseIsbn(fields.isbn),
    description: fields.description || null,
    subjects: [...fields.tags, ...fields.keywords],
    ...parseSeries(fields.series, fields.series_index),
  };
}
