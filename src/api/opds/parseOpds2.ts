import { castArray } from 'lodash-es';
import { z } from 'zod';

import { extractPlainText } from '@formats/html/sanitizeMarkup';
import { parseJson } from '@formats/parseJson';

import {
  createEntry,
  createPage,
  type CatalogEntry,
  type CatalogPage,
  type Link,
} from './catalogPage';

const localizedTextSchema = z.union([
  z.string(),
  z.record(z.string(), z.string()).transform(texts => texts.en ?? Object.values(texts)[0] ?? ''),
]);
const contributorSchema = z.union([
  z.string(),
  z.object({ name: localizedTextSchema }).transform(({ name }) => name),
]);
const linkSchema = z
  .object({
    href: z.string(),
    rel: z.union([z.string(), z.array(z.string())]).catch([]),
    type: z.string().catch(''),
    title: z.string().catch(''),
    size: z.number().catch(0),
  })
  .transform(({ rel, size, ...link }): Link => ({
    ...link,
    relations: castArray(rel),
    sizeBytes: size,
  }));
const linksSchema = z
  .array(linkSchema)
  .nullish()
  .transform(links => links ?? []);
const publicationSchema = z.object({
  metadata: z.object({
    identifier: z.string().catch(''),
    title: localizedTextSchema,
    author: z.union([contributorSchema, z.array(contributorSchema)]).catch([]),
    description: z.string().catch(''),
  }),
  links: linksSchema,
  images: linksSchema,
});
const groupSchema = z.object({
  navigation: linksSchema,
  publications: z.array(publicationSchema).default([]),
});
const feedSchema = groupSchema.extend({
  metadata: z.object({ title: localizedTextSchema }),
  links: linksSchema,
  groups: z.array(groupSchema).default([]),
});

function readNavigationLink(link: Link, baseUrl: string): CatalogEntry {
  const fields = { id: '', title: link.title ?? '', author: '', summary: '' };
  return createEntry(fields, [{ ...link, type: 'application/opds+json' }], baseUrl);
}

function readPublication(
  { metadata, links, images }: z.output<typeof publicationSchema>,
  baseUrl: string,
): CatalogEntry {
  const fields = {
    id: metadata.identifier,
    title: metadata.title,
    author: castArray(metadata.author).join(', '),
    summary: extractPlainText(metadata.description),
  };
  const imageLinks = images.map(image => ({ ...image, relations: ['http://opds-spec.org/image'] }));
  return createEntry(fields, [...links, ...imageLinks], baseUrl);
}

/** Returns null if `json` is not an OPDS 2.0 feed. Groups are flattened. */
export function parseOpds2(json: string, baseUrl: string): CatalogPage | null {
  const feed = parseJson(json, feedSchema);
  if (!feed) {
    return null;
  }
  const entries = [feed, ...feed.groups].flatMap(({ navigation, publications }) => [
    ...navigation.map(link => readNavigationLink(link, baseUrl)),
    ...publications.map(publication => readPublication(publication, baseUrl)),
  ]);
  return createPage(feed.metadata.title, entries, feed.links, baseUrl);
}
