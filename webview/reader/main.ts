import './page.css';

import type {
  ReaderHostFunctions,
  ReaderPageFunctions,
  ReaderPageSettings,
} from '@platform/rpc/readerPage';

import { connectToHost } from '../bridge';
import { AutoScroller } from './aids/AutoScroller';
import { FocusMode } from './aids/FocusMode';
import { Ruler } from './aids/Ruler';
import { clearPublisherStylesheets, setDarkTheme } from './content/stylesheets';
import { createSliceLoader } from './createSliceLoader';
import { clearDecorations, setDecorations } from './decorations';
import { clearTextSelection } from './input/domSelection';
import { handleInput, type ReaderParts } from './input/handleInput';
import { trackSelection } from './input/trackSelection';
import { Navigator } from './Navigator';

const SELECTION_ALPHA_HEX = '55';

/** Set by `openBook`, which the app calls before any other function. */
let parts: ReaderParts;
const base = document.head.appendChild(document.createElement('base'));

function runAfterPaint(callback: () => void): void {
  requestAnimationFrame(() => setTimeout(callback, 1));
}

function applySettings(settings: ReaderPageSettings): void {
  const { colors } = settings;
  const { style } = document.documentElement;
  style.setProperty('--background-color', colors.background);
  style.setProperty('--text-color', colors.text);
  style.setProperty('--dimmed-text-color', colors.dimmedText);
  style.setProperty('--accent-color', colors.accent);
  style.setProperty('--selection-color', colors.accent + SELECTION_ALPHA_HEX);
  setDarkTheme(colors.isDark);

  parts.navigator.updateLayout(settings.layout);
  parts.ruler.setEnabled(settings.isRulerEnabled);
  parts.focusMode.setDimmedTextColor(settings.isFocusEnabled ? colors.dimmedText : null);
  parts.autoScroller.setSpeed(settings.autoScrollSpeed);
}

const pageFunctions: ReaderPageFunctions = {
  openBook(book, settings, locator) {
    clearPublisherStylesheets();
    base.href = `${book.resourceDirectoryUri}/`;
    document.documentElement.lang = book.language ?? '';

    const loadSlice = createSliceLoader(host, locator);
    const navigator = new Navigator({ book, settings: settings.layout, loadSlice }, locator);
    navigator.events.on('location', ({ location, cause }) =>
      runAfterPaint(() => {
        if (!navigator.signal.aborted) {
          host.reportLocation(location, cause);
        }
      }),
    );
    navigator.events.on('error', error => host.reportError(String(error)));
    parts = {
      navigator,
      ruler: new Ruler(navigator),
      focusMode: new FocusMode(navigator),
      autoScroller: new AutoScroller(navigator),
    };
    handleInput(parts, host);
    trackSelection(navigator, host.reportSelection);
    applySettings(settings);
  },
  closeBook() {
    parts.navigator.closeBook();
    parts.ruler.setEnabled(false);
    parts.autoScroller.setSpeed(null);
    clearDecorations();
  },
  applySettings,
  setDecorations,
  clearSelection: clearTextSelection,
  goToLocator: (locator, placement) => parts.navigator.goToLocator(locator, placement),
  turnPage: direction => parts.navigator.turnPage(direction),
  revealLocator(locator) {
    parts.navigator.revealLocator(locator, () => {
      parts.ruler.moveToLocator(locator);
      parts.focusMode.focusLocator(locator);
    });
  },
};

const host = connectToHost<ReaderHostFunctions>(pageFunctions);
