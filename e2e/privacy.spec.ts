import { createTestEpub } from '@test/books';
import { createTestPdf } from '@test/pdfs';

import { openFeeds } from './support/discover';
import { expect, test } from './support/fixtures';
import { openAssistant } from './support/language';
import { enterPin, setLock } from './support/lock';
import { openSelectionMenu } from './support/selectionMenu';
import { readSharedFile } from './support/sharedFiles';
import { openSetting } from './support/sync';

test('a fresh install sends no request while its local features are used', async ({
  app,
  library,
  page,
  pdf,
  reader,
}) => {
  const requests: string[] = [];
  page.on('request', request => {
    if (!['', 'localhost', '127.0.0.1'].includes(new URL(request.url()).hostname)) {
      requests.push(request.url());
    }
  });
  // The preview's HTTP transport calls the dev server's `httpRelay` over a WebSocket.
  page.on('websocket', socket =>
    socket.on('framesent', ({ payload }) => {
      if (payload.includes('httpRelay')) {
        requests.push(String(payload));
      }
    }),
  );
  await app.launchApp();

  await reader.importAndOpen(createTestEpub());
  await openSelectionMenu(reader, 'c1w1', 'c1w3');
  await app.tapControl('radio', 'Green');
  await openSelectionMenu(reader, 'c1w5', 'c1w5');
  await app.tapButton('Define');
  await reader.waitForSheet();
  await reader.closePanel();
  await openAssistant(reader);
  await reader.closePanel();
  await reader.goToChapter('Part 2');
  await reader.tapTool('Listen');
  await app.tapButton('Pause');
  await reader.leaveReader();
  await app.pickFiles([await createTestPdf()]);
  await app.getBook('Test PDF').tap();
  await pdf.expectPage(1);
  await reader.tapTool('Back');
  await library.searchLibrary('c3w7');
  await expect(page.getByText(/c3w8/).first()).toBeVisible();
  await app.tapControl('tab', 'Notes');
  await app.tapControl('tab', /^Flashcards/);
  await openFeeds(app);
  await app.tapControl('tab', 'Stats');
  await openSetting(app, 'Cloud sync');
  await app.tapButton('Back');
  await openSetting(app, 'Backup and restore');
  await app.tapButton(/^Share a backup/);
  await readSharedFile(app);
  await app.tapButton('Back');
  await app.callDevice('setForeground', false);
  await app.callDevice('setForeground', true);
  await setLock(app, 'PIN', '2468');
  await app.launchApp();
  await enterPin(app, '2468');
  await openSetting(app, 'Privacy');

  await expect(page.getByText('No one so far')).toBeVisible();
  expect(requests).toEqual([]);
});
