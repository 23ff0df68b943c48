import { about } from './about';
import { appearance } from './appearance';
import { bookErrors } from './bookErrors';
import { common } from './common';
import { display } from './display';
import { importing } from './importing';
import { library } from './library';
import { more } from './more';
import { reader } from './reader';
import { recovery } from './recovery';

export const en = {
  about,
  appearance,
  bookErrors,
  common,
  display,
  importing,
  library,
  more,
  reader,
  recovery,
};
