import { expect, test } from './support/fixtures';
import { connectAndFindMobyDick, openHardcoverSettings, submitToken } from './support/hardcover';

test.use({ hasSampleLibrary: true });
test.beforeEach(({ app }) => openHardcoverSettings(app));

test('a wrong token is refused beside its field', async ({ app, page }) => {
  await submitToken(app, 'hc_pat_wrong');

  await expect(page.getByRole('alert')).toHaveText("Hardcover didn't accept this token.");
});

test('a confirmed title match is linked and sent', async ({ app, page }) => {
  await connectAndFindMobyDick(app);

  await app.tapButton(/1851/);

  await expect(page.getByText('Linked to “Moby-Dick”')).toBeVisible();
  await app.tapButton('Back');
  await openHardcoverSettings(app);
  await expect(page.getByText('Up to date')).toBeVisible();
});
