import { findBook } from '@database/queries/books';
import { createTestEpub } from '@test/books';
import { openTestBook } from '@test/services';
import { speakUntil } from '@test/speech';

import { deleteBook } from '../../library/deleteBook';

const CHAPTERS = [
  { title: 'One', body: '<p>The tide rose. The boats lifted.</p><p>* * *</p><p>Night fell.</p>' },
  { title: 'Plate', body: '<img src="missing.png" alt=""/>' },
  { title: 'Three', body: '<p>Morning came. They sailed.</p>' },
];
const SENTENCES = [
  'The tide rose.',
  'The boats lifted.',
  'Night fell.',
  'Morning came.',
  'They sailed.',
];

let services;
let speech;
let book;

// JS timers never fire in these tests, as on Android with the screen off.
jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

async function listenTo(options, speechState = {}) {
  ({ services, book } = await openTestBook(createTestEpub({ chapters: CHAPTERS, ...options })));
  speech = services.device.speech;
  speech.updateState(speechState);
  return services.readAloud.startListening(book);
}

const getPlayback = () => services.readAloud.store.getState().playback;
const listSpokenTexts = () => speech.state.utterances.map(utterance => utterance.text);
const speakToEnd = () => speakUntil(speech, () => getPlayback()?.status !== 'playing');
const speakToWord = word => speakUntil(speech, () => speech.state.lastWord === word);
const setBody = body => ({ chapters: [{ title: 'One', body }] });

it('speaks each sentence once, in order, across an image-only chapter', async () => {
  await listenTo();

  await speakToEnd();

  expect(listSpokenTexts()).toEqual(SENTENCES);
});

it('continues after one engine error', async () => {
  await listenTo();
  await speakToWord('fell');
  speech.updateState({ pendingErrorCount: 1 });

  await speakToEnd();

  expect(listSpokenTexts()).toEqual(SENTENCES);
});

it('pauses on the sentence that fails three times', async () => {
  await listenTo({}, { pendingErrorCount: 3 });

  await speakToEnd();

  expect(getPlayback()).toMatchObject({
    problem: 'engineFailed',
    sentence: { text: SENTENCES[0] },
  });
});

it('pauses when the engine does not start within 10 seconds', async () => {
  await listenTo();

  jest.setSystemTime(Date.now() + 10_000);
  speech.sendMediaEvent('tick');

  expect(getPlayback()).toMatchObject({ status: 'paused', problem: 'engineSilent' });
});

it('leaves out note markers and ruby readings', async () => {
  await listenTo(
    setBody('<p>It ended.<a epub:type="noteref">12</a> <ruby>山<rt>やま</rt></ruby>路。</p>'),
  );

  await speakToEnd();

  expect(listSpokenTexts()).toEqual(['It ended.', '山路。']);
});

it("speaks all of a sentence that exceeds the engine's limit", async () => {
  const text = 'word '.repeat(1200).trim();
  await listenTo(setBody(`<p>${text}</p>`), { hasWordEvents: false });

  await speakToEnd();

  expect(listSpokenTexts().join(' ')).toBe(text);
});

it('stores the position of the spoken sentence', async () => {
  await listenTo();

  await speakToWord('sailed');

  const { locator } = await findBook(services.database, book.id);
  expect(locator).toMatchObject({ sectionIndex: 2, offset: 14 });
});

it('shows the chapter on the lock screen', async () => {
  await listenTo();

  await speakToWord('came');

  expect(speech.state.metadata).toMatchObject({ title: 'Test Book', subtitle: 'Three' });
});

it.each([
  ['pause', 'play'],
  ['interruptionBegan', 'interruptionEnded'],
])('resumes at the same word after %s and %s', async (pauseEvent, resumeEvent) => {
  await listenTo();
  await speakToWord('boats');

  speech.sendMediaEvent(pauseEvent);
  speech.sendMediaEvent(resumeEvent);
  await speakToEnd();

  expect(listSpokenTexts().slice(1, 4)).toEqual([
    'The boats lifted.',
    'boats lifted.',
    'Night fell.',
  ]);
});

it('stays silent after the headphones are unplugged', async () => {
  await listenTo();
  await speakToWord('tide');

  speech.sendMediaEvent('interruptionBegan');
  await speakUntil(speech, () => speech.state.status === 'interrupted');

  expect(speech.advanceSpeech()).toBe(false);
});

it('does not resume after a call if the user had paused', async () => {
  await listenTo();

  ['pause', 'interruptionBegan', 'interruptionEnded'].forEach(speech.sendMediaEvent);

  expect(getPlayback().status).toBe('paused');
});

it.each([
  ['next', 'Night fell.'],
  ['previous', 'The tide rose.'],
])('skips to the %s sentence despite a late callback', async (event, expectedText) => {
  await listenTo();
  await speakToWord('boats');

  speech.sendMediaEvent(event);
  await speakToEnd();

  expect(listSpokenTexts()[2]).toBe(expectedText);
});

describe('the sleep timer', () => {
  beforeEach(() => listenTo());

  it('lowers the volume before its deadline', async () => {
    services.readAloud.setSleepTimer(15);
    await speakToWord('tide');

    jest.setSystemTime(Date.now() + 15 * 60_000 - 15_000);
    await speakToWord('boats');

    expect(speech.state.utterances.map(utterance => utterance.volume)).toEqual([1, 0.5]);
  });

  it('pauses at its deadline', async () => {
    services.readAloud.setSleepTimer(15);
    await speakToWord('tide');

    jest.setSystemTime(Date.now() + 15 * 60_000);
    speech.sendMediaEvent('tick');

    expect(getPlayback()).toMatchObject({ status: 'paused', problem: null });
  });

  it('pauses at the end of the chapter', async () => {
    services.readAloud.setSleepTimer('chapter');

    await speakToEnd();

    expect(listSpokenTexts()).toEqual(SENTENCES.slice(0, 3));
  });
});

it.each([
  [{ language: 'en-GB' }, 'en-gb-a'],
  [{ language: 'fr' }, 'fr-fr-a'],
  [
    {
      language: '',
      ...setBody(
        '<p>Все счастливые семьи похожи друг на друга, а каждая несчастливая семья несчастлива по-своему.</p>',
      ),
    },
    'ru-ru-a',
  ],
])('chooses the voice for %j', async (options, expectedVoiceId) => {
  await listenTo(options);

  expect(getPlayback().voice.id).toBe(expectedVoiceId);
});

it('pauses when no voice speaks the language', async () => {
  await listenTo({ language: 'fi' });

  expect(getPlayback()).toMatchObject({ status: 'paused', problem: 'noVoice' });
});

it('does not start on a phone without voices', async () => {
  expect(await listenTo({}, { voices: [] })).toBe('noEngine');
});

it('stops when the book is deleted', async () => {
  await listenTo();

  await deleteBook(book, services);

  expect(getPlayback()).toBeNull();
});
