import { fireEvent, render, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { resetDocumentDirectory } from '@test/nativeLibraries/fileSystem';

import { App } from '../../../App';
import { nativeAdapters } from '../nativeAdapters';

jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(),
  getSharedPayloads: () => [],
  clearSharedPayloads: jest.fn(),
}));

const WAIT_OPTIONS = { timeout: 20_000 };
const { fileSystem, shareSheet, viewCapture } = nativeAdapters;

beforeEach(() => {
  resetDocumentDirectory();
});

it('writes a captured view as bytes', async () => {
  jest.mocked(captureRef).mockResolvedValue('iVBORw==');
  await viewCapture.captureView({ current: null }, 'temporary/a/quote.png');
  expect([...(await fileSystem.readBytes('temporary/a/quote.png'))]).toEqual([137, 80, 78, 71]);
});

it('passes an encoded file URI to the share sheet', async () => {
  await shareSheet.shareFile('temporary/Deckle notes.csv', 'text/csv');
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^file:\/\/.*\/Deckle%20notes\.csv$/),
    { mimeType: 'text/csv' },
  );
});

it('renders the streak calendar', async () => {
  render(<App adapters={nativeAdapters} />);
  fireEvent.press(await screen.findByText('Stats', {}, WAIT_OPTIONS));
  await screen.findByText('20 minutes to go today', {}, WAIT_OPTIONS);
  fireEvent.press(screen.getByText('Calendar'));
  expect(await screen.findByLabelText(/^1 \w+: No reading/, {}, WAIT_OPTIONS)).toBeOnTheScreen();
});
