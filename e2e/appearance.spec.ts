import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.tapControl('tab', 'More');
  await app.tapButton(/^Appearance/);
});

test('a pure black dark theme persists', async ({ app, page }) => {
  await page.getByRole('radiogroup').getByRole('radio', { name: 'Dark' }).tap();
  await app.tapControl('switch', /^Pure black/);

  await app.launchApp();

  const blackSurface = page.locator('[style*="background-color: rgb(0, 0, 0)"]');
  await expect(blackSurface.getByText('No books yet')).toBeVisible();
});

for (const [accent, expectedColor] of [
  ['Teal', 'rgb(0, 106, 106)'],
  ['Wallpaper', 'rgb(138, 81, 0)'],
]) {
  test(`the ${accent} accent persists`, async ({ app }) => {
    await app.tapControl('radio', accent);

    await app.launchApp();

    await expect(app.getButton('Import')).toHaveCSS('background-color', expectedColor);
  });
}
