import { fromBase64 } from '@exodus/bytes/base64.js';
import type { PDFDocumentProxy } from 'pdfjs-dist';

import type { WorkerHostFunctions } from '@platform/rpc/workerPage';

import { readInputRange } from '../inputFile';
import { loadEngine } from './loadEngine';

export interface OpenDocument {
  document: PDFDocumentProxy;
  /** Rejects if a range cannot be read, for which `task` alone would wait forever. */
  runTask<Result>(task: () => Promise<Result>): Promise<Result>;
}

/** With the default of 64 KiB, a flat page tree makes pdf.js read most of the file for page 1. */
const RANGE_CHUNK_SIZE_BYTES = 8192;

/** A page on file:// cannot fetch pdf.js's data files, so they come from the host. */
function createDataFactories(host: WorkerHostFunctions): object {
  const readFile = async (fileName: string): Promise<Uint8Array> =>
    fromBase64(await host.readPdfEngineFile(fileName));

  class FileFactory {
    fetch({ filename }: { filename: string }): Promise<Uint8Array> {
      return readFile(filename);
    }
  }
  class CMapReaderFactory {
    async fetch({ name }: { name: string }): Promise<object> {
      return { cMapData: await readFile(`${name}.bcmap`), isCompressed: true };
    }
  }
  return { CMapReaderFactory, StandardFontDataFactory: FileFactory, WasmFactory: FileFactory };
}

function runUntilAborted<Result>(
  task: () => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(signal.reason);
    signal.throwIfAborted();
    signal.addEventListener('abort', handleAbort);
    task()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}

/** Opens the host's input file. `onRead` is called with the size of each range that is read. */
export async function openDocument(
  host: WorkerHostFunctions,
  password: string | null,
  onRead: (sizeBytes: number) => void,
): Promise<OpenDocument> {
  const [worker, sizeBytes] = await Promise.all([loadEngine(host), host.getInputSizeBytes()]);
  const transport = new pdfjsLib.PDFDataRangeTransport(sizeBytes, null);
  const readFailure = new AbortController();
  transport.requestDataRange = (begin: number, end: number) => {
    onRead(end - begin);
    readInputRange(host, begin, end - begin)
      .then(bytes => transport.onDataRange(begin, bytes))
      .catch(error => readFailure.abort(error));
  };
  const runTask: OpenDocument['runTask'] = task => runUntilAborted(task, readFailure.signal);

  const loadingTask = pdfjsLib.getDocument({
    ...createDataFactories(host),
    worker,
    range: transport,
    password: password ?? undefined,
    rangeChunkSize: RANGE_CHUNK_SIZE_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
    useSystemFonts: false,
    useWorkerFetch: false,
    verbosity: pdfjsLib.VerbosityLevel.ERRORS,
  });
  try {
    return { document: await runTask(() => loadingTask.promise), runTask };
  } catch (error) {
    await loadingTask.destroy();
    throw error;
  }
}
