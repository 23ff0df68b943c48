import type { WorkerHostFunctions, WorkerPageFunctions } from '@platform/rpc/workerPage';

import { connectToHost } from '../bridge';
import { readInputRange } from '../inputFile';
import { createPdfFunctions } from './pdfFunctions';
import { createRarFunctions } from './rar/rarFunctions';
import { rasterizeSvg } from './rasterizeSvg';

const pageFunctions: WorkerPageFunctions = {
  ...createPdfFunctions(() => host),
  ...createRarFunctions(() => host),
  async rasterizeSvg(widthPx) {
    return rasterizeSvg(await readInputRange(host, 0, await host.getInputSizeBytes()), widthPx);
  },
};

const host = connectToHost<WorkerHostFunctions>(pageFunctions);
