import './page.css';

import type {
  LayoutSettings,
  ReaderHostFunctions,
  ReaderPageFunctions,
  ReaderPageSettings,
  ReaderSlice,
  SliceRequest,
} from '@platform/rpc/readerPage';

import { connectToHost } from '../bridge';
import { AutoScroller } from './aids/AutoScroller';
import { FocusMode } from './aids/FocusMode';
import { Ruler } from './aids/Ruler';
import { setDarkTheme } from './content/stylesheets';
import { setDecorations } from './decorations';
import { clearTextSelection } from './input/domSelection';
import { handleInput, type ReaderParts } from './input/handleInput';
import { trackSelection } from './input/trackSelection';
import { Navigator } from './Navigator';

const SELECTION_ALPHA_HEX = '55';

/** Set by `openBook`, which the app calls before any other function. */
let parts: ReaderParts;

function runAfterPaint(callback: () => void): void {
  requestAnimationFrame(() => setTimeout(callback, 1));
}

/** Loading the font beforehand saves a layout in the fallback font. */
function preloadFont({ fontFamily }: LayoutSettings): Promise<unknown> {
  const styles = fontFamily ? ['normal', 'italic'] : [];
  return Promise.allSettled(styles.map(style => document.fonts.load(`${style} 1em ${fontFamily}`)));
}

async function loadSlice(request: SliceRequest): Promise<ReaderSlice> {
  const { settings } = parts.navigator.context;
  const [slice] = await Promise.all([host.loadSlice(request), preloadFont(settings)]);
  return slice;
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
    const base = document.createElement('base');
    base.href = `${book.resourceDirectoryUri}/`;
    document.head.append(base);
    document.documentElement.lang = book.language ?? '';

    const navigator = new Navigator({ book, settings: settings.layout, loadSlice }, locator);
    navigator.events.on('location', ({ location, cause }) =>
      runAfterPaint(() => host.reportLocation(location, cause)),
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
    // A preloaded page may have no size yet, but its font and resources can be prepared.
    void loadSlice({ locator, placement: 'top', length: 1 }).catch(() => {});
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
