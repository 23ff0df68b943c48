import { writeFileSync } from 'node:fs';

import { describeLocalFile } from '@dev/headless/headlessEnvironment';
import { createTestEpub } from '@test/books';
import { createTestPdf } from '@test/pdfs';

import { expect, test } from './support/fixtures';
import { enterPin, setLock, spendTimeInBackground } from './support/lock';

test.describe('with a PIN', () => {
  test.beforeEach(({ app }) => setLock(app, 'PIN', '2468'));

  test(
    'two minutes in the background lock the app',
    { tag: '@acceptance' },
    async ({ app, page }) => {
      await spendTimeInBackground(app, 120_000);

      await enterPin(app, '1111');

      await expect(page.getByText('Wrong PIN. 4 tries left.')).toBeVisible();
      await expect(page.getByText('App lock')).toHaveCount(0);
    },
  );

  test('five wrong PINs start a countdown', async ({ app, page }) => {
    await app.launchApp();

    for (let count = 0; count < 5; count++) {
      await enterPin(app, '1111');
    }

    await expect(page.getByText(/Too many tries. Wait \d+ s/)).toBeVisible();
    await expect(app.getButton('1')).toBeDisabled();
  });

  test('unlocking leads to the Library and keeps a half-typed note', async ({
    app,
    page,
    reader,
  }) => {
    await app.tapButton('Back');
    await app.tapControl('tab', 'Library');
    await reader.importAndOpen(createTestEpub());
    await reader.selectText('c1w3');
    await app.tapButton('Note');
    await page.getByRole('alertdialog').getByRole('textbox').fill('Half a thou');

    await spendTimeInBackground(app, 120_000);
    await enterPin(app, '2468');

    await expect(app.getBook('Test Book')).toBeVisible();
    await app.tapControl('tab', 'Notes');
    await expect(page.getByText('Half a thou')).toBeVisible();
  });

  test('a file that is shared while locked waits for the unlock', async ({ app }) => {
    const path = test.info().outputPath('shared');
    writeFileSync(path, createTestEpub().bytes);
    await app.launchApp();

    await app.callDevice('sendFiles', [describeLocalFile(path)]);
    await app.tapButton('2');
    expect(app.queryDatabase('SELECT id FROM books')).toEqual([]);
    await enterPin(app, '468');

    await expect(app.getBooks()).toHaveCount(1);
  });

  test('a PDF is read aloud behind the lock', async ({ app, page, pdf, reader }) => {
    const getUtteranceCount = () => page.evaluate<number>('device.speech.state.utterances.length');
    await app.tapButton('Back');
    await app.tapControl('tab', 'Library');
    await pdf.importAndOpen(await createTestPdf());
    await app.callDevice('stopSpeechClock');
    await reader.tapTool('Listen');
    await expect(app.getButton('Pause')).toBeVisible();

    await spendTimeInBackground(app, 120_000);

    await expect(app.getButton('Unlock')).toBeVisible();
    await expect(async () => {
      await app.callDevice('speech.advanceSpeech');
      expect(await getUtteranceCount()).toBeGreaterThan(2);
    }).toPass({ intervals: [10] });
  });

  test('removing the lock asks for it first', async ({ app, page }) => {
    await app.tapControl('radio', 'Off');
    await page.getByLabel('PIN', { exact: true }).fill('1111');
    await app.tapButton('Unlock');
    await expect(page.getByText('Wrong PIN. 4 tries left.')).toBeVisible();

    await page.getByLabel('PIN', { exact: true }).fill('2468');
    await app.tapButton('Unlock');

    await expect(page.getByRole('radio', { name: 'Off' })).toBeChecked();
  });

  test('a fingerprint unlocks once it is turned on', async ({ app, page }) => {
    await app.callDevice('security.updateState', { isBiometricAccepted: true });
    await app.tapControl('switch', 'Unlock with fingerprint');
    await page.getByLabel('PIN', { exact: true }).fill('2468');
    await app.tapButton('Unlock');
    await expect(page.getByRole('switch')).toBeChecked();

    await spendTimeInBackground(app, 120_000);

    await expect(page.getByText('No books yet')).toBeVisible();
  });

  test('the biometric option is hidden without enrolment', async ({ app, page }) => {
    await app.tapButton('Back');
    await app.callDevice('security.updateState', { biometricKind: null });

    await app.tapButton(/^App lock/);

    await expect(app.getButton('Change PIN')).toBeVisible();
    await expect(page.getByRole('switch')).toHaveCount(0);
  });
});

test('forgetting the password offers a wipe', async ({ app, page }) => {
  await app.pickFiles([createTestEpub()]);
  await expect(app.getBooks()).toHaveCount(1);
  await setLock(app, 'Password', 'correct horse');
  await app.launchApp();

  await app.tapButton('Forgot password?');
  await app.tapButton('Erase everything');

  await expect(page.getByText('No books yet')).toBeVisible();
});
