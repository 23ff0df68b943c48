import express, { type Express } from 'express';
import sharp from 'sharp';

import { COVER_ART } from '../sample/coverArt';
import { renderCover } from '../sample/renderCover';

/** The cover id of an entry is its index plus 1. Without `art`, the cover is missing. */
const CATALOG = [
  {
    title: 'Moby-Dick; or, The Whale',
    author: 'Herman Melville',
    year: 1851,
    isbn: '9780142437247',
    art: 'lighthouse',
  },
  { title: 'Moby-Dick (Abridged)', author: 'Herman Melville', year: 1925, art: 'birds' },
  { title: 'Moby-Dick and Other Sea Stories', author: 'Herman Melville', year: 1967 },
  { title: 'Letters to a New Baker', author: 'Anselm Roe', year: 2019, art: 'orchard' },
];

function includesText(text: string, query: unknown): boolean {
  return text.toLowerCase().includes(String(query ?? '').toLowerCase());
}

/** Answers the three Open Library endpoints that the app uses. */
export function createOpenLibraryApp(): Express {
  const app = express();
  const entries = CATALOG.map((entry, index) => ({ ...entry, coverId: index + 1 }));

  app.get('/api/books.json', ({ query }, response) => {
    const editions = entries
      .filter(({ isbn }) => `ISBN:${isbn}` === query.bibkeys)
      .map(({ title, author, year, coverId }) => ({
        title,
        authors: [{ name: author }],
        publish_date: String(year),
        cover: { large: `https://covers.openlibrary.org/b/id/${coverId}-L.jpg` },
      }));
    response.json(Object.fromEntries(editions.map(edition => [query.bibkeys, edition])));
  });

  app.get('/search.json', ({ query }, response) => {
    const docs = entries
      .filter(
        entry => includesText(entry.title, query.title) && includesText(entry.author, query.author),
      )
      .map(({ title, author, year, coverId }) => ({
        key: `/works/OL${coverId}W`,
        title,
        author_name: [author],
        first_publish_year: year,
        cover_i: coverId,
      }));
    response.json({ numFound: docs.length, docs });
  });

  app.get('/b/id/:coverId-L.jpg', async ({ params }, response) => {
    const entry = entries.find(({ coverId }) => String(coverId) === params.coverId);
    if (!entry?.art) {
      response.sendStatus(404);
      return;
    }
    const svg = renderCover(entry.title, entry.author, COVER_ART[entry.art]);
    response.type('jpg').send(await sharp(Buffer.from(svg)).jpeg().toBuffer());
  });

  return app;
}
