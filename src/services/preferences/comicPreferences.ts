import { z } from 'zod';

import type { ReadingDirection } from '@formats/bookParser';

import { defineObjectPreference } from './defineObjectPreference';

export const COMIC_MODES = ['ltr', 'rtl', 'strip'] as const;

export type ComicMode = (typeof COMIC_MODES)[number];

export const COMIC_PREFERENCES = defineObjectPreference('comics', {
  modesByBookId: z.record(z.string(), z.enum(COMIC_MODES).optional()).catch({}),
});

/** A page this narrow is illegible when all of it fits the screen. */
const MAX_STRIP_ASPECT_RATIO = 1 / 3;

export function getDefaultComicMode(
  readingDirection: ReadingDirection,
  firstPageAspectRatio: number = 1,
): ComicMode {
  return firstPageAspectRatio < MAX_STRIP_ASPECT_RATIO ? 'strip' : readingDirection;
}
