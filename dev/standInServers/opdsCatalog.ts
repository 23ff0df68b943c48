import express, { type Express } from 'express';
import { memoize, sortBy, uniq } from 'lodash-es';
import sharp from 'sharp';

import { escapeXml } from '@formats/xml';

import { buildEpub } from '../epub/buildEpub';
import { COVER_ART } from '../sample/coverArt';
import { renderCover } from '../sample/renderCover';

export const CATALOG_HOSTNAME = 'catalog.test';

const PAGE_SIZE = 4;
const PAGE_TYPE = 'application/atom+xml;profile=opds-catalog';
const BOOKS = [
  [
    'The Salt Orchard',
    'Ines Marr',
    'orchard',
    'Three sisters inherit a farm that the sea wants back.',
  ],
  [
    'Last Stop, Tarn',
    'Pavel Dray',
    'train',
    'A guard on a closing line finds a passenger left over.',
  ],
  ['Moby-Dick', 'Herman Melville', 'whale', 'A captain hunts one white whale.'],
  ['A Field Guide to Leaving', 'Col Brannagh', 'birds', 'Why birds go, and how they know when.'],
  ['Perihelion', 'Yuki Adair', 'orbit', 'The crew of a mirror in space have one warm week a year.'],
  [
    'The Lamp Room',
    'Ines Marr',
    'lighthouse',
    'A relief keeper reads the log of the man before her.',
  ],
  ['Watermarks', 'Tomas Reed', 'paper', 'What old paper says when it is held up to the light.'],
  ['Café & Crumb', 'Anselm Roe', 'orchard', 'A year behind the counter, one loaf at a time.'],
  ['Slack Tide', 'Pavel Dray', 'whale', 'Stories for the twenty minutes in which nothing moves.'],
].map(([title, author, art, summary], id) => ({ id, title, author, art, summary }));

type CatalogBook = (typeof BOOKS)[number];

const buildCoverFile = memoize(({ title, author, art }: CatalogBook) =>
  sharp(Buffer.from(renderCover(title, author, COVER_ART[art])))
    .resize(400)
    .jpeg()
    .toBuffer(),
);

const buildBookFile = memoize(async (book: CatalogBook) =>
  buildEpub({
    ...book,
    chapters: [
      { title: book.title, body: `<h2>${escapeXml(book.title)}</h2><p>${book.summary}</p>` },
    ],
    coverName: 'cover.jpg',
    resources: { 'cover.jpg': await buildCoverFile(book) },
  }),
);

async function renderBookEntry(book: CatalogBook): Promise<string> {
  const epub = await buildBookFile(book);
  const relation = 'http://opds-spec.org/acquisition';
  return `<entry><id>book-${book.id}</id><title>${escapeXml(book.title)}</title>
<author><name>${book.author}</name></author><summary>${book.summary}</summary>
<link rel="http://opds-spec.org/image/thumbnail" type="image/jpeg" href="cover/${book.id}"/>
<link rel="${relation}" type="text/plain; charset=utf-8" href="text/${book.id}" length="${book.summary.length}"/>
<link rel="${relation}" type="application/epub+zip" href="epub/${book.id}" length="${epub.length}"/>
</entry>`;
}

function renderNavigationEntry(title: string, href: string): string {
  return `<entry><id>${href}</id><title>${title}</title><link type="${PAGE_TYPE}" href="${href}"/></entry>`;
}

function renderFeed(children: string[]): string {
  return `<feed xmlns="http://www.w3.org/2005/Atom"><title>Home library</title>
<link rel="search" type="application/opensearchdescription+xml" href="search.xml"/>${children.join('')}</feed>`;
}

/** An OPDS 1.2 catalog at /opds/. Every link is relative, so it can be mounted under any path. */
export function createCatalogApp(): Express {
  const app = express().enable('strict routing');

  app.get('/opds', (_request, response) => response.redirect('opds/'));

  app.get('/opds/', (_request, response) => {
    const entries = [
      renderNavigationEntry('Authors', 'authors'),
      renderNavigationEntry('Titles', 'books?sort=title'),
      renderNavigationEntry('Recently added', 'books'),
    ];
    response.type(PAGE_TYPE).send(renderFeed(entries));
  });

  app.get('/opds/authors', (_request, response) => {
    const entries = uniq(BOOKS.map(book => book.author))
      .sort()
      .map(author => renderNavigationEntry(author, `books?query=${encodeURIComponent(author)}`));
    response.type(PAGE_TYPE).send(renderFeed(entries));
  });

  app.get('/opds/books', async (request, response) => {
    const { query = '', sort = 'id', offset = '0' } = request.query as Record<string, string>;
    const books = sortBy(BOOKS, sort).filter(({ title, author }) =>
      `${title} ${author}`.toLowerCase().includes(query.toLowerCase()),
    );
    const endOffset = Number(offset) + PAGE_SIZE;
    const nextHref = escapeXml(
      `?${new URLSearchParams({ query, sort, offset: String(endOffset) })}`,
    );
    const nextLink = endOffset < books.length ? `<link rel="next" href="${nextHref}"/>` : '';
    const entries = await Promise.all(books.slice(Number(offset), endOffset).map(renderBookEntry));
    response.type(PAGE_TYPE).send(renderFeed([nextLink, ...entries]));
  });

  app.get('/opds/search.xml', (_request, response) => {
    const url = `<Url type="${PAGE_TYPE}" template="books?query={searchTerms}"/>`;
    response.type('xml').send(`<OpenSearchDescription>${url}</OpenSearchDescription>`);
  });

  app.get('/opds/cover/:id', async ({ params }, response) => {
    response.type('jpg').send(await buildCoverFile(BOOKS[Number(params.id)]));
  });

  app.get('/opds/epub/:id', async ({ params }, response) => {
    response.type('epub').send(Buffer.from(await buildBookFile(BOOKS[Number(params.id)])));
  });

  app.get('/opds/text/:id', ({ params }, response) => {
    response.type('txt').send(BOOKS[Number(params.id)].summary);
  });

  return app;
}
