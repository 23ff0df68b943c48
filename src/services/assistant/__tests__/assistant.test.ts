import fc from 'fast-check';
import { range } from 'lodash-es';

import { listAssistantMessages } from '@database/queries/assistantMessages';
import { getCannedReply } from '@dev/standInServers/cannedReplies';
import { createNumberedChapters, createNumberedParagraphs, createTestEpub } from '@test/books';
import { openTestBook } from '@test/services';

import { deleteBook } from '../../library/deleteBook';
import { createReaderController } from '../../reading/readerController';
import { getSpoilerBoundary } from '../bookContext';
import { listCharacters } from '../characters';
import { appendAnswer, appendQuestion } from '../chat';
import { parseCards } from '../prompts';

const MODEL_ACTIONS = ['chat', 'explain', 'summarize', 'simplify', 'vocabulary', 'questions'];

/** Opens a book with a system model that records its prompts. */
async function openChat(chapters, getReply = getCannedReply) {
  const { services, book, publication } = await openTestBook(createTestEpub({ chapters }));
  const texts = await publication.loadSectionTexts();
  const prompts = [];
  services.localModel.getSystemModel = () => ({
    async generateText({ messages, onText }) {
      prompts.push(messages.map(message => message.content).join('\n'));
      onText(getReply(messages));
    },
  });

  async function sendRequest(
    fields,
    boundary = { sectionIndex: texts.length - 1, offset: texts.at(-1).length },
  ) {
    const pageStart = { ...boundary, offset: Math.max(0, boundary.offset - 800) };
    const request = {
      text: 'Why?',
      bookId: book.id,
      publication,
      language: 'en',
      pageStart,
      boundary,
      ...fields,
    };
    await appendQuestion(request, services);
    await appendAnswer(
      request,
      { signal: new AbortController().signal, onProgress() {} },
      services,
    );
    return (await listAssistantMessages(services.database, book.id)).at(-1);
  }
  return { services, book, publication, texts, prompts, sendRequest };
}

function countBookCharacters(prompt: string) {
  return [...prompt.matchAll(/<(excerpts|passage)>\n([^]*?)\n<\/\1>/g)]
    .map(match => match[2])
    .join('').length;
}

describe('spoilers', () => {
  it('lets no text after any position reach a character list or a prompt', async () => {
    const createName = (index: number) =>
      `Zq${String(index)
        .padStart(3, '0')
        .replace(/\d/g, digit => 'abcdefghij'[digit])}`;
    const listNames = (text: string) => text.match(/Zq[a-j]{3}/g) ?? [];
    const chapters = range(4).map(chapter => ({
      title: 'Chapter',
      body: range(200)
        .map(index => `<p>“Come here,” said ${createName(200 * chapter + index)}.</p>`)
        .join(''),
    }));
    // The model repeats the latest names, so that the chat history holds spoilers too.
    const { texts, prompts, sendRequest } = await openChat(
      chapters,
      messages => `Q: Who?\nA: ${listNames(messages.at(-1).content).slice(-5)}.`,
    );

    const property = fc.asyncProperty(
      fc.record(
        { sectionIndex: fc.nat(3), offset: fc.integer({ min: 1, max: texts[0].length }) },
        { noNullPrototype: true },
      ),
      fc.constantFrom('characters', 'chat', 'chat', ...MODEL_ACTIONS),
      async (boundary, action) => {
        const answer = await sendRequest({ action }, boundary);
        const unreadText = texts
          .slice(boundary.sectionIndex)
          .join('')
          .slice(Math.max(0, boundary.offset - 4));
        const sentNames = listNames(JSON.stringify([prompts.splice(0), answer]));
        expect(sentNames.filter(name => unreadText.includes(name))).toEqual([]);
      },
    );
    await fc.assert(property, { seed: 9, numRuns: 150 });
  });

  it('keeps the boundary at the reading position during a look ahead', async () => {
    const { services, book, publication } = await openChat(createNumberedChapters(3, 100));
    const position = { sectionIndex: 0, offset: 50 };
    const reader = createReaderController(
      { book, publication, position, target: { sectionIndex: 2, offset: 0 } },
      services,
    );
    expect(getSpoilerBoundary(reader)).toEqual(position);
  });
});

describe('prompts', () => {
  it.each(MODEL_ACTIONS)('carry at most 4,000 characters of the book for %s', async action => {
    const { prompts, sendRequest } = await openChat(createNumberedChapters(2, 2000));
    await sendRequest({ action });
    await sendRequest({ action, selectedText: 'word '.repeat(2000) });
    const lengths = prompts.map(countBookCharacters);
    expect(Math.min(...lengths)).toBeGreaterThan(0);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(4000);
  });

  it('carry 2,000 characters of Japanese', async () => {
    const { prompts, sendRequest } = await openChat([
      { title: '一', body: `<p>${'山路を登りながら考えた。'.repeat(500)}</p>` },
    ]);
    await sendRequest({ action: 'questions' });
    expect(prompts.map(countBookCharacters)).toEqual([2000]);
  });

  it('include an early passage that bears on the question', async () => {
    const body = `<p>The harpoon was under the bed.</p>${createNumberedParagraphs('a', 5000)}`;
    const { prompts, sendRequest } = await openChat([{ title: 'One', body }]);
    await sendRequest({ action: 'chat', text: 'Where is the harpoon?' });
    expect(prompts[0]).toContain('The harpoon was under the bed.');
  });

  it('include the previous exchange', async () => {
    const { prompts, sendRequest } = await openChat(createNumberedChapters(1, 50), () => 'Inga.');
    await sendRequest({ action: 'chat', text: 'Who?' });
    await sendRequest({ action: 'chat' });
    expect(prompts[1]).toContain('Who?\nInga.');
  });

  it('cover a long chapter once, in parts, for a summary', async () => {
    const { prompts, sendRequest } = await openChat(createNumberedChapters(2, 1500));
    await sendRequest({ action: 'summarize' });
    expect(prompts.join().match(/c\dw\d+/g)).toEqual(range(1500).map(index => `c2w${index}`));
  });
});

describe('without a model', () => {
  const chapters = [{ title: 'One', body: '<p>It rained. He felt lugubrious about people.</p>' }];

  it('drafts vocabulary cards from the dictionary, the rarest word first', async () => {
    const { services, sendRequest } = await openChat(chapters);
    services.localModel.getSystemModel = () => null;
    expect((await sendRequest({ action: 'vocabulary' })).attachment.cards[0]).toMatchObject({
      front: 'lugubrious',
      back: 'excessively mournful',
      context: 'He felt lugubrious about people.',
    });
  });

  it('rejects a summary', async () => {
    const { services, sendRequest } = await openChat(chapters);
    services.localModel.getSystemModel = () => null;
    await expect(sendRequest({ action: 'summarize' })).rejects.toMatchObject({
      code: 'unavailable',
    });
  });

  it.each([
    ['omits places and pronouns', 'In London, Anna said so. She said no.', ['Anna']],
    [
      'merges a first name with the full name',
      'Then Inga Tulloch came. “No,” Inga said.',
      ['Inga'],
    ],
    [
      'keeps a wife apart from her husband',
      '“Yes,” said Harker to Mrs. Harker.',
      ['Harker', 'Mrs. Harker'],
    ],
  ])('%s in the character list', async (_, text, expectedNames) => {
    expect((await listCharacters([text])).map(character => character.name)).toEqual(expectedNames);
  });

  it("locates a character's first and latest mentions", async () => {
    expect(await listCharacters(['Then Anna said so.', 'It was Anna.'])).toEqual([
      {
        name: 'Anna',
        firstMention: { sectionIndex: 0, offset: 5 },
        latestMention: { sectionIndex: 1, offset: 7 },
      },
    ]);
  });
});

it.each(['Q: Who?\nA: Inga', 'Sure!\n1. Question: Who?\r\n   Answer: Inga', '- Q1: Who? A1: Inga'])(
  'parses the card in %j',
  answer => {
    expect(parseCards(answer)).toEqual([{ front: 'Who?', back: 'Inga' }]);
  },
);

it('rejects questions in another format as malformed', async () => {
  const { sendRequest } = await openChat(createNumberedChapters(1, 50), () => '{"cards": [');
  await expect(sendRequest({ action: 'questions' })).rejects.toMatchObject({
    code: 'malformed-output',
  });
});

it('deletes the chat with its book', async () => {
  const { services, book, sendRequest } = await openChat(createNumberedChapters(1, 50));
  await sendRequest({ action: 'chat' });
  await deleteBook(book, services);
  expect(await listAssistantMessages(services.database, book.id)).toEqual([]);
});
