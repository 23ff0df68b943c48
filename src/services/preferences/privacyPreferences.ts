import { z } from 'zod';

import { defineObjectPreference } from './defineObjectPreference';

export const PRIVACY_PREFERENCES = defineObjectPreference('privacy', {
  isNetworkBlocked: z.boolean().catch(false),
});
