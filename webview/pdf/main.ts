import './page.css';

import { isEqual, noop, throttle } from 'lodash-es';

import type { Locator } from '@formats/locator';
import { getHeight, getWidth } from '@formats/pdf/geometry';
import type {
  PdfDocumentOptions,
  PdfHostFunctions,
  PdfPageFunctions,
  PdfPageSettings,
} from '@platform/rpc/pdfPage';

import { connectToHost } from '../bridge';
import { handleInput } from './handleInput';
import { PageRenderer } from './PageRenderer';
import { PageScroller } from './PageScroller';
import { findWordAtLocator } from './pageWords';
import { PdfNavigator } from './PdfNavigator';
import { trackSelection } from './trackSelection';
import { getPageBox } from '../pdfjs/pageGeometry';
import { PdfSource } from '../pdfjs/PdfSource';
import { clearTextSelection } from '../reader/input/domSelection';

interface ViewerParts {
  scroller: PageScroller;
  renderer: PageRenderer;
  navigator: PdfNavigator;
}

/** The mounted pages, which a zoom draws again. */
const PARSED_PAGE_COUNT = 4;
const SELECTION_ALPHA_HEX = '55';
const ZOOM_REPORT_INTERVAL_MS = 250;

/** Set by `openDocument`, which the app calls before any other function. */
let opening: Promise<ViewerParts>;

/** Runs the commands in order once the first page is shown. A failure to open is reported once. */
function runWhenOpen(command: (parts: ViewerParts) => unknown): void {
  opening.then(command, noop);
}

function applyColors({ backgroundColor, accentColor, hasNightColors }: PdfPageSettings): void {
  const { style, classList } = document.documentElement;
  style.setProperty('--background-color', backgroundColor);
  style.setProperty('--selection-color', accentColor + SELECTION_ALPHA_HEX);
  classList.toggle('night', hasNightColors);
}

function trackZoom(scroller: PageScroller): void {
  let reportedZoom = scroller.zoom;
  const reportZoom = (): void => {
    if (!isEqual(scroller.zoom, reportedZoom)) {
      reportedZoom = scroller.zoom;
      void host.reportZoom(reportedZoom);
    }
  };
  scroller.events.on('change', throttle(reportZoom, ZOOM_REPORT_INTERVAL_MS));
}

async function startViewer(
  options: PdfDocumentOptions,
  settings: PdfPageSettings,
  locator: Locator,
): Promise<ViewerParts> {
  const source = await PdfSource.openInput(host, options.password, PARSED_PAGE_COUNT);
  const word = locator.offset > 0 ? await findWordAtLocator(source, locator) : undefined;
  const pageIndex = word?.pageIndex ?? locator.sectionIndex;
  const box = await source.runWithPage(0, getPageBox);

  applyColors(settings);
  const scroller = new PageScroller(
    source,
    options,
    settings,
    pageIndex,
    getWidth(box) / getHeight(box),
  );
  const renderer = new PageRenderer(scroller, host);
  const navigator = new PdfNavigator(scroller, renderer, host);
  scroller.showPage(pageIndex);
  await renderer.renderCurrentPage();

  handleInput(scroller, navigator, host);
  trackSelection(scroller, host.reportSelection);
  trackZoom(scroller);
  navigator.reportLocation('layout');
  return { scroller, renderer, navigator };
}

const pageFunctions: PdfPageFunctions = {
  openDocument(options, settings, locator) {
    opening = startViewer(options, settings, locator);
    opening.catch(error => host.reportError(String(error), null));
  },
  applySettings: settings =>
    runWhenOpen(({ scroller }) => {
      applyColors(settings);
      scroller.applySettings(settings);
    }),
  setDecorations: (group, decorations) =>
    runWhenOpen(({ renderer }) => renderer.setDecorations(group, decorations)),
  clearSelection: clearTextSelection,
  goToLocator: (locator, placement) =>
    runWhenOpen(({ navigator }) => navigator.showLocator(locator, placement, 'jump')),
  revealLocator: locator =>
    runWhenOpen(({ navigator }) => navigator.showLocator(locator, 'within', 'reveal')),
  turnPage: direction => runWhenOpen(({ navigator }) => navigator.turnPage(direction)),
};

const host = connectToHost<PdfHostFunctions>(pageFunctions);
