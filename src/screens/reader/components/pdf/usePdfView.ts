import { usePreferenceField } from '@hooks/usePreferences';
import {
  DEFAULT_PDF_VIEW,
  PDF_PREFERENCES,
  type PdfView,
} from '@services/preferences/pdfPreferences';

import { useReader } from '../../hooks/useReader';

export function usePdfView(): PdfView {
  const { book } = useReader();
  return usePreferenceField(PDF_PREFERENCES, 'viewsByBookId')[book.id] ?? DEFAULT_PDF_VIEW;
}
