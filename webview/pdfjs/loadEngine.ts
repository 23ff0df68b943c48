import { once } from 'lodash-es';
import type * as PdfJs from 'pdfjs-dist';

import type { PdfEngineFunctions } from '@platform/rpc/pdfFunctions';

// The engine's script defines these. They exist once `loadEngine` has resolved.
declare global {
  const pdfjsLib: typeof PdfJs;
  const pdfjsWorkerSource: string;
}

function loadScript(uri: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = uri;
    script.onload = resolve;
    script.onerror = () => reject(new Error(`Script "${uri}" failed to load`));
    document.head.append(script);
  });
}

/** Loads pdf.js and returns its worker, which all the documents of this page share. */
export const loadEngine = once(async (host: PdfEngineFunctions): Promise<PdfJs.PDFWorker> => {
  await loadScript(await host.getPdfEngineScriptUri());
  // A page on file:// can start a worker only from a Blob.
  const url = URL.createObjectURL(new Blob([pdfjsWorkerSource], { type: 'text/javascript' }));
  return pdfjsLib.PDFWorker.create({
    port: new Worker(url),
    verbosity: pdfjsLib.VerbosityLevel.ERRORS,
  });
});
