import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { connectAndFindMobyDick, openHardcoverSettings } from '../support/hardcover';

test.use({ hasSampleLibrary: true });

test('token, matches and linked books', async ({ app, page }) => {
  await openHardcoverSettings(app);
  await captureScreen(page, 'hardcover-token');
  await connectAndFindMobyDick(app);
  await captureScreen(page, 'hardcover-matches');
  await app.tapButton(/1851/);
  await page.getByText(/^Linked to/).waitFor();
  await app.tapButton('Back');
  await openHardcoverSettings(app);
  await captureScreen(page, 'hardcover-linked');
});
