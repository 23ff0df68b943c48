import { expect, test, type Page } from '@playwright/test';

const SETTLE_DURATION_MS = 500;
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'radio',
  'slider',
  'switch',
  'tab',
  'textbox',
] as const;
/** An icon is a character of a private use area, which a screen reader cannot say. */
const UNSPOKEN_NAME_PATTERN = /^[\s\udb80-\udbff\udc00-\uf8ff]*$/;

/** Saves `screenshots/<size>/<name>-light.png` and `-dark.png`. Every control must have a label. */
export async function captureScreen(page: Page, name: string) {
  const sizeName = test.info().project.name.replace('screenshots-', '');
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({ path: `screenshots/${sizeName}/${name}-${colorScheme}.png` });
  }
  const unlabelledControls = CONTROL_ROLES.map(role =>
    page.getByRole(role, { name: UNSPOKEN_NAME_PATTERN }),
  ).reduce((first, second) => first.or(second));
  const markup = await unlabelledControls.evaluateAll(elements =>
    elements.map(element => element.outerHTML),
  );
  expect.soft(markup, `Unlabelled controls on ${name}`).toEqual([]);
}
