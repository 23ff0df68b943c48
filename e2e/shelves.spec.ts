import { runWithServices } from '@dev/headless/runWithServices';
import { createNumberedChapters, createTestEpub } from '@test/books';
import { createNumberedRecords, insertBookRecords } from '@test/library';

import { expect, test } from './support/fixtures';

function createVolume(title: string, seriesIndex: number) {
  const metadataXml = `<meta name="calibre:series" content="Saga"/>
    <meta name="calibre:series_index" content="${seriesIndex}"/><dc:subject>Epic</dc:subject>`;
  return createTestEpub({ title, metadataXml, chapters: createNumberedChapters(2, 20) });
}

test('scrolling loads a long list to its end', async ({ app }) => {
  await app.stopApp();
  await runWithServices(app.dataDirectory, ({ database }) =>
    insertBookRecords(database, createNumberedRecords(120)),
  );
  await app.launchApp();

  await expect(async () => {
    await app.finger.swipeBetween({ x: 190, y: 700 }, { x: 190, y: 150 });
    await expect(app.getBook('Volume 1')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [100] });
});

test.describe('with three books', () => {
  test.beforeEach(async ({ app, library }) => {
    await app.pickFiles([
      createVolume('Dawn', 1),
      createVolume('Noon', 2),
      createTestEpub({ title: 'Moby-Dick', author: 'Melville' }),
    ]);
    await library.expectTitles(['Moby-Dick', 'Noon', 'Dawn']);
  });

  test('the filter, sort and display persist after a restart', async ({ app, library, page }) => {
    await library.openOptions('Filter');
    await app.tapControl('checkbox', 'Epic');
    await app.tapControl('tab', 'Sort');
    await app.tapControl('radio', 'Title');
    await app.tapControl('tab', 'Display');
    await app.tapControl('radio', 'List');

    await app.launchApp();

    await library.expectTitles(['Dawn', 'Noon']);
    await expect(page.getByRole('checkbox', { name: 'Epic' })).toBeChecked();
    await expect(app.getButton('Options for Dawn')).toBeVisible();
  });

  test('a grouped series opens in reading order', async ({ app, library }) => {
    await library.openOptions('Display');
    await app.tapControl('switch', /Group by series/);
    await app.callDevice('pressBack');

    await app.tapButton('Saga, series of 2 books');

    await library.expectTitles(['Dawn', 'Noon']);
  });

  test('a collection is created, filled, renamed and deleted', async ({ app, library, page }) => {
    await app.tapControl('tab', 'Collections');
    await app.tapButton('New collection');
    await library.submitName('Summer');
    await library.openShelf('Summer');
    await app.tapButton('Add books');
    await app.tapControl('checkbox', /Noon/);
    await app.tapButton('Done');

    await library.chooseMenuItem('Options for Summer', 'Rename');
    await library.submitName('Winter');
    await expect(page.getByRole('heading', { name: 'Winter' })).toBeVisible();
    await library.expectTitles(['Noon']);

    await library.chooseMenuItem('Options for Winter', 'Delete');
    await library.confirmDialog('Delete');
    await expect(page.getByText('No collections yet')).toBeVisible();
  });

  test('a second tag of the same name is refused', async ({ app, library, page }) => {
    await library.chooseBookAction('Moby-Dick', 'Tags');
    await app.tapButton('New tag');

    await library.submitName('epic');

    await expect(page.getByText('You already have a tag with this name.')).toBeVisible();
  });

  test('a smart shelf counts live and follows its books', async ({ app, library, page }) => {
    await app.tapControl('tab', 'Smart Shelves');
    await app.tapButton('New smart shelf');
    await library.getField('Name').fill('Given up');
    await app.tapControl('radio', 'Status');
    await expect(page.getByText('3 books match')).toBeVisible();
    await app.tapControl('radio', 'Abandoned');
    await expect(page.getByText('No books match')).toBeVisible();
    await app.tapButton('Save');

    await library.chooseBookAction('Noon', 'Book details');
    await app.tapButton('Unread');
    await app.tapControl('radio', 'Abandoned');
    await app.tapButton('Back');

    await library.expectTitles(['Noon'], library.getShelf('Given up'));
  });

  test('Read-Later keeps the order set by dragging and by its menu', async ({
    app,
    library,
    page,
  }) => {
    await library.chooseBookAction('Dawn', 'Select');
    await app.tapButton('Select all');
    await expect(page.getByText('3 selected')).toBeVisible();
    await app.tapButton('Read-Later');
    await app.tapControl('tab', 'Read-Later');
    await library.expectTitles(['Dawn', 'Noon', 'Moby-Dick']);

    const row = page.getByLabel('Reorder Dawn').locator('../..');
    const { x, y, height } = (await row.boundingBox())!;
    await app.finger.pressAt({ x: x + 20, y: y + height / 2 });
    await expect(row).not.toHaveCSS('box-shadow', 'none');
    await app.finger.moveTo({ x: x + 20, y: y + height });
    await app.finger.moveTo({ x: x + 20, y: y + height * 1.6 });
    await app.finger.releaseTouch();
    await library.expectTitles(['Noon', 'Dawn', 'Moby-Dick']);
    await expect(row).toHaveCSS('box-shadow', 'none');
    await library.chooseMenuItem('Options for Moby-Dick', 'Move to top');

    await expect
      .poll(() =>
        app.queryDatabase(
          'select title from read_later_entries join books on id = book_id order by position',
        ),
      )
      .toEqual([{ title: 'Moby-Dick' }, { title: 'Noon' }, { title: 'Dawn' }]);
  });

  test('a selection gets a tag that only some of it had', async ({ app, library, page }) => {
    await library.chooseBookAction('Dawn', 'Select');
    await app.tapControl('checkbox', /^Moby-Dick/);
    await app.tapButton('Tags');
    await expect(page.getByRole('checkbox', { name: 'Epic' })).toHaveAttribute(
      'aria-checked',
      'mixed',
    );

    await app.tapControl('checkbox', 'Epic');
    await expect(page.getByRole('checkbox', { name: 'Epic' })).toBeChecked();
    await app.tapButton('Done');

    await library.searchLibrary('epic');
    await library.expectTitles(['Moby-Dick', 'Noon', 'Dawn']);
  });

  test('a selection is deleted together', async ({ app, library }) => {
    await library.chooseBookAction('Dawn', 'Select');
    await app.tapControl('checkbox', /^Noon/);

    await app.tapButton('Delete');
    await library.confirmDialog('Delete');

    await library.expectTitles(['Moby-Dick']);
  });

  test('an edited title and cover show on the shelf', async ({ app, library }) => {
    await library.chooseBookAction('Dawn', 'Edit details');
    await library.getField('Title').fill('Daybreak');
    await app.pickFiles(['assets/icon.png'], app.getButton('Choose cover'));
    await app.getButton('Remove cover').waitFor();

    await app.tapButton('Save');

    await expect(app.getBook('Daybreak').locator('img')).toHaveJSProperty('naturalWidth', 480);
  });

  test('leaving an edited form asks first', async ({ app, library }) => {
    await library.chooseBookAction('Dawn', 'Edit details');
    await library.getField('Title').fill('Daybreak');

    await app.tapButton('Close');
    await library.confirmDialog('Cancel');

    await expect(library.getField('Title')).toHaveValue('Daybreak');
  });

  test('Fetch metadata applies only the reviewed changes', async ({ app, library, page }) => {
    await library.chooseBookAction('Moby-Dick', 'Book details');
    await app.tapButton('Fetch metadata');
    await app.tapButton(/The Whale/);
    await app.tapControl('checkbox', /Title, replaces/);
    await expect(page.getByRole('checkbox', { name: 'Cover' })).toBeChecked();

    await app.tapButton('Apply');

    await expect(page.getByText('Details updated')).toBeVisible();
    expect(app.queryDatabase('select title, author from books where cover_path not null')).toEqual([
      { title: 'Moby-Dick', author: 'Herman Melville' },
    ]);
  });

  test('Fetch metadata sends nothing while offline', async ({ app, library, page }) => {
    await app.callDevice('setOnline', false);
    await library.chooseBookAction('Moby-Dick', 'Book details');

    await app.tapButton('Fetch metadata');

    await expect(page.getByRole('alert')).toContainText("You're offline");
    expect(app.queryDatabase('select * from network_log')).toEqual([]);
  });

  test('a passage of an indexed book opens at its word', async ({ app, library, page, reader }) => {
    await library.searchLibrary('C4W777');
    await expect(page.getByText('3 books aren’t indexed yet')).toBeVisible();
    await app.tapButton('Index now');

    await app.tapButton(/c4w777.*Moby-Dick · Part 4/);

    await reader.waitForPage();
    await reader.expectVisibleText('c4w777');
  });

  test('an opened book is indexed without a request', async ({ app, library, page, reader }) => {
    await reader.openBook('Moby-Dick');
    await reader.leaveReader();

    await library.searchLibrary('c4w777');

    await expect(app.getButton(/c4w777/)).toBeVisible();
    await expect(page.getByText('2 books aren’t indexed yet')).toBeVisible();
  });

  test('no shelf is reloaded while reading', async ({ app, page, reader }) => {
    let listingCount = 0;
    page.on('websocket', socket =>
      socket.on(
        'framesent',
        ({ payload }) => (listingCount += Number(payload.includes('group_size'))),
      ),
    );
    await app.launchApp();
    await reader.openBook('Moby-Dick');
    const initialListingCount = listingCount;
    expect(initialListingCount).toBeGreaterThan(0);

    await reader.turnPage();
    await reader.turnPage();

    expect(listingCount).toBe(initialListingCount);
  });

  test('the last page offers the next volume', async ({ app, page, reader }) => {
    await reader.openBook('Dawn');
    await reader.turnPage();

    await app.tapButton(/^Next in the series/);

    await reader.waitForPage();
    await reader.showChrome();
    await expect(page.getByRole('heading', { name: 'Noon' })).toBeVisible();
  });

  test('Tasks lists a finished import until it is cleared', async ({ app, library, page }) => {
    await library.chooseMenuItem('More options', 'Tasks');
    await expect(page.getByRole('listitem')).toContainText('Import · Done');

    await app.tapButton('Clear finished');

    await expect(page.getByText('Nothing in progress')).toBeVisible();
  });
});

test.describe('with the sample library', () => {
  test.use({ hasSampleLibrary: true });

  const TITLE = 'Night Train to Orsova';
  const HIGHLIGHT_PATTERN = /^people who will lie about everything/;

  test('Book detail lists the highlights', async ({ app, library }) => {
    await library.chooseBookAction(TITLE, 'Book details');

    await expect(app.getButton(HIGHLIGHT_PATTERN)).toBeVisible();
  });

  test('the search finds a highlight', async ({ app, library }) => {
    await library.searchLibrary('DIRTY shoes');

    await expect(app.getButton(HIGHLIGHT_PATTERN)).toBeVisible();
  });

  test('deleting a book says how many notes go with it', async ({ library, page }) => {
    await library.chooseBookAction(TITLE, 'Delete');

    await expect(page.getByRole('alertdialog')).toContainText(
      '1 highlight, note or bookmark will be deleted too',
    );
  });
});
