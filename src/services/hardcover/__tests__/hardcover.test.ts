import { createHardcoverApp, HARDCOVER_TEST_TOKEN } from '@dev/standInServers/hardcover';
import { startLoopbackServer } from '@dev/standInServers/registry';
import { createTestEpub } from '@test/books';
import { addBook, startServices } from '@test/services';

import { savePosition } from '../../reading/savePosition';
import { createHardcover } from '../hardcover';

const MATCH = { hardcoverId: 1, editionId: 1, pageCount: 600, title: 'Moby-Dick' };
const LOCATOR = { sectionIndex: 0, offset: 0, quote: '' };
const realSetTimeout = setTimeout;

let book, hardcover, server, services, delaysMs, launchHardcover;

const readTo = progress => savePosition(services.database, book.id, LOCATOR, progress);

async function linkAndSend() {
  await hardcover.linkBook(book.id, MATCH);
  await hardcover.sendPendingUpdates();
}

beforeEach(async () => {
  server = { userBooks: {}, failureStatuses: [], operationNames: [] };
  const origin = await startLoopbackServer(createHardcoverApp(server));
  services = await startServices();
  book = await addBook(services, createTestEpub({ author: 'Herman Melville' }));
  const sendRequest = request =>
    services.httpClient.sendRequest({
      ...request,
      url: `${origin}/v1/graphql`,
      timeoutMs: 20_000,
      credentials: { ...request.credentials, origin },
    });
  launchHardcover = () => createHardcover({ ...services, httpClient: { sendRequest } });

  // The pauses between requests are skipped, and a backoff timer is recorded but never fires.
  delaysMs = [];
  jest.spyOn(globalThis, 'setTimeout').mockImplementation((callback, delayMs) => {
    delaysMs.push(delayMs);
    return delayMs >= 30_000 ? undefined : realSetTimeout(callback, delayMs <= 1050 ? 0 : delayMs);
  });
  hardcover = await launchHardcover();
  await hardcover.connectAccount(`Bearer ${HARDCOVER_TEST_TOKEN}\n`);
});
afterEach(() => jest.restoreAllMocks());

it('does not store a token that Hardcover refuses', async () => {
  await expect(hardcover.connectAccount('wrong')).rejects.toMatchObject({ code: 'unauthorized' });

  expect(await services.secrets.getSecret('hardcover')).toContain(HARDCOVER_TEST_TOKEN);
});

it.each([
  ['9780306406157', ['Moby-Dick']],
  [null, ['Moby-Dick', 'Moby-Dick: The Graphic Novel']],
])('with ISBN %s, finds %j', async (isbn, expectedTitles) => {
  const matches = await hardcover.findMatches({ ...book, isbn });

  expect(matches.map(match => match.title)).toEqual(expectedTitles);
});

it('sends nothing about a book that is not linked', async () => {
  await readTo(0.5);

  await hardcover.sendPendingUpdates();

  expect(server.operationNames).toEqual(['GetViewer']);
});

it("creates an entry with the progress and the account's privacy setting", async () => {
  await readTo(0.25);

  await linkAndSend();

  expect(server.userBooks[1]).toMatchObject({
    status_id: 2,
    progress_pages: 150,
    privacy_setting_id: 3,
  });
});

it('does not mark a book that was read on Hardcover as unread', async () => {
  server.userBooks[1] = { status_id: 3 };

  await linkAndSend();

  expect(server.userBooks[1]).toEqual({ status_id: 3 });
});

describe('with a linked book whose progress has changed', () => {
  beforeEach(async () => {
    await readTo(0.1);
    await linkAndSend();
    await readTo(0.2);
    server.operationNames = [];
  });

  it('sends only the latest progress after a relaunch', async () => {
    await readTo(0.5);

    await (await launchHardcover()).sendPendingUpdates();

    expect(server.operationNames).toEqual(['GetUserBook', 'UpdateRead']);
    expect(server.userBooks[1].progress_pages).toBe(300);
  });

  it('doubles the retry delay after each server error', async () => {
    server.failureStatuses = [500, 503];

    await hardcover.sendPendingUpdates();
    await hardcover.sendPendingUpdates();

    expect(delaysMs.filter(delayMs => delayMs >= 30_000)).toEqual([30_000, 60_000]);
  });

  it('sends no request before Retry-After has passed', async () => {
    server.failureStatuses = [429];

    await hardcover.sendPendingUpdates();
    await hardcover.sendPendingUpdates();

    expect(server.operationNames).toHaveLength(1);
  });

  it('keeps the update for a new token when the old one has expired', async () => {
    server.failureStatuses = [401];
    await hardcover.sendPendingUpdates();
    expect(hardcover.store.getState().account.isTokenExpired).toBe(true);

    await hardcover.connectAccount(HARDCOVER_TEST_TOKEN);
    await hardcover.sendPendingUpdates();

    expect(server.userBooks[1].progress_pages).toBe(120);
  });
});
