import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';
import BetterSqlite3 from 'better-sqlite3';

import { createPathResolver } from '@dev/adapters/node/fileSystem';
import { createNodePreferenceStore } from '@dev/adapters/node/preferenceStore';
import { PROFILES_DIRECTORY } from '@dev/server/directories';

import { Finger } from './Finger';

const SLIDER_END_PADDING = 8;

export interface TestFile {
  name: string;
  bytes: Uint8Array;
}

/** Operates the app as a user would, and inspects what it stored. */
export class AppDriver {
  readonly page: Page;
  readonly finger: Finger;
  readonly profileName: string;
  readonly dataDirectory: string;

  constructor(page: Page, profileName: string) {
    this.page = page;
    this.finger = new Finger(page);
    this.profileName = profileName;
    this.dataDirectory = join(PROFILES_DIRECTORY, profileName);
  }

  /** Starts the app. If it is running, this is a process termination and a new launch. */
  async launchApp() {
    await this.page.goto(`/?production&profile=${this.profileName}`);
    await expect(this.page.locator('#root')).toContainText(/\w/, { timeout: 90_000 });
  }

  async stopApp() {
    await this.page.goto('about:blank');
  }

  /** Restarts the app with the stored value of one preference group replaced. */
  async launchWithPreferences(key: string, value: object) {
    await this.stopApp();
    const store = createNodePreferenceStore(createPathResolver(this.dataDirectory));
    store.setValue(key, JSON.stringify(value));
    await this.launchApp();
  }

  async deleteProfile() {
    await this.page.close();
    await rm(this.dataDirectory, { recursive: true, force: true, maxRetries: 5 });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  tapButton(name: string | RegExp) {
    return this.getButton(name).tap();
  }

  tapControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true }).tap();
  }

  async longPressElement(element: Locator) {
    await element.click({ delay: 700 });
  }

  /** Taps a slider at the position of `value`. */
  async setSlider(name: string, value: number, { min, max }: { min: number; max: number }) {
    const slider = this.page.getByRole('slider', { name, exact: true });
    await slider.tap({ trial: true });
    const { width, height } = (await slider.boundingBox())!;
    const x = SLIDER_END_PADDING + ((width - 2 * SLIDER_END_PADDING) * (value - min)) / (max - min);
    // A click, because Chromium moves a touch to any button within a finger's width.
    await slider.click({ position: { x, y: height / 2 }, force: true });
  }

  getBooks() {
    return this.page.getByRole('button', { name: /% read$/ });
  }

  getBook(title: string) {
    return this.getBooks().and(this.page.getByLabel(`${title}, `));
  }

  /** Chooses files in the picker. A string is a path on this machine. */
  async pickFiles(files: TestFile[] | string[], button = this.getButton(/^Import( books)?$/)) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.tap()]);
    await chooser.setFiles(
      files.map(file =>
        typeof file === 'string'
          ? file
          : {
              name: file.name,
              mimeType: 'application/octet-stream',
              buffer: Buffer.from(file.bytes),
            },
      ),
    );
  }

  /** Calls a function of the simulated device, such as `setForeground`. */
  async callDevice(functionName: string, ...parameters: unknown[]) {
    await this.page.evaluate(`device.${functionName}(...${JSON.stringify(parameters)})`);
  }

  getDeviceState() {
    return this.page.evaluate<Record<string, unknown>>('device.state');
  }

  queryDatabase(sql: string) {
    const database = new BetterSqlite3(join(this.dataDirectory, 'database/deckle.db'));
    try {
      return database.prepare<[], Record<string, unknown>>(sql).all();
    } finally {
      database.close();
    }
  }
}
