import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test.use({ hasSampleLibrary: true });

test('bar, sheets and mini player', async ({ app, page, reader }) => {
  await app.tapButton('Listen to Moby-Dick');
  await captureScreen(page, 'listen-mini-player');
  await reader.openBook('Moby-Dick');
  await app.tapButton('Timer');
  await captureScreen(page, 'listen-sleep-timer');
  await app.tapControl('radio', '15 minutes');
  await captureScreen(page, 'listen-bar');
  await app.tapButton(/^English/);
  await captureScreen(page, 'listen-voices');
  await reader.closePanel();
  await app.callDevice('speech.updateState', { pendingErrorCount: 3 });
  await app.tapButton('Next sentence');
  await reader.turnPage();
  await captureScreen(page, 'listen-problem');
});
