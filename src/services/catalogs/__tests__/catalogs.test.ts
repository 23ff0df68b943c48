import { createHash } from 'node:crypto';

import express from 'express';

import { findBook, listBooks } from '@database/queries/books';
import { listCatalogSources } from '@database/queries/catalogs';
import { createCatalogApp } from '@dev/standInServers/opdsCatalog';
import { startLoopbackServer } from '@dev/standInServers/registry';
import { createTestEpub } from '@test/books';
import { addBook, startServices } from '@test/services';

import { deleteBook } from '../../library/deleteBook';
import { downloadEntry, findOwnedBookId, loadCoverUri } from '../downloadEntry';

const LOGIN = { username: 'zoë', password: 'pä:ss' };
const ASCII_LOGIN = { username: 'zoe', password: 'pa:ss' };

function requireBasic(request, response, next) {
  const expectedHeader = `Basic ${Buffer.from('zoë:pä:ss').toString('base64')}`;
  return request.headers.authorization === expectedHeader ? next() : response.sendStatus(401);
}

/** Behaves as calibre does, which answers Basic with 400. */
function requireDigest({ headers: { authorization = '' }, originalUrl }, response, next) {
  const hashText = text => createHash('md5').update(text).digest('hex');
  const getField = name => new RegExp(`\\b${name}="?([^",]+)`).exec(authorization)?.[1];
  const expectedResponse = hashText(
    `${hashText('zoe:books:pa:ss')}:n1:${getField('nc')}:${getField('cnonce')}:auth:${hashText(`GET:${originalUrl}`)}`,
  );
  if (getField('response') === expectedResponse) {
    return next();
  }
  return authorization.startsWith('Basic')
    ? response.sendStatus(400)
    : response
        .set('www-authenticate', 'Digest realm="books", nonce="n1", qop="auth"')
        .sendStatus(401);
}

async function startCatalog(...middlewares) {
  const requests = [];
  const recordRequest = (request, _response, next) => next(void requests.push(request));
  const origin = await startLoopbackServer(
    express().use('/prefix', recordRequest, ...middlewares, createCatalogApp()),
  );
  const services = await startServices();
  const saveSource = (overrides = {}) =>
    services.catalogs.saveSource({
      url: `${origin}/prefix/opds/`,
      name: '',
      ...LOGIN,
      ...overrides,
    });
  return { origin, requests, services, saveSource };
}

async function openCatalog(catalog, login = LOGIN) {
  const { id: sourceId } = await catalog.saveSource(login);
  const client = await catalog.services.catalogs.getClient(sourceId);
  const page = await client.fetchPage(`${catalog.origin}/prefix/opds/books`);
  const [entry] = page.entries;
  const downloadFile = (index = 0) =>
    downloadEntry({ sourceId, entry, acquisition: entry.acquisitions[index] }, catalog.services);
  return { ...catalog, sourceId, client, page, entry, downloadFile };
}

const interceptEpub = handler => express.Router().get('/opds/epub/:id', handler);

describe('adding a source', () => {
  test('an address works without its scheme and /opds', async () => {
    const { origin, saveSource } = await startCatalog();

    const source = await saveSource({ url: `${new URL(origin).host}/prefix` });

    expect(source).toMatchObject({ name: 'Home library', origin });
  });

  test('the database has neither the path nor the login', async () => {
    const { services, saveSource } = await startCatalog();

    await saveSource();

    expect(JSON.stringify(await listCatalogSources(services.database))).not.toMatch(
      /prefix|zoë|pä/,
    );
  });

  test('a wrong password is named after one request', async () => {
    const { requests, saveSource } = await startCatalog(requireBasic);

    await expect(saveSource({ password: 'wrong' })).rejects.toMatchObject({
      code: 'credentials-refused',
    });
    expect(requests).toHaveLength(1);
  });

  test('a wrong Digest password is named', async () => {
    const { saveSource } = await startCatalog(requireDigest);

    await expect(saveSource({ username: 'zoe', password: 'wrong' })).rejects.toMatchObject({
      code: 'credentials-refused',
    });
  });

  test('a missing login is named', async () => {
    const { saveSource } = await startCatalog(requireBasic);

    await expect(saveSource({ username: '', password: '' })).rejects.toMatchObject({
      code: 'credentials-required',
    });
  });

  test('a login in the address is used', async () => {
    const { origin, saveSource } = await startCatalog(requireBasic);
    const url = `${origin.replace('//', '//zoë:pä%3Ass@')}/prefix/opds`;

    await expect(saveSource({ url, username: '', password: '' })).resolves.toMatchObject({
      origin,
    });
  });

  test('a web page is not stored as a source', async () => {
    const { services, saveSource } = await startCatalog((_request, response) =>
      response.send('<html>Welcome</html>'),
    );

    await expect(saveSource()).rejects.toMatchObject({ code: 'not-a-catalog' });
    expect(await listCatalogSources(services.database)).toEqual([]);
  });

  test('removing a source deletes its secret', async () => {
    const { services, saveSource } = await startCatalog();
    const { id } = await saveSource();

    await services.catalogs.removeSource(id);

    await expect(services.catalogs.getClient(id)).rejects.toMatchObject({ code: 'missing-secret' });
  });
});

describe('browsing', () => {
  test('relative next links under a subpath list every entry once', async () => {
    const { client, page } = await openCatalog(await startCatalog());

    const secondPage = await client.fetchPage(page.nextUrl);
    const thirdPage = await client.fetchPage(secondPage.nextUrl);

    const titles = [page, secondPage, thirdPage].flatMap(({ entries }) =>
      entries.map(entry => entry.title),
    );
    expect([titles.length, new Set(titles).size, thirdPage.nextUrl]).toEqual([9, 9, null]);
  });

  test('a query is encoded once', async () => {
    const { client, page } = await openCatalog(await startCatalog());

    const { entries } = await client.searchCatalog(page.searchLink, 'é &');

    expect(entries.map(entry => entry.title)).toEqual(['Café & Crumb']);
  });

  test('a cover is fetched with the login', async () => {
    const { services, sourceId, entry } = await openCatalog(await startCatalog(requireBasic));

    await expect(loadCoverUri(sourceId, entry.coverUrl, services)).resolves.toMatch(/^file:/);
  });
});

describe('downloading', () => {
  test.each([
    ['Basic', requireBasic, LOGIN],
    ['Digest', requireDigest, ASCII_LOGIN],
  ])('a book behind %s is imported', async (_scheme, middleware, login) => {
    const { services, downloadFile } = await openCatalog(await startCatalog(middleware), login);

    await downloadFile();

    expect(await listBooks(services.database)).toMatchObject([
      { title: 'The Salt Orchard', format: 'epub' },
    ]);
  });

  test('a file without metadata takes the title of its entry', async () => {
    const { services, downloadFile } = await openCatalog(await startCatalog());

    await downloadFile(1);

    expect(await listBooks(services.database)).toMatchObject([
      { title: 'The Salt Orchard', format: 'txt' },
    ]);
  });

  test('a redirect to another origin gets no credentials', async () => {
    const serveBook = jest.fn((_request, response) => response.end(createTestEpub().bytes));
    const otherOrigin = await startLoopbackServer(serveBook);
    const redirect = interceptEpub((_request, response) => response.redirect(otherOrigin));
    const { downloadFile } = await openCatalog(await startCatalog(requireBasic, redirect));

    expect(await downloadFile()).toMatchObject({ status: 'done' });
    expect(serveBook.mock.calls[0][0].headers).not.toHaveProperty('authorization');
  });

  test('a login page with status 200 is not imported', async () => {
    const loginPage = interceptEpub((_request, response) =>
      response.send('\n<!DOCTYPE html><p>Sign in'),
    );
    const { services, downloadFile } = await openCatalog(await startCatalog(loginPage));

    expect(await downloadFile()).toMatchObject({
      status: 'failed',
      error: { code: 'html-response' },
    });
    expect(await listBooks(services.database)).toEqual([]);
  });

  test('a downloaded entry is owned until its book is deleted', async () => {
    const { services, sourceId, entry, downloadFile } = await openCatalog(await startCatalog());
    const { bookId } = (await downloadFile(1)).result;
    expect(await findOwnedBookId({ sourceId, entry }, services)).toBe(bookId);

    await deleteBook(await findBook(services.database, bookId), services);

    expect(await findOwnedBookId({ sourceId, entry }, services)).toBeNull();
  });

  test('an entry is owned if the library has its title and author', async () => {
    const { services, sourceId, entry } = await openCatalog(await startCatalog());

    const book = await addBook(
      services,
      createTestEpub({ title: 'the salt orchard', author: 'Ines Marr' }),
    );

    expect(await findOwnedBookId({ sourceId, entry }, services)).toBe(book.id);
  });
});
