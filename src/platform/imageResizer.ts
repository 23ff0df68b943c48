export interface ImageResizer {
  /** Writes a JPEG that is `widthPx` wide. Rejects if the source is not a raster image. */
  resizeImage(sourcePath: string, targetPath: string, widthPx: number): Promise<void>;
}
