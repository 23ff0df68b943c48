import type { InputFileFunctions, WorkerPageFunctions } from '@platform/rpc/workerPage';

import { connectToHost } from '../bridge';
import { readInputRange } from '../inputFile';
import { createRarFunctions } from './rar/rarFunctions';
import { rasterizeSvg } from './rasterizeSvg';

const pageFunctions: WorkerPageFunctions = {
  ...createRarFunctions(() => host),
  async rasterizeSvg(widthPx) {
    return rasterizeSvg(await readInputRange(host, 0, await host.getInputSizeBytes()), widthPx);
  },
};

const host = connectToHost<InputFileFunctions>(pageFunctions);
