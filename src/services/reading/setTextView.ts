import type { ReaderController } from './readerController';
import { getTextPosition } from './readerState';
import { updatePdfView } from '../preferences/pdfPreferences';
import type { Preferences } from '../preferences/preferences';

/** Switches a PDF between its printed pages and its reflowed text, at the same position. */
export function setTextView(
  isTextView: boolean,
  { book, store }: ReaderController,
  preferences: Preferences,
): void {
  store.setState(state => ({
    position: getTextPosition(state),
    location: null,
    isChromeVisible: false,
    autoScroll: 'off',
  }));
  updatePdfView(book.id, { isTextView }, preferences);
}
