import { noop } from 'lodash-es';
import { useImperativeHandle, useLayoutEffect, useRef, type ReactElement } from 'react';

import { PageWebView } from '@components/PageWebView';
import { useServices } from '@hooks/useServices';
import type { NativePdfViewProps } from '@platform/nativePdfView';
import {
  DEFAULT_PDF_ZOOM,
  PDF_PAGE_EVENT_NAMES,
  type PdfHostFunctions,
  type PdfPageFunctions,
} from '@platform/rpc/pdfPage';
import { createInputFileFunctions } from '@services/workerPage/inputFileFunctions';
import { createPdfEngineFunctions } from '@services/workerPage/pdfEngineFunctions';

/** Stands in for the system's renderer with the pdf.js page, and passes on only what that reports. */
export function PreviewPdfView({ ref, ...props }: NativePdfViewProps): ReactElement {
  const services = useServices();
  const pageRef = useRef<PdfPageFunctions>(null);
  const propsRef = useRef(props);
  useLayoutEffect(() => {
    propsRef.current = props;
  });
  useImperativeHandle(ref, () => ({
    goToPage: sectionIndex => pageRef.current?.goToLocator({ sectionIndex, offset: 0 }, 'top'),
  }));

  const hostFunctions: PdfHostFunctions = {
    ...createInputFileFunctions(services.fileSystem, () => props.filePath),
    ...createPdfEngineFunctions(services),
    reportLocation: ({ start }, cause) =>
      cause === 'layout'
        ? propsRef.current.onLoad()
        : propsRef.current.onPageChange(start.sectionIndex),
    // The page turns itself on a tap at the side, so every reported tap is in the middle.
    reportTap: () => propsRef.current.onTap(innerWidth / 2),
    reportZoom: ({ scale }) => propsRef.current.onZoomChange(scale > 1),
    reportError: message => propsRef.current.onError(new Error(message)),
    openExternalLink: url => propsRef.current.onLinkPress(url),
    openInternalLink: sectionIndex =>
      pageRef.current?.goToLocator({ sectionIndex, offset: 0 }, 'top'),
    reportSelection: noop,
    reportTextStart: noop,
    reportTouch: noop,
  };

  function handleConnectionChange(page: PdfPageFunctions | null): void {
    const { password, isPaged, initialPageIndex } = props;
    pageRef.current = page;
    page?.openDocument(
      { password, readingDirection: 'ltr', zoom: DEFAULT_PDF_ZOOM },
      {
        isPaged,
        isCropped: false,
        hasNightColors: false,
        backgroundColor: 'transparent',
        accentColor: '#808080',
      },
      { sectionIndex: initialPageIndex, offset: 0 },
    );
  }

  return (
    <PageWebView<PdfPageFunctions>
      pageName="pdf"
      label="Native PDF view"
      hostFunctions={hostFunctions}
      eventNames={PDF_PAGE_EVENT_NAMES}
      onConnectionChange={handleConnectionChange}
    />
  );
}
