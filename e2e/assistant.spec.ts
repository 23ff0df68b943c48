import { expect, test } from './support/fixtures';
import { connectAssistant, fillEndpointForm, openAssistant, STORY_BOOK } from './support/language';
import { openSelectionMenu } from './support/selectionMenu';

test.beforeEach(({ reader }) => reader.importAndOpen(STORY_BOOK));

test('without a model, Characters lists who has appeared and links to the mentions', async ({
  app,
  page,
  reader,
}) => {
  await openAssistant(reader);
  await expect(page.getByText('Assistant unavailable on this device')).toBeVisible();
  await app.tapButton('Characters');
  await expect(app.getButton(/^Chat with [A-Z]/)).toHaveCount(2);
  await expect(app.getButton('Chat with Magnus')).toBeHidden();

  await reader.closePanel();
  await reader.goToChapter('Departure');
  await openAssistant(reader);
  await page.getByRole('link', { name: 'First: Arrival' }).first().tap();
  await reader.expectVisibleText('Inga was mortified');
});

test('an imported model answers on the device', async ({ app, page, reader }) => {
  await openAssistant(reader);
  await app.pickFiles(
    [{ name: 'tiny.gguf', bytes: Buffer.from('GGUF0000') }],
    app.getButton('Import a model'),
  );
  await expect(page.getByText('Ask without spoilers')).toBeVisible();
  await app.tapButton('Summarize');
  await expect(page.getByText('Two strangers meet')).toBeVisible();
  expect(app.queryDatabase('SELECT host FROM network_log')).toEqual([]);
});

test('an explained selection is still in the chat after a restart', async ({
  app,
  page,
  reader,
}) => {
  await connectAssistant(app, reader, 'canned');
  await reader.closePanel();
  await openSelectionMenu(reader, 'Inga was', 'delay.');
  await app.tapButton('Ask');
  await app.tapButton('Explain');
  await expect(app.getButton('Save to Flashcards')).toBeVisible();

  await app.launchApp();
  await reader.openBook('Test Book');
  await openAssistant(reader);
  await expect(page.getByRole('dialog')).toContainText(
    /Inga was mortified by the delay.*The narrator says/,
  );
});

test('questions are saved to Flashcards', async ({ app, reader }) => {
  await connectAssistant(app, reader, 'canned');
  await app.tapButton('Questions');
  await app.tapButton('Save to Flashcards');
  await expect(app.getButton('Saved to Flashcards')).toBeVisible();
  expect(app.queryDatabase('SELECT front, back FROM flashcards')).toEqual([
    { front: 'Who arrives first?', back: 'The narrator.' },
    { front: 'How does the mood change?', back: 'From wary to warm.' },
  ]);
});

test('a character answers under their own name', async ({ app, page, reader }) => {
  await connectAssistant(app, reader, 'canned');
  await app.tapButton('Chat with character');
  await app.tapButton('Chat with Inga');
  await page.getByLabel('Say something to Inga').fill('Why the delay?');
  await app.tapButton('Send');
  await expect(page.getByRole('dialog')).toContainText(
    /Why the delay\?\s*Inga\s*Nothing you have read/,
  );
});

test('Stop keeps the part of the answer that has streamed', async ({ app, page, reader }) => {
  await connectAssistant(app, reader, 'stalled');
  await app.tapButton('Summarize');
  await expect(page.getByText('Two strangers meet,')).toBeVisible();
  await app.tapButton('Stop');
  await expect(app.getButton('Save to Flashcards')).toBeVisible();
  await expect(page.getByText('Two strangers meet,')).toBeVisible();
});

test('an endpoint that sends nothing times out and offers Retry', async ({ app, page, reader }) => {
  await page.clock.install();
  await connectAssistant(app, reader, 'delayed');
  await app.tapButton('Summarize');
  await expect.poll(() => app.queryDatabase('SELECT host FROM network_log')).toHaveLength(1);
  await page.clock.fastForward(30_000);
  await expect(page.getByText("Assistant didn't respond")).toBeVisible();
  await app.tapButton('Retry');
  await expect(app.getButton('Stop')).toBeVisible();
});

test("Test connection shows the server's message until the key is right", async ({
  app,
  page,
  reader,
}) => {
  await openAssistant(reader);
  await app.tapButton('Use a custom endpoint');
  await fillEndpointForm(app, 'canned', 'wrong-key');
  await app.tapButton('Test connection');
  await expect(page.getByText('Incorrect API key provided.')).toBeVisible();
  await fillEndpointForm(app, 'canned');
  await app.tapButton('Test connection');
  await expect(page.getByText('Connected. The model answered.')).toBeVisible();
});
