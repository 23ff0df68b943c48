import { z } from 'zod';

import { defineObjectPreference } from './defineObjectPreference';

export const LIBRARY_PREFERENCES = defineObjectPreference('library', {
  displayMode: z.enum(['grid', 'list']).catch('grid'),
});
