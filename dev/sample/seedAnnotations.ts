import dayjs from 'dayjs';

import { insertAnnotation, type Annotation } from '@database/queries/annotations';
import { listBooks } from '@database/queries/books';
import { updateFlashcard } from '@database/queries/flashcards';
import type { HighlightColor } from '@database/tables/annotations';
import { createBookmark, createHighlight } from '@services/annotations/createAnnotation';
import { saveNote } from '@services/annotations/editAnnotation';
import type { Services } from '@services/createServices';
import { createFlashcard, createHighlightFlashcard } from '@services/flashcards/createFlashcard';
import { addDays, getLocalDate } from '@services/localDates';

interface SampleAnnotation {
  text: string;
  /** Without a colour, it is a bookmark. */
  color?: HighlightColor;
  note?: string;
  card?: { intervalDays: number; dueInDays: number };
}

const ANNOTATIONS_BY_TITLE: Record<string, SampleAnnotation[]> = {
  'Moby-Dick': [
    {
      text: 'It is not down in any map; true places never are.',
      color: 'yellow',
      note: 'On Kokovoko, the island that Queequeg comes from.',
      card: { intervalDays: 3, dueInDays: 0 },
    },
    {
      text: 'Ignorance is the parent of fear',
      color: 'blue',
      card: { intervalDays: 8, dueInDays: 0 },
    },
    {
      text: 'whenever it is a damp, drizzly November in my soul',
      color: 'green',
      note: 'A mood described as weather. The cure is the sea.',
      card: { intervalDays: 20, dueInDays: 6 },
    },
    { text: 'Yes, as every one knows, meditation and water are wedded for ever.', color: 'pink' },
    { text: 'Entering that gable-ended Spouter-Inn' },
  ],
  'The Keeper of Skerry Light': [
    {
      text: 'she had told him things that she had not known she knew.',
      color: 'yellow',
      note: 'Tacit knowledge: we know more than we can tell.',
      card: { intervalDays: 1, dueInDays: 0 },
    },
    { text: 'It was longer than she would have guessed, and rather showy.', color: 'pink' },
  ],
  'Night Train to Orsova': [
    {
      text: 'people who will lie about everything else cannot bear to arrive in dirty shoes.',
      color: 'blue',
    },
  ],
};

const VOCABULARY_CARDS = [
  {
    front: 'circumambulate',
    back: 'to walk all the way around',
    context: 'Circumambulate the city of a dreamy Sabbath afternoon.',
  },
  { front: 'skerry', back: 'a small rocky island, too small to live on' },
];

async function seedAnnotationDetails(
  annotation: Annotation,
  { note, card }: SampleAnnotation,
  services: Services,
): Promise<void> {
  if (note) {
    await saveNote(services.database, annotation, note);
  }
  if (card) {
    const { flashcard } = await createHighlightFlashcard(
      { ...annotation, note: note ?? null },
      services,
    );
    const dueAt = addDays(getLocalDate(), card.dueInDays);
    await updateFlashcard(services.database, flashcard.id, {
      ease: flashcard.ease,
      intervalDays: card.intervalDays,
      dueAt,
      reps: 2,
    });
  }
}

/** Adds highlights, notes, a bookmark and flashcards to the sample books. */
export async function seedAnnotations(services: Services): Promise<void> {
  for (const card of VOCABULARY_CARDS) {
    await createFlashcard(card, services);
  }
  const books = await listBooks(services.database);
  let ageDays = 0;
  for (const [title, samples] of Object.entries(ANNOTATIONS_BY_TITLE)) {
    const book = books.find(candidate => candidate.title === title)!;
    const openBook = { book, publication: await services.publications.openPublication(book) };
    const texts = await openBook.publication.loadSectionTexts();
    for (const sample of samples) {
      const { text, color } = sample;
      const sectionIndex = texts.findIndex(sectionText => sectionText.includes(text));
      const start = { sectionIndex, offset: texts[sectionIndex].indexOf(text) };
      const range = { start, end: { sectionIndex, offset: start.offset + text.length } };
      const annotation = color
        ? await createHighlight(openBook, { range, text }, color, services)
        : await createBookmark(openBook, start, services);
      await insertAnnotation(services.database, {
        ...annotation,
        createdAt: dayjs().subtract(ageDays, 'day').valueOf(),
      });
      await seedAnnotationDetails(annotation, sample, services);
      ageDays = ageDays * 2 + 1;
    }
  }
}
