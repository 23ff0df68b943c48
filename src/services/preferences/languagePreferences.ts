import { z } from 'zod';

import { MOZILLA_REGISTRY_URL } from '@api/languagePacks/packRegistry';
import { INTERLINEAR_LAYOUTS } from '@platform/rpc/readerPage';

import { defineObjectPreference } from './defineObjectPreference';

export const TAP_TO_DEFINE_MODES = ['outsideCenter', 'everyWord', 'off'] as const;

export const LANGUAGE_PREFERENCES = defineObjectPreference('language', {
  tapToDefine: z.enum(TAP_TO_DEFINE_MODES).catch('outsideCenter'),
  /** Null until the user chooses one. */
  targetLanguage: z.string().nullable().catch(null),
  /** The user's corrections of the declared or detected language. */
  sourceLanguagesByBookId: z.record(z.string(), z.string()).catch({}),
  interlinearBookIds: z.array(z.string()).catch([]),
  interlinearLayout: z.enum(INTERLINEAR_LAYOUTS).catch('sideBySide'),
  registryUrl: z.url().catch(MOZILLA_REGISTRY_URL),
});

export const ASSISTANT_PREFERENCES = defineObjectPreference('assistant', {
  isEndpointEnabled: z.boolean().catch(false),
});
