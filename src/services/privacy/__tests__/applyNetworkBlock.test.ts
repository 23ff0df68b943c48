import { startServices } from '@test/services';

import { PRIVACY_PREFERENCES } from '../../preferences/privacyPreferences';
import { applyNetworkBlock } from '../applyNetworkBlock';

const REQUEST = { url: 'https://example.test', purpose: 'metadata' };

let sendRequest;
let client;
let blockNetwork;

beforeEach(async () => {
  const { preferences } = await startServices();
  sendRequest = jest.fn();
  client = applyNetworkBlock({ sendRequest }, preferences);
  blockNetwork = () => preferences.setPreference(PRIVACY_PREFERENCES, { isNetworkBlocked: true });
});

it('sends nothing while the network is blocked', async () => {
  blockNetwork();

  await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({ code: 'blocked' });
  expect(sendRequest).not.toHaveBeenCalled();
});

it('aborts a request in progress', async () => {
  await client.sendRequest(REQUEST);

  blockNetwork();

  expect(sendRequest.mock.lastCall[0].signal.aborted).toBe(true);
});
