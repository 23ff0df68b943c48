import { about } from './about';
import { appearance } from './appearance';
import { book } from './book';
import { bookErrors } from './bookErrors';
import { comic } from './comic';
import { common } from './common';
import { display } from './display';
import { editor } from './editor';
import { flashcards } from './flashcards';
import { importing } from './importing';
import { library } from './library';
import { librarySearch } from './librarySearch';
import { lock } from './lock';
import { more } from './more';
import { network } from './network';
import { notes } from './notes';
import { privacy } from './privacy';
import { quoteCard } from './quoteCard';
import { readAloud } from './readAloud';
import { reader } from './reader';
import { recovery } from './recovery';
import { shelves } from './shelves';
import { stats } from './stats';
import { tasks } from './tasks';

export const en = {
  about,
  appearance,
  book,
  bookErrors,
  comic,
  common,
  display,
  editor,
  flashcards,
  importing,
  library,
  librarySearch,
  lock,
  more,
  network,
  notes,
  quoteCard,
  privacy,
  readAloud,
  reader,
  recovery,
  shelves,
  stats,
  tasks,
};
