import { about } from './about';
import { appearance } from './appearance';
import { assistant } from './assistant';
import { backup } from './backup';
import { book } from './book';
import { bookErrors } from './bookErrors';
import { catalogs } from './catalogs';
import { comic } from './comic';
import { common } from './common';
import { dictionary } from './dictionary';
import { discover } from './discover';
import { display } from './display';
import { editor } from './editor';
import { feeds } from './feeds';
import { flashcards } from './flashcards';
import { hardcover } from './hardcover';
import { importing } from './importing';
import { library } from './library';
import { librarySearch } from './librarySearch';
import { lock } from './lock';
import { more } from './more';
import { nearby } from './nearby';
import { network } from './network';
import { notes } from './notes';
import { pdf } from './pdf';
import { privacy } from './privacy';
import { quoteCard } from './quoteCard';
import { readAloud } from './readAloud';
import { reader } from './reader';
import { recovery } from './recovery';
import { shelves } from './shelves';
import { stats } from './stats';
import { sync } from './sync';
import { tasks } from './tasks';
import { transferErrors } from './transferErrors';
import { translation } from './translation';

export const en = {
  about,
  appearance,
  assistant,
  backup,
  book,
  bookErrors,
  catalogs,
  comic,
  common,
  dictionary,
  discover,
  display,
  editor,
  feeds,
  flashcards,
  hardcover,
  importing,
  library,
  librarySearch,
  lock,
  more,
  nearby,
  network,
  notes,
  pdf,
  quoteCard,
  privacy,
  readAloud,
  reader,
  recovery,
  shelves,
  stats,
  sync,
  tasks,
  transferErrors,
  translation,
};
