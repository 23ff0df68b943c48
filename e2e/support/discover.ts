import type { AppDriver } from './AppDriver';

export const ARTICLE_TITLE = 'Why the paragraph indent refuses to die';

export async function submitCatalogAddress(app: AppDriver, address: string) {
  await app.tapButton('Add a catalog');
  await app.page.getByRole('textbox', { name: 'Address' }).fill(address);
  await app.tapButton('Save');
}

export async function openCatalog(app: AppDriver) {
  await app.tapControl('tab', 'Discover');
  await app.tapButton(/^Home library/);
}

export async function openFeeds(app: AppDriver) {
  await app.tapControl('tab', 'Discover');
  await app.tapControl('tab', 'Feeds');
}

export async function tapFeedsMenuItem(app: AppDriver, name: string) {
  await app.tapButton('More options');
  await app.tapControl('menuitem', new RegExp(name));
}
