import { about } from './about';
import { appearance } from './appearance';
import { bookErrors } from './bookErrors';
import { common } from './common';
import { display } from './display';
import { importing } from './importing';
import { library } from './library';
import { more } from './more';
import { network } from './network';
import { notes } from './notes';
import { reader } from './reader';
import { recovery } from './recovery';
import { tasks } from './tasks';

export const en = {
  about,
  appearance,
  bookErrors,
  common,
  display,
  importing,
  library,
  more,
  network,
  notes,
  reader,
  recovery,
  tasks,
};
