import sharp from 'sharp';

import { createTestEpub } from '@test/books';

import { expect, test } from './support/fixtures';
import { openSelectionMenu } from './support/selectionMenu';
import { readSharedFile } from './support/sharedFiles';

test('a long quotation fits above the title of its card', async ({ app, reader, page }) => {
  await reader.importAndOpen(createTestEpub());
  await openSelectionMenu(reader, 'c1w0', 'c1w70');
  await app.tapButton('Quote');
  const card = page.getByTestId('quote-card');
  await expect(async () => {
    const quote = (await card.getByText('c1w70').boundingBox())!;
    expect(quote.y + quote.height).toBeLessThan(
      (await card.getByText('Test Book').boundingBox())!.y,
    );
  }).toPass();
});

test.describe('with the sample library', () => {
  test.use({ hasSampleLibrary: true });

  test('a quote card is shared as an image of the chosen size', async ({ app }) => {
    await app.tapControl('tab', 'Notes');
    await app.getButton('Options for this note').first().tap();
    await app.tapButton('Quote');
    await app.tapControl('radio', 'Story');
    await app.tapButton('Share image');
    expect(await sharp(await readSharedFile(app)).metadata()).toMatchObject({
      format: 'png',
      width: 360,
      height: 640,
    });
  });
});
