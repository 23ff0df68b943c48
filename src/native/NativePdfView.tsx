import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import type { NativePdfViewProps } from '@platform/nativePdfView';
import { MAX_PDF_ZOOM_SCALE } from '@platform/rpc/pdfPage';

import { getDataUri } from './dataDirectory';

const FIT_POLICIES = { width: 0, page: 2 } as const;
/** Android derives the scale from pixel widths, so a fitted page does not report exactly 1. */
const MIN_ZOOMED_SCALE = 1.05;

export function NativePdfView({
  ref,
  filePath,
  password,
  backgroundColor,
  ...props
}: NativePdfViewProps): ReactElement {
  const pdfRef = useRef<PdfRef>(null);
  // Android reloads the document whenever a native prop changes.
  const [{ initialPageIndex, isPaged }] = useState(props);
  useImperativeHandle(ref, () => ({
    goToPage: pageIndex => pdfRef.current?.setPage(pageIndex + 1),
  }));

  return (
    <Pdf
      ref={pdfRef}
      source={{ uri: getDataUri(filePath) }}
      password={password ?? ''}
      page={initialPageIndex + 1}
      horizontal={isPaged}
      enablePaging={isPaged}
      fitPolicy={isPaged ? FIT_POLICIES.page : FIT_POLICIES.width}
      maxScale={MAX_PDF_ZOOM_SCALE}
      enableDoubleTapZoom
      // iOS would show the system's menu, and report no range to highlight.
      enableTextSelection={false}
      trustAllCerts={false}
      style={{ flex: 1, backgroundColor }}
      renderActivityIndicator={() => <View />}
      onLoadComplete={() => props.onLoad()}
      onPageChanged={pageNumber => props.onPageChange(pageNumber - 1)}
      onScaleChanged={scale => props.onZoomChange(scale >= MIN_ZOOMED_SCALE)}
      // Android reports physical pixels, and iOS points.
      onPageSingleTap={(_pageNumber, x) =>
        props.onTap(Platform.OS === 'android' ? x / PixelRatio.get() : x)
      }
      onPressLink={props.onLinkPress}
      onError={props.onError}
    />
  );
}
