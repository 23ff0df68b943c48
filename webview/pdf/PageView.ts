import { isEqual, once } from 'lodash-es';

import { getArea, getHeight, getWidth, intersectBoxes, type Box } from '@formats/pdf/geometry';

import { convertToBitmapCanvas, recycleBitmapCanvas } from './bitmapCanvases';
import { measureCropBox } from './cropBox';
import { appendElement, getViewportBox, positionElement } from './elements';
import { listLinks, type PageLink } from './links';
import { loadPageWords } from './pageWords';
import { TextLayer } from './TextLayer';
import { getPageBox } from '../pdfjs/pageGeometry';
import type { PdfSource } from '../pdfjs/PdfSource';
import { limitScale, renderBox } from '../pdfjs/renderBox';
import type { Point } from '../reader/content/textGeometry';

/** One picture of a part of the page. It stays on screen until its replacement is complete. */
interface CanvasLayer {
  container: HTMLElement;
  request?: { box: Box; scale: number };
  rendering?: Promise<void>;
}

const MAX_WHOLE_PAGE_PIXEL_COUNT = 3_000_000;
/** Enlarging the picture by less than this does not blur it visibly. */
const MAX_ENLARGEMENT = 1.05;

/** One page: a picture of all of it, a sharper one of its visible part, and its text. */
export class PageView {
  readonly element: HTMLElement;
  textLayer: TextLayer | null = null;
  links: PageLink[] = [];
  /** The part of the page that is shown. Null until `loadAspectRatio` has resolved. */
  private box: Box | null = null;
  /** CSS pixels per point. */
  private scale = 1;
  private readonly surface: HTMLElement;
  private readonly wholePage: CanvasLayer;
  private readonly visiblePart: CanvasLayer;

  constructor(
    parent: HTMLElement,
    private readonly source: PdfSource,
    readonly pageIndex: number,
    private readonly isCropped: boolean,
  ) {
    this.element = appendElement(parent, 'page');
    this.element.dataset.pageNumber = String(pageIndex + 1);
    this.surface = appendElement(this.element, 'surface');
    this.wholePage = { container: appendElement(this.surface, 'whole-page') };
    this.visiblePart = { container: appendElement(this.surface, 'visible-part') };
  }

  readonly loadAspectRatio = once(async (): Promise<number> => {
    const box = await this.source.runWithPage<Box>(
      this.pageIndex,
      this.isCropped ? measureCropBox : getPageBox,
    );
    this.box = box;
    return getWidth(box) / getHeight(box);
  });

  readonly loadTextLayer = once(async (): Promise<TextLayer> => {
    this.links = await this.source.runWithPage(this.pageIndex, listLinks);
    this.textLayer = new TextLayer(this.surface, await loadPageWords(this.source, this.pageIndex));
    return this.textLayer;
  });

  setFrame(frame: Box): void {
    positionElement(this.element, frame);
    if (this.box) {
      this.scale = getWidth(frame) / getWidth(this.box);
      this.surface.style.transform = `scale(${this.scale}) translate(${-this.box.left}px, ${-this.box.top}px)`;
    }
  }

  /** Renders at the resolution of the unzoomed page, so that memory does not grow with the zoom. */
  async renderWholePage(zoomScale: number): Promise<void> {
    if (this.box) {
      const widthPx = Math.round((getWidth(this.box) * this.scale * devicePixelRatio) / zoomScale);
      const scale = limitScale(widthPx / getWidth(this.box), this.box, MAX_WHOLE_PAGE_PIXEL_COUNT);
      await this.renderLayer(this.wholePage, this.box, scale);
    }
  }

  async renderVisiblePart(): Promise<void> {
    const { request } = this.wholePage;
    const scale = this.scale * devicePixelRatio;
    const viewport = getViewportBox();
    const { x: left, y: top } = this.toPagePoint({ x: viewport.left, y: viewport.top });
    const { x: right, y: bottom } = this.toPagePoint({ x: viewport.right, y: viewport.bottom });
    const box = request && intersectBoxes(request.box, { left, top, right, bottom });
    if (box && getArea(box) > 0 && scale > request.scale * MAX_ENLARGEMENT) {
      await this.renderLayer(this.visiblePart, box, scale);
    } else {
      clearLayer(this.visiblePart);
    }
  }

  toPagePoint({ x, y }: Point): Point {
    const origin = this.surface.getBoundingClientRect();
    return { x: (x - origin.left) / this.scale, y: (y - origin.top) / this.scale };
  }

  toViewportBox({ left, top, right, bottom }: Box): Box {
    const origin = this.surface.getBoundingClientRect();
    return {
      left: origin.left + left * this.scale,
      top: origin.top + top * this.scale,
      right: origin.left + right * this.scale,
      bottom: origin.top + bottom * this.scale,
    };
  }

  destroyView(): void {
    clearLayer(this.wholePage);
    clearLayer(this.visiblePart);
    this.element.remove();
  }

  private async renderLayer(layer: CanvasLayer, box: Box, scale: number): Promise<void> {
    const request = { box, scale };
    if (this.element.isConnected && !isEqual(request, layer.request)) {
      layer.request = request;
      layer.rendering = this.source.runWithPage(this.pageIndex, async page => {
        const canvas = await convertToBitmapCanvas(await renderBox(page, box, scale));
        if (layer.request === request) {
          // Layout would round the position to whole points, which blurs the picture.
          canvas.style.transform = `translate(${box.left}px, ${box.top}px) scale(${1 / scale})`;
          layer.container.querySelectorAll('canvas').forEach(recycleBitmapCanvas);
          layer.container.append(canvas);
        } else {
          recycleBitmapCanvas(canvas);
        }
      });
    }
    await layer.rendering;
  }
}

function clearLayer(layer: CanvasLayer): void {
  layer.request = undefined;
  layer.container.querySelectorAll('canvas').forEach(recycleBitmapCanvas);
}
