import mitt from 'mitt';

import type { Locator, LocatorRange } from '@formats/locator';
import type { PageSize } from '@formats/section';
import type { LayoutSettings, ReaderSlice } from '@platform/rpc/readerPage';

import { applyBionicMarkup } from './bionic';
import { applyInterlinearMarkup } from './interlinear';
import { expandMathFences } from './mathFences';
import { parseSlice } from './parseSlice';
import { getSliceStylesheets, hasColorSchemeRules } from './stylesheets';
import { TextIndex } from './TextIndex';

const BASE_FONT_SIZE = 16;

/** Every view that is in the document, visible or not. */
export const mountedViews = new Set<SliceView>();
export const viewEvents = mitt<{ mount: SliceView; unmount: SliceView }>();

/**
 * A slice of a section in its own shadow tree. That isolates the publisher's CSS as an iframe
 * would, while fonts and parsed stylesheets are shared by all sections.
 */
export class SliceView {
  readonly slice: ReaderSlice;
  readonly host: HTMLElement = document.createElement('div');
  readonly root: ShadowRoot = this.host.attachShadow({ mode: 'open' });
  readonly html: HTMLElement;
  readonly index: TextIndex;

  constructor(slice: ReaderSlice, settings: LayoutSettings, container: HTMLElement) {
    this.slice = slice;
    this.html = parseSlice(slice);
    expandMathFences(this.html);
    if (settings.isBionicEnabled && !slice.fixedPageSize) {
      applyBionicMarkup(this.html);
    }
    if (settings.interlinear && slice.sentences && !slice.fixedPageSize) {
      applyInterlinearMarkup(
        this.html,
        slice.visibleStartOffset,
        slice.sentences,
        settings.interlinear,
      );
    }
    this.html.querySelectorAll('a[data-link]:not([role])').forEach(link => (link.role = 'link'));
    this.index = new TextIndex(this.html, slice.visibleStartOffset);

    this.host.className = slice.fixedPageSize ? 'slice fixed-page' : 'slice';
    if (!slice.fixedPageSize) {
      this.applyTypography(settings);
    }
    this.root.adoptedStyleSheets = getSliceStylesheets(slice);
    this.root.append(this.html);
    container.append(this.host);
    mountedViews.add(this);
    viewEvents.emit('mount', this);
  }

  get isSectionEnd(): boolean {
    return this.slice.endOffset === this.slice.sectionLength;
  }

  get textLength(): number {
    return this.index.endOffset - this.index.startOffset;
  }

  get elementCount(): number {
    return this.root.querySelectorAll('*').length;
  }

  getLocator(offset: number): Locator {
    return { sectionIndex: this.slice.sectionIndex, offset };
  }

  /** Returns the part of `range` that is in this view, or null if that is empty. */
  createRange({ start, end }: LocatorRange): Range | null {
    const { sectionIndex } = this.slice;
    if (sectionIndex < start.sectionIndex || sectionIndex > end.sectionIndex) {
      return null;
    }
    return this.index.createRange(
      start.sectionIndex === sectionIndex ? start.offset : 0,
      end.sectionIndex === sectionIndex ? end.offset : Infinity,
    );
  }

  /** Sets the size that bounds images and to which the publisher's `vw` and `vh` refer. */
  setPageSize({ width, height }: PageSize): void {
    this.host.style.setProperty('--page-width', `${width}px`);
    this.host.style.setProperty('--page-height', `${height}px`);
  }

  /** Lays a fixed page out at its authored size and scales it. */
  scaleFixedPage(pageSize: PageSize, scale: number): void {
    this.setPageSize(pageSize);
    Object.assign(this.host.style, {
      width: `${pageSize.width}px`,
      height: `${pageSize.height}px`,
      scale: String(scale),
    });
  }

  /** Resolves when the images and fonts that affect the layout have loaded or failed. */
  async waitForResources(): Promise<void> {
    const pendingImages = [...this.root.querySelectorAll('img')].filter(image => !image.complete);
    const imageLoads = pendingImages.map(
      image => new Promise(resolve => (image.onload = image.onerror = resolve)),
    );
    // A font starts loading only when layout needs it.
    this.host.getBoundingClientRect();
    await Promise.all([...imageLoads, document.fonts.ready]);
  }

  unmountView(): void {
    this.host.remove();
    mountedViews.delete(this);
    viewEvents.emit('unmount', this);
  }

  private applyTypography({ fontFamily, fontSize, lineSpacing, alignment }: LayoutSettings): void {
    const isJustified = alignment === 'justified';
    const properties = {
      '--font-family': fontFamily,
      '--font-scale': String(fontSize / BASE_FONT_SIZE),
      '--line-spacing': String(lineSpacing),
      '--text-align': isJustified ? 'justify' : 'start',
      '--left-text-align': isJustified ? 'justify' : 'left',
      '--hyphens': isJustified ? 'auto' : 'manual',
    };
    for (const [name, value] of Object.entries(properties)) {
      this.host.style.setProperty(name, value);
    }
    this.host.classList.toggle('user-font', fontFamily !== null);
    this.host.classList.toggle('has-dark-styles', this.slice.stylesheets.some(hasColorSchemeRules));
  }
}
