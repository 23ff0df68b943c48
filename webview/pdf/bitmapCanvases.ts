import { releaseCanvas } from '../pdfjs/renderBox';

/** A bitmap canvas keeps its buffers until garbage collection, so discarded ones are used again. */
const unusedCanvases: HTMLCanvasElement[] = [];

/** Replaces a 2D canvas, whose pixels Chromium may copy again whenever the page moves. */
export async function convertToBitmapCanvas(source: HTMLCanvasElement): Promise<HTMLCanvasElement> {
  const bitmap = await createImageBitmap(source);
  releaseCanvas(source);
  const canvas = unusedCanvases.pop() ?? document.createElement('canvas');
  // Setting the size discards the buffers, even if it does not change.
  if (canvas.width !== bitmap.width || canvas.height !== bitmap.height) {
    canvas.width = bitmap.width;
    canvas.height = bitmap.height;
  }
  canvas.getContext('bitmaprenderer')!.transferFromImageBitmap(bitmap);
  return canvas;
}

export function recycleBitmapCanvas(canvas: HTMLCanvasElement): void {
  canvas.remove();
  unusedCanvases.push(canvas);
}
