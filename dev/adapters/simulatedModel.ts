import type { LoadedModel, LocalModel } from '@platform/localModel';

import { getCannedReply } from '../standInServers/cannedReplies';

/** A phone without a system model. Any imported GGUF file gives canned replies. */
export function createSimulatedModel(): LocalModel {
  const model: LoadedModel = {
    generateText: async ({ messages, onText }) => onText(getCannedReply(messages)),
    releaseModel: async () => {},
  };
  return {
    getSystemModel: () => null,
    getMemorySizeBytes: () => 6e9,
    async loadModelFile(_path, onProgress) {
      onProgress(1);
      return model;
    },
  };
}
