import { range } from 'lodash-es';

import { createTestEpub } from '@test/books';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import type { ReaderDriver } from './support/ReaderDriver';

const BODY = range(120)
  .map(index => `<p>Line n${index} begins here. It ends there.</p>`)
  .join('');

function getSpeechState(app: AppDriver) {
  return app.page.evaluate<Record<string, any>>('device.speech.state');
}

async function speakToWord(app: AppDriver, word: string) {
  await app.page.evaluate(async expectedWord => {
    while (window.device.speech.state.lastWord !== expectedWord) {
      window.device.speech.advanceSpeech();
      await new Promise(resolve => setTimeout(resolve));
    }
  }, word);
}

function listHighlightedTexts(reader: ReaderDriver) {
  return reader.getContent('body').evaluate(body =>
    [...CSS.highlights.values()]
      .flatMap(highlight => [...highlight])
      .filter(textRange => body.contains(textRange.startContainer))
      .map(String),
  );
}

test.beforeEach(async ({ app, reader }) => {
  await reader.importAndOpen(createTestEpub({ chapters: [{ title: 'One', body: BODY }] }));
  await app.callDevice('stopSpeechClock');
  await reader.tapTool('Listen');
  await speakToWord(app, 'n1');
});

test('speech continues on the lock screen', { tag: '@acceptance' }, async ({ app, reader }) => {
  await app.callDevice('setForeground', false);
  await speakToWord(app, 'n20');
  await app.callDevice('speech.sendMediaEvent', 'pause');
  await expect.poll(() => getSpeechState(app)).toMatchObject({ status: 'paused' });
  await app.callDevice('speech.sendMediaEvent', 'play');
  await speakToWord(app, 'n40');

  await app.callDevice('setForeground', true);

  await reader.expectVisibleText('n40');
  expect(await listHighlightedTexts(reader)).toEqual(['Line n40 begins here.', 'n40']);
});

test(
  'the sleep timer stops speech at 15 minutes',
  { tag: '@acceptance' },
  async ({ app, page }) => {
    const startTimeMs = Date.now();
    await page.clock.setFixedTime(startTimeMs);
    await app.tapButton('Timer');
    await app.tapControl('radio', '15 minutes');

    await page.clock.setFixedTime(startTimeMs + 15 * 60_000 - 1000);
    await speakToWord(app, 'n2');
    await expect(app.getButton('Pause')).toBeVisible();

    await page.clock.setFixedTime(startTimeMs + 15 * 60_000);
    await app.callDevice('speech.sendMediaEvent', 'tick');
    await expect(app.getButton('Play')).toBeVisible();
  },
);

test('the bar covers no text', async ({ page, reader }) => {
  const bar = (await page.getByRole('region', { name: 'Read-aloud' }).boundingBox())!;

  await expect
    .poll(async () => (await reader.measureScreen()).centers.at(-1)!.y)
    .toBeLessThan(bar.y - 12);
});

test('a chip leads back after paging away', async ({ app, reader }) => {
  await reader.turnPage();
  await expect(app.getButton('Back to the voice')).toBeVisible();
  await speakToWord(app, 'n2');
  expect(await reader.getVisibleText()).not.toContain('n2 ');

  await app.tapButton('Back to the voice');

  await reader.expectVisibleText('n2 ');
});

test('a new voice and speed apply at once', async ({ app, reader }) => {
  await app.tapButton('Speed 1.0×');
  await reader.waitForSheet();
  await app.setSlider('Speed', 2, { min: 0.5, max: 3 });
  await app.tapButton('Other languages');
  await app.tapControl('radio', 'Margot');

  await speakToWord(app, 'begins');

  expect((await getSpeechState(app)).utterances.at(-1)).toMatchObject({
    text: 'n1 begins here.',
    speed: 2,
    voice: { name: 'Margot' },
  });
});

test('listening starts at a selection', async ({ app, reader }) => {
  await app.tapButton('Stop listening');
  await reader.expectVisibleText('n14');
  await reader.selectText('n5 begins');

  await app.tapButton('Listen');

  await expect.poll(() => listHighlightedTexts(reader)).toEqual(['n5 begins here.']);
});

test('the mini player controls speech outside the reader', async ({ app, reader }) => {
  await reader.leaveReader();

  await app.tapButton('Pause');

  await expect.poll(() => getSpeechState(app)).toMatchObject({ status: 'paused' });
});

test('deleting the spoken book stops the speech', async ({ app, library, reader }) => {
  await reader.leaveReader();

  await library.chooseBookAction('Test Book', 'Delete');
  await library.confirmDialog('Delete');

  await expect(app.getButton('Import')).toBeVisible();
  await expect(app.getButton('Pause')).toBeHidden();
});

test('Continue reading listens from the stored position', async ({ app }) => {
  await speakToWord(app, 'n3');
  await expect
    .poll(() => app.queryDatabase('SELECT locator FROM reading_states')[0].locator)
    .toContain('"Line n3');
  await app.launchApp();

  await app.tapButton('Listen to Test Book');

  await expect
    .poll(async () => (await getSpeechState(app)).utterances[0]?.text)
    .toBe('Line n3 begins here.');
});
