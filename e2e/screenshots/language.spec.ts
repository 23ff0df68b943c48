import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { fillEndpointForm, openAssistant } from '../support/language';
import { openSelectionMenu } from '../support/selectionMenu';

test.use({ hasSampleLibrary: true });

test('dictionary, translation and interlinear text', async ({ app, page, reader }) => {
  await reader.openBook('The Keeper of Skerry Light');
  await reader.goToChapter('The Engineer');
  await reader.expectVisibleText('The boat');
  await openSelectionMenu(reader, 'brought', 'brought');
  await captureScreen(page, 'language-menu');
  await app.tapButton('Define');
  await expect(app.getButton('Save as card')).toBeEnabled();
  await captureScreen(page, 'language-define');
  await reader.closePanel();
  await openSelectionMenu(reader, 'The boat', 'flour');
  await app.tapButton('Translate');
  await captureScreen(page, 'language-translate');
  await reader.closePanel();
  await reader.tapTool('Interlinear');
  await captureScreen(page, 'language-interlinear');
  await app.tapButton('English → Spanish');
  await app.tapControl('radio', 'Stacked');
  await captureScreen(page, 'language-stacked');
  await app.tapButton('Spanish');
  await app.tapControl('radio', 'Arabic');
  await captureScreen(page, 'language-pack-offer');
});

test('assistant panel', async ({ app, page, reader }) => {
  await reader.openBook('Moby-Dick');
  await openAssistant(reader);
  await captureScreen(page, 'assistant-unavailable');
  await app.tapButton('Characters');
  await expect(app.getButton('Save to Flashcards')).toHaveCount(1);
  await captureScreen(page, 'assistant-characters');
  await app.tapButton('Vocabulary cards');
  await expect(app.getButton('Save to Flashcards')).toHaveCount(2);
  await captureScreen(page, 'assistant-vocabulary');
  await app.tapButton('Explain');
  await app.tapButton('Use a custom endpoint');
  await fillEndpointForm(app, 'malformed');
  await app.tapButton('Test connection');
  await captureScreen(page, 'assistant-endpoint');
  await app.tapButton('Save');
  await openAssistant(reader);
  await app.tapButton('Chat with Queequeg');
  await page.getByLabel('Say something to Queequeg').fill('Will you ever go home?');
  await app.tapButton('Send');
  await expect(app.getButton('Save to Flashcards')).toHaveCount(3);
  await app.tapButton('Questions');
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen(page, 'assistant-chat');
});

test('settings', async ({ app, page }) => {
  await app.tapControl('tab', 'More');
  await app.tapButton(/^Assistant/);
  await captureScreen(page, 'assistant-settings');
  await app.tapButton('Back');
  await app.tapButton(/^Language packs/);
  await app.tapButton('English → Arabic');
  await captureScreen(page, 'language-packs');
  await app.tapButton('More options');
  await app.tapControl('menuitem', 'Download address');
  await captureScreen(page, 'language-pack-address');
  await app.tapButton('Cancel');
  await app.tapButton('More options');
  await app.pickFiles(
    [{ name: 'model.deen.intgemm.alphas.bin', bytes: new Uint8Array(8) }],
    page.getByRole('menuitem', { name: 'Import from files' }),
  );
  await app.tapButton('Import');
  await captureScreen(page, 'language-pack-import');
});
