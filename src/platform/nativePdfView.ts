import type { Ref } from 'react';

export interface NativePdfViewHandle {
  goToPage(pageIndex: number): void;
}

/** The system's PDF renderer. It decodes scans faster than pdf.js, and gives no access to text. */
export interface NativePdfViewProps {
  ref: Ref<NativePdfViewHandle>;
  /** A `FileSystem` path. */
  filePath: string;
  password: string | null;
  /** Read when the view mounts. */
  initialPageIndex: number;
  /** Read when the view mounts. */
  isPaged: boolean;
  backgroundColor: string;
  onLoad(): void;
  onPageChange(pageIndex: number): void;
  onZoomChange(isZoomed: boolean): void;
  /** `x` is in density-independent pixels from the left edge of the view. */
  onTap(x: number): void;
  onLinkPress(url: string): void;
  onError(error: Error): void;
}
