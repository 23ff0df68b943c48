import type { AppleFoundationModels } from '@react-native-ai/apple';
import { totalMemory } from 'expo-device';
import { initLlama, type LlamaContext } from 'llama.rn';
import { Platform, TurboModuleRegistry } from 'react-native';

import type { GenerationRequest, LocalModel } from '@platform/localModel';

import { getAbsolutePath } from './dataDirectory';

type AppleModule = typeof AppleFoundationModels;

const CONTEXT_TOKEN_COUNT = 4096;
const MAX_OUTPUT_TOKEN_COUNT = 800;
/** Every layer runs on Metal. Android's GPU backends support only some chips. */
const GPU_LAYER_COUNT = Platform.OS === 'ios' ? 99 : 0;

function generateWithApple(
  appleModule: AppleModule,
  { messages, signal, onText }: GenerationRequest,
): Promise<void> {
  return new Promise((resolve, reject) => {
    function closeStream(error?: string): void {
      subscriptions.forEach(subscription => subscription.remove());
      signal.removeEventListener('abort', cancelStream);
      if (error === undefined) {
        resolve();
      } else {
        reject(new Error(error));
      }
    }

    // A cancelled stream sends no completion event.
    function cancelStream(): void {
      appleModule.cancelStream(streamId);
      closeStream();
    }

    const subscriptions = [
      appleModule.onStreamUpdate(event => {
        if (event.streamId === streamId) {
          onText(event.content);
        }
      }),
      appleModule.onStreamComplete(event => {
        if (event.streamId === streamId) {
          closeStream();
        }
      }),
      appleModule.onStreamError(event => {
        if (event.streamId === streamId) {
          closeStream(event.error);
        }
      }),
    ];
    const streamId = appleModule.generateStream(messages, { maxTokens: MAX_OUTPUT_TOKEN_COUNT });
    signal.addEventListener('abort', cancelStream);
  });
}

async function generateWithLlama(
  context: LlamaContext,
  { messages, signal, onText }: GenerationRequest,
): Promise<void> {
  const stopCompletion = (): void => void context.stopCompletion();
  let text = '';
  signal.addEventListener('abort', stopCompletion);
  try {
    await context.completion(
      { messages, n_predict: MAX_OUTPUT_TOKEN_COUNT, enable_thinking: false },
      ({ token }) => {
        text += token;
        onText(text);
      },
    );
  } finally {
    signal.removeEventListener('abort', stopCompletion);
  }
}

export const localModel: LocalModel = {
  getSystemModel() {
    // The package's entry point throws on Android, where this returns null.
    const appleModule = TurboModuleRegistry.get<AppleModule>('NativeAppleLLM');
    return appleModule?.isAvailable()
      ? { generateText: request => generateWithApple(appleModule, request) }
      : null;
  },

  async loadModelFile(path, onProgress) {
    const context = await initLlama(
      { model: getAbsolutePath(path), n_ctx: CONTEXT_TOKEN_COUNT, n_gpu_layers: GPU_LAYER_COUNT },
      percent => onProgress(percent / 100),
    );
    return {
      generateText: request => generateWithLlama(context, request),
      releaseModel: () => context.release(),
    };
  },

  getMemorySizeBytes: () => totalMemory,
};
