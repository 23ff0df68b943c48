import { createAudioPlayer, createAudioPlaylist } from 'expo-audio';
import { MediaControl } from 'expo-media-control';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { mediaSession } from '../mediaSession';
import { createSilentLoop } from '../silentLoop';
import { speechEngine } from '../speechEngine';

const createPlayer = Platform.OS === 'android' ? createAudioPlaylist : createAudioPlayer;

jest.useFakeTimers();

it('hides network voices', async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([
    { identifier: 'en-us-x-a-network', name: 'en-us-x-a-network', language: 'en-US' },
    { identifier: 'en-us-x-a-local', name: 'en-us-x-a-local', language: 'en-US' },
  ]);

  expect(await speechEngine.listVoices()).toEqual([
    { id: 'en-us-x-a-local', name: null, language: 'en-US' },
  ]);
});

it("converts the speed and the language to the platform's form", () => {
  const voice = { id: 'a', name: null, language: 'en-GB' };

  speechEngine.speakUtterance({ text: 'Hello', voice, speed: 2, volume: 1 }, {});

  const expectedOptions =
    Platform.OS === 'ios' ? { rate: 1.18, language: 'en-GB' } : { rate: 2, language: 'en' };
  expect(Speech.speak).toHaveBeenCalledWith('Hello', expect.objectContaining(expectedOptions));
});

it('forwards a headset command', async () => {
  const listener = jest.fn();
  mediaSession.addListener(listener);
  await mediaSession.activateSession();

  MediaControl.addListener.mock.lastCall[0]({ command: 'nextTrack' });

  expect(listener).toHaveBeenCalledWith('next');
});

describe('the silent loop', () => {
  let events;
  let player;
  let setLoopPlaying;
  const sendStatus = playing =>
    player.addListener.mock.lastCall[1]({ playing, isBuffering: false });

  beforeEach(() => {
    events = [];
    setLoopPlaying = createSilentLoop(event => events.push(event));
    player = createPlayer.mock.results.at(-1).value;
    setLoopPlaying(true);
  });

  it('reports a stop and a restart that the app did not request', () => {
    [false, true, false, true].forEach(sendStatus);

    expect(events).toEqual(['tick', 'interruptionBegan', 'interruptionEnded']);
  });

  it('does not report its own pause', () => {
    sendStatus(true);
    setLoopPlaying(false);
    sendStatus(false);

    expect(events).toEqual(['tick']);
  });

  it('stays paused after a call during which the user paused', () => {
    [true, false].forEach(sendStatus);
    setLoopPlaying(false);
    sendStatus(true);

    expect(events).not.toContain('interruptionEnded');
    expect(player.pause).toHaveBeenCalledTimes(2);
  });
});
