import { listBooks } from '@database/queries/books';
import { createTestEpub } from '@test/books';
import { addBook, listBookFiles, startServices } from '@test/services';

import { requestWipe } from '../../startup/wipe';
import { isValidCredential } from '../credentialRules';

let services;
let nowMs;

const isLocked = () => services.appLock.store.getState().isLocked;

async function relaunchApp() {
  services = await startServices(services.dataDirectory);
}

async function enterWrongPins(count) {
  for (let index = 0; index < count; index++) {
    await services.appLock.verifyCredential('0000');
  }
}

beforeEach(async () => {
  nowMs = 1_800_000_000_000;
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
  services = await startServices();
  await services.appLock.setCredential('pin', '24681357');
});

it.each([
  ['pin', '123', false],
  ['pin', '1234', true],
  ['pin', '12345678', true],
  ['pin', '123456789', false],
  ['pin', '12a4', false],
  ['password', 'short', false],
  ['password', 'longer', true],
])('accepts the %s %s: %s', (kind, credential, expected) => {
  expect(isValidCredential(kind, credential)).toBe(expected);
});

it('does not store the PIN', async () => {
  expect(await services.secrets.getSecret('app-lock')).not.toContain('24681357');
});

it.each([
  [59_000, false],
  [60_000, true],
  [-3_600_000, true],
])('after %i ms in the background, is locked: %s', (elapsedMs, expected) => {
  services.device.setForeground(false);
  nowMs += elapsedMs;
  services.device.setForeground(true);

  expect(isLocked()).toBe(expected);
});

it('refuses the correct PIN for 30 seconds after five wrong ones, across restarts', async () => {
  await enterWrongPins(3);
  await relaunchApp();
  await enterWrongPins(2);
  await relaunchApp();

  nowMs += 29_999;
  expect(await services.appLock.verifyCredential('24681357')).toBe(false);
  nowMs += 1;
  expect(await services.appLock.verifyCredential('24681357')).toBe(true);
});

it('ignores a biometric that was not turned on', async () => {
  await relaunchApp();
  services.device.security.updateState({ isBiometricAccepted: true });

  await services.appLock.verifyBiometric();

  expect(isLocked()).toBe(true);
});

it('erases the books, preferences and secrets with a wipe', async () => {
  await addBook(services, createTestEpub());
  await services.secrets.setSecret('token', 'value');
  services.preferenceStore.setValue('reader', '{}');

  await requestWipe(services);
  await relaunchApp();

  expect(await listBooks(services.database)).toEqual([]);
  expect(listBookFiles(services.dataDirectory)).toEqual([]);
  expect(services.preferenceStore.getValue('reader')).toBeUndefined();
  expect(await services.secrets.getSecret('token')).toBeNull();
  expect(isLocked()).toBe(false);
});
