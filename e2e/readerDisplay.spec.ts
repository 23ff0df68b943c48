import { createNumberedChapters, createTestEpub } from '@test/books';

import { expect, test } from './support/fixtures';

const WORDS_PER_CHAPTER = 300;

test.beforeEach(({ reader }) =>
  reader.importAndOpen(createTestEpub({ chapters: createNumberedChapters(4, WORDS_PER_CHAPTER) })),
);

test('text settings apply and persist', async ({ app, page, reader }) => {
  await reader.openDisplayTab('Text');
  await app.tapControl('radio', 'Lora');
  await app.setSlider('Margins', 48, { min: 0, max: 48 });
  await app.tapControl('radio', 'Justified');
  await app.tapControl('radio', 'Custom');
  await page.getByLabel('Background colour').fill('102030');
  await page.getByLabel('Text colour').fill('#fed');
  await expect(reader.getContent('p').first()).toHaveCSS('color', 'rgb(255, 238, 221)');

  await app.launchApp();
  await reader.openBook('Test Book');

  const paragraph = reader.getContent('p').first();
  await expect(paragraph).toHaveCSS('font-family', /Lora/);
  await expect(paragraph).toHaveCSS('width', '294px');
  await expect(paragraph).toHaveCSS('text-align', 'justify');
  await expect(paragraph).toHaveCSS('hyphens', 'auto');
  await expect(reader.frame.locator('.sheet').first()).toHaveCSS(
    'background-color',
    'rgb(16, 32, 48)',
  );
});

test('the page follows the system from day to night', async ({ page, reader }) => {
  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(reader.getContent('p').first()).toHaveCSS('color', 'rgb(210, 210, 216)');
});

test('the Night switch persists', async ({ app, reader }) => {
  await reader.showChrome();
  await app.tapControl('checkbox', 'Night');

  await app.launchApp();
  await reader.openBook('Test Book');

  await expect(reader.getContent('p').first()).toHaveCSS('color', 'rgb(210, 210, 216)');
});

for (const animation of ['Slide', 'Cover', 'Fade', 'None']) {
  test(`the ${animation} animation shows each word once across chapters`, async ({
    app,
    reader,
  }) => {
    await reader.openDisplayTab('Layout');
    await app.tapControl('radio', animation);
    await reader.closePanel();

    let text = await reader.getVisibleText();
    while (!text.includes('c2w299')) {
      await reader.turnPage();
      text += ` ${await reader.getVisibleText()}`;
    }

    expect(text.split(' ')).toHaveLength(2 * WORDS_PER_CHAPTER);
  });
}

test('landscape has two columns until they are turned off', async ({ app, page, reader }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(reader.getContent('p').first()).toHaveCSS('width', '374px');

  await reader.openDisplayTab('Layout');
  await app.tapControl('switch', /^Two columns/);

  await expect(reader.getContent('p').first()).toHaveCSS('width', '654px');
});

for (const mode of ['paged', 'scroll']) {
  test(`lines in ${mode} mode stay 654 px long on a tablet`, async ({ app, page, reader }) => {
    await page.setViewportSize({ width: 1024, height: 1366 });
    await app.launchWithPreferences('reader', { mode });

    await reader.openBook('Test Book');

    await expect(reader.getContent('p').first()).toHaveCSS('width', '654px');
  });
}

test('scroll mode continues through chapters and stores the position', async ({ app, reader }) => {
  await app.launchWithPreferences('reader', { mode: 'scroll' });
  await reader.openBook('Test Book');

  await expect(async () => {
    await app.finger.swipeBetween({ x: 200, y: 760 }, { x: 200, y: 80 });
    expect(reader.getStoredState().locator?.sectionIndex).toBeGreaterThanOrEqual(2);
  }).toPass({ intervals: [100] });
});

test('auto-scroll moves the text with the screen on, until a touch', async ({ app, reader }) => {
  await app.launchWithPreferences('reader', { mode: 'scroll' });
  await reader.openBook('Test Book');
  await reader.openDisplayTab('Comfort');
  await app.setSlider('Auto-scroll', 10, { min: 1, max: 10 });

  await app.tapButton('Start auto-scroll');
  await expect.poll(() => reader.getFirstWord()).not.toBe('c1w0');
  expect(await app.getDeviceState()).toMatchObject({ isKeptAwake: true });

  await reader.tapScreen(0.5, 0.5);
  await expect(app.getButton('Resume auto-scroll')).toBeVisible();
  expect(await app.getDeviceState()).toMatchObject({ isKeptAwake: false });
});

test('device settings persist, and apply only inside the reader', async ({ app, reader }) => {
  await reader.openDisplayTab('Comfort');
  await app.setSlider('Brightness', 1, { min: 0, max: 1 });
  await app.tapControl('switch', 'Keep screen on');
  await app.tapControl('tab', 'Layout');
  await app.tapControl('radio', 'Portrait');

  await app.launchApp();
  await reader.openBook('Test Book');
  expect(await app.getDeviceState()).toMatchObject({
    brightnessOverride: 1,
    isKeptAwake: true,
    isNavigationBarHidden: true,
    orientationLock: 'portrait',
  });

  await reader.leaveReader();
  expect(await app.getDeviceState()).toMatchObject({
    brightnessOverride: null,
    isKeptAwake: false,
    isNavigationBarHidden: false,
    orientationLock: 'auto',
  });
});

test('the brightness swipe shows its level and ticks', async ({ app, page }) => {
  await app.finger.pressAt({ x: 10, y: 100 });
  await app.finger.moveTo({ x: 10, y: 700 });

  await expect(page.getByRole('status', { name: 'Brightness' })).toContainText('1%');
  expect((await app.getDeviceState()).hapticTickCount).toBeGreaterThan(0);
});

test('comfort settings apply and persist', async ({ app, page, reader }) => {
  await reader.openDisplayTab('Comfort');
  await app.setSlider('Warm light', 100, { min: 0, max: 100 });
  await app.tapControl('switch', /^Bionic reading/);
  await app.tapControl('switch', /^Immersive/);

  await app.launchApp();
  await reader.openBook('Test Book');

  await expect(reader.getContent('bionic-prefix').first()).toHaveCSS('font-weight', '700');
  await expect(page.locator('[style*="rgba(255, 145, 0, 0.55)"]')).toBeVisible();
  expect(await app.getDeviceState()).toMatchObject({ isNavigationBarHidden: false });
});

test('the ruler follows the finger to a line', async ({ app, reader }) => {
  await reader.showChrome();
  await app.tapControl('checkbox', 'Ruler');
  const wordCenter = await reader.findTextCenter('c1w22');

  await app.finger.swipeBetween({ x: wordCenter.x, y: 500 }, wordCenter);

  const getDistance = async () => {
    const { y, height } = (await reader.frame.locator('.ruler').boundingBox())!;
    return Math.abs(y + height / 2 - wordCenter.y);
  };
  await expect.poll(getDistance).toBeLessThan(1);
});

test('focus mode steps through the paragraphs of a page', async ({ app, reader }) => {
  const listDimmedStarts = () =>
    reader.getContent('body').evaluate(body =>
      [...CSS.highlights.values()]
        .flatMap(highlight => [...highlight])
        .filter(range => body.contains(range.startContainer))
        .map(range => String(range).split(' ')[0]),
    );
  await reader.showChrome();
  await app.tapControl('checkbox', 'Focus');
  await expect.poll(listDimmedStarts).toEqual(['c1w40']);

  await reader.tapScreen(0.9, 0.5);

  await expect.poll(listDimmedStarts).toEqual(['c1w0', 'c1w80']);
});
