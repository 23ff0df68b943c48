import { expect } from './support/fixtures';
import { getOwnAddress, offerMobyDick, openNearby, test } from './support/nearby';
import { ReaderDriver } from './support/ReaderDriver';

const getDialog = app => app.page.getByRole('alertdialog');

test('an accepted book arrives and opens', async ({ app, receiver }) => {
  await offerMobyDick(app, receiver);
  const senderName = await app.page.getByTestId('own-name').innerText();
  await expect(getDialog(receiver)).toContainText(
    new RegExp(`^${senderName} wants to send you a bookMoby-Dick[\\d.]+ kB`),
  );

  await receiver.tapButton('Accept');

  await expect(getDialog(app)).toContainText('Sent to');
  await receiver.tapButton('Open');
  await new ReaderDriver(receiver).expectVisibleText('Etymology');
});

test('a declined book does not arrive', async ({ app, receiver }) => {
  await offerMobyDick(app, receiver);

  await receiver.tapButton('Decline');

  await expect(getDialog(app)).toContainText('declined');
  expect(receiver.queryDatabase('SELECT id FROM books')).toEqual([]);
});

test('cancelling withdraws the offer', async ({ app, receiver }) => {
  await offerMobyDick(app, receiver);

  await app.tapButton('Cancel');

  await expect(getDialog(receiver)).toContainText('cancelled');
  await expect(receiver.getButton('Accept')).toBeHidden();
});

test('a dropped connection is reported', async ({ app, receiver }) => {
  await offerMobyDick(app, receiver);

  await receiver.stopApp();

  await expect(getDialog(app)).toContainText('Lost the connection');
});

test('a typed address reaches the other phone', async ({ app, page, receiver }) => {
  await openNearby(app);
  await app.tapButton('Choose a book');
  await page.getByRole('searchbox').last().fill('moby');
  await app.tapButton(/Moby-Dick EPUB/);
  await app.tapButton(/^Enter an address/);

  await page.getByRole('textbox', { name: 'Address' }).fill(await getOwnAddress(receiver));
  await app.tapButton('Send');

  await expect(getDialog(receiver)).toContainText('wants to send you a book');
});

test('offline, the screen says so and opens no server', async ({ app, page }) => {
  await app.callDevice('setOnline', false);

  await openNearby(app);

  await expect(page.getByRole('alert')).toHaveText(/You're offline/);
  await expect(page.getByTestId('own-address')).toBeHidden();
});
