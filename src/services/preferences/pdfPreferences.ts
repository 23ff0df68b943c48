import { z } from 'zod';

import { DEFAULT_PDF_ZOOM, MAX_PDF_ZOOM_SCALE } from '@platform/rpc/pdfPage';

import { defineObjectPreference } from './defineObjectPreference';
import type { Preferences } from './preferences';

export const PDF_MODES = ['paged', 'continuous'] as const;

const PDF_VIEW_SCHEMA = z.object({
  mode: z.enum(PDF_MODES).catch('paged'),
  isTextView: z.boolean().catch(false),
  isCropped: z.boolean().catch(false),
  /** Null follows the reading theme. */
  hasNightColors: z.boolean().nullable().catch(null),
  zoom: z
    .object({ scale: z.number().min(1).max(MAX_PDF_ZOOM_SCALE), panFraction: z.number() })
    .catch(DEFAULT_PDF_ZOOM),
});

/** How one PDF is shown. */
export type PdfView = z.output<typeof PDF_VIEW_SCHEMA>;

export const DEFAULT_PDF_VIEW: PdfView = PDF_VIEW_SCHEMA.parse({});

export const PDF_PREFERENCES = defineObjectPreference('pdf', {
  viewsByBookId: z.record(z.string(), PDF_VIEW_SCHEMA.optional()).catch({}),
});

export function getPdfView(bookId: string, preferences: Preferences): PdfView {
  return preferences.getPreference(PDF_PREFERENCES).viewsByBookId[bookId] ?? DEFAULT_PDF_VIEW;
}

export function updatePdfView(
  bookId: string,
  changes: Partial<PdfView>,
  preferences: Preferences,
): void {
  const { viewsByBookId } = preferences.getPreference(PDF_PREFERENCES);
  const view = { ...getPdfView(bookId, preferences), ...changes };
  preferences.setPreference(PDF_PREFERENCES, {
    viewsByBookId: { ...viewsByBookId, [bookId]: view },
  });
}
