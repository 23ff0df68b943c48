import { execFileSync, spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';
import express from 'express';
import getPort from 'get-port';
import { pick } from 'lodash-es';

import { fetchArticle } from '@api/feeds/fetchArticle';
import { parseOpml } from '@api/feeds/opml';
import { parseFeed } from '@api/feeds/parseFeed';
import { parseOpds1 } from '@api/opds/parseOpds1';
import { parseOpds2 } from '@api/opds/parseOpds2';
import { parseOpenSearchTemplate } from '@api/opds/searchTemplate';
import { listBooks } from '@database/queries/books';
import { inspectBook } from '@dev/headless/inspectBook';
import { runWithServices } from '@dev/headless/runWithServices';
import { startLoopbackServer } from '@dev/standInServers/registry';
import { decodeMarkup } from '@formats/decodeText';
import { extractPlainText } from '@formats/html/sanitizeMarkup';
import { downloadEntry, loadCoverUri } from '@services/catalogs/downloadEntry';

import { getCorpusPath, listCorpusEntries } from './corpus';

const BASE_URL = 'http://localhost:25600/';
const WORD_COUNT_TOLERANCE = 0.02;

const resolveHref = (href?: string) => (href ? new URL(href, BASE_URL).href : null);

function summarizeEntries(title: string, entries: { title: string }[]) {
  return {
    title,
    entryCount: entries.length,
    firstEntryTitle: entries[0].title,
    lastEntryTitle: entries.at(-1)!.title,
  };
}

function expectSummary(summary: object, expected: object) {
  expect(summary).toMatchObject(pick(expected, Object.keys(summary)));
}

for (const { path, expected } of listCorpusEntries('opds', 'feed')) {
  test(`${path} matches its manifest`, () => {
    const text = decodeMarkup(readFileSync(getCorpusPath(path)));

    if (expected.format === 'opensearch') {
      expect(parseOpenSearchTemplate(text)).toBe(expected.templates[0].template);
    } else if (expected.format === 'opml') {
      const subscriptions = parseOpml(text);
      expectSummary(
        { entryCount: subscriptions.length, firstEntryLink: subscriptions[0].url },
        expected,
      );
    } else if (path.startsWith('feed/')) {
      const { title, language, items } = parseFeed(text, BASE_URL)!;
      expectSummary(
        { ...summarizeEntries(title, items), language, firstEntryLink: items[0].link },
        expected,
      );
      expect(items.filter(item => !item.publishedAt)).toEqual([]);
    } else {
      const { title, entries, nextUrl, searchLink } = (
        expected.format === 'opds2' ? parseOpds2 : parseOpds1
      )(text, BASE_URL)!;
      const files = entries.flatMap(entry => entry.acquisitions);
      const navigationCount = entries.filter(entry => entry.navigationUrl).length;
      expectSummary(
        { ...summarizeEntries(title, entries), navigationCount, searchHref: searchLink?.href },
        expected,
      );
      expect(nextUrl).toBe(resolveHref(expected.nextHref));
      // The manifest does not count the enclosures of a plain Atom feed, which the app offers too.
      if (expected.format === 'opds1') {
        expect([files.length, files[0]?.url ?? null]).toEqual([
          expected.acquisitionLinkCount,
          resolveHref(expected.firstAcquisitionHref),
        ]);
      }
    }
  });
}

for (const { path, expected } of listCorpusEntries('article').filter(
  entry => entry.expected.title,
)) {
  const listMissingPhrases = (text: string) =>
    expected.phrases.filter((phrase: string) => !text.replace(/\s+/g, ' ').includes(phrase));

  test(`the article of ${path} matches its manifest`, async () => {
    const origin = await startLoopbackServer(express().use(express.static(getCorpusPath(''))));

    const article = await runWithServices(test.info().outputPath(), ({ httpClient }) =>
      fetchArticle(httpClient, `${origin}/${path}`),
    );

    const text = extractPlainText(article!.content);
    expectSummary(
      { title: article!.title, byline: article!.author, language: article!.language },
      expected,
    );
    expect(listMissingPhrases(text)).toEqual([]);
    expect(Math.abs(text.split(/\s+/).length / expected.wordCount - 1)).toBeLessThan(
      WORD_COUNT_TOLERANCE,
    );
  });

  test(`${path} imports as a file`, async () => {
    const result = await runWithServices(test.info().outputPath(), services =>
      inspectBook(getCorpusPath(path), services),
    );

    expect(result.format).toBe('html');
    expect(listMissingPhrases(String(result.text))).toEqual([]);
  });
}

test('calibre-server with Digest can be browsed, searched and downloaded from', async () => {
  const [libraryDirectory, userDatabase] = ['library', 'users.db'].map(name =>
    test.info().outputPath(name),
  );
  const { path, expected } = listCorpusEntries('epub').find(
    entry => entry.expected.title === 'Pride and Prejudice',
  )!;
  const env = { ...process.env, CALIBRE_CONFIG_DIRECTORY: test.info().outputPath('config') };
  const port = await getPort({ host: '127.0.0.1' });
  execFileSync('calibredb', ['add', '--with-library', libraryDirectory, getCorpusPath(path)], {
    env,
    stdio: 'pipe',
  });
  execFileSync(
    'calibre-server',
    ['--userdb', userDatabase, '--manage-users', '--', 'add', 'zoe', 'secret'],
    { env },
  );
  const options = `--enable-auth --auth-mode=digest --disable-use-bonjour --listen-on=127.0.0.1 --port=${port}`;
  const server = spawn(
    'calibre-server',
    [...options.split(' '), '--userdb', userDatabase, libraryDirectory],
    { env },
  );

  await runWithServices(test.info().outputPath('profile'), async services => {
    const draft = {
      id: 'calibre',
      url: `127.0.0.1:${port}`,
      name: '',
      username: 'zoe',
      password: 'secret',
    };
    await expect(() => services.catalogs.saveSource(draft)).toPass({ timeout: 60_000 });
    const client = await services.catalogs.getClient(draft.id);
    const { entries: sections, searchLink } = await client.fetchPage();

    const [entry] = (await client.fetchPage(sections[0].navigationUrl!)).entries;
    expect((await client.searchCatalog(searchLink!, 'pride and prejudice')).entries).toMatchObject([
      { title: expected.title },
    ]);
    expect((await client.searchCatalog(searchLink!, 'unmatched')).entries).toEqual([]);
    expect(await loadCoverUri(draft.id, entry.coverUrl!, services)).toMatch(/^file:/);
    await downloadEntry(
      { sourceId: draft.id, entry, acquisition: entry.acquisitions[0] },
      services,
    );
    expect(await listBooks(services.database)).toMatchObject([{ title: expected.title }]);
  }).finally(() => server.kill());
});
