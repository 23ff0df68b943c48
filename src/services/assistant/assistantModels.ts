import { Mutex } from 'async-mutex';

import type { ChatEndpoint } from '@api/chatCompletions/chatCompletions';
import type { HttpClient } from '@api/http/httpClient';
import type { PlatformAdapters } from '@platform/adapters';
import type { LoadedModel, TextGenerator } from '@platform/localModel';

import type { DataChanges } from '../dataChanges';
import { AssistantError } from './assistantError';
import { createEndpointGenerator, loadEndpoint } from './endpoint';
import { findModelFile, type ModelFile } from './modelFile';
import { ASSISTANT_PREFERENCES } from '../preferences/languagePreferences';
import type { Preferences } from '../preferences/preferences';
import type { Secrets } from '../storage/secrets';
import { throwIfAborted } from '../tasks/cancellation';

export type ModelSource =
  | { kind: 'endpoint'; endpoint: ChatEndpoint }
  | { kind: 'file'; file: ModelFile }
  | { kind: 'system'; generator: TextGenerator }
  | { kind: 'none' };

export interface AssistantModels {
  /** Prefers an endpoint that is turned on, then an imported file, then the system's model. */
  getSource(): Promise<ModelSource>;
  /** `onLoadProgress` is called only if a file has to be loaded into memory. */
  openGenerator(onLoadProgress: (fraction: number) => void): Promise<TextGenerator>;
}

interface ModelDependencies extends Pick<
  PlatformAdapters,
  'appLifecycle' | 'fileSystem' | 'localModel'
> {
  dataChanges: DataChanges;
  httpClient: HttpClient;
  preferences: Preferences;
  secrets: Secrets;
}

export function createAssistantModels(dependencies: ModelDependencies): AssistantModels {
  const { appLifecycle, dataChanges, fileSystem, httpClient, localModel, preferences, secrets } =
    dependencies;
  // A llama.cpp context runs one operation at a time.
  const mutex = new Mutex();
  let loadedModel: LoadedModel | null = null;

  async function loadModel(
    path: string,
    onProgress?: (fraction: number) => void,
  ): Promise<LoadedModel> {
    try {
      loadedModel ??= await localModel.loadModelFile(path, fraction => onProgress?.(fraction));
      return loadedModel;
    } catch (cause) {
      throw new AssistantError('model-load-failed', `Model "${path}" failed to load`, { cause });
    }
  }

  function releaseModel(): Promise<void> {
    return mutex.runExclusive(async () => {
      const model = loadedModel;
      loadedModel = null;
      await model?.releaseModel();
    });
  }

  async function openModelFile(
    { path }: ModelFile,
    onProgress: (fraction: number) => void,
  ): Promise<TextGenerator> {
    await mutex.runExclusive(() => loadModel(path, onProgress));
    return {
      generateText: request =>
        mutex.runExclusive(async () => {
          const model = await loadModel(path);
          throwIfAborted(request.signal);
          await model.generateText(request);
        }),
    };
  }

  async function getSource(): Promise<ModelSource> {
    const { isEndpointEnabled } = preferences.getPreference(ASSISTANT_PREFERENCES);
    const endpoint = isEndpointEnabled ? await loadEndpoint(secrets) : null;
    if (endpoint) {
      return { kind: 'endpoint', endpoint };
    }
    const file = await findModelFile(fileSystem);
    if (file) {
      return { kind: 'file', file };
    }
    const generator = localModel.getSystemModel();
    return generator ? { kind: 'system', generator } : { kind: 'none' };
  }

  // The system terminates the background apps that hold the most memory first.
  appLifecycle.addListener(isForeground => isForeground || releaseModel());
  dataChanges.addListener(topic => topic === 'assistantModels' && releaseModel());

  return {
    getSource,
    async openGenerator(onLoadProgress) {
      const source = await getSource();
      switch (source.kind) {
        case 'endpoint':
          return createEndpointGenerator(source.endpoint, httpClient);
        case 'file':
          return openModelFile(source.file, onLoadProgress);
        case 'system':
          return source.generator;
        case 'none':
          throw new AssistantError(
            'unavailable',
            'No endpoint, model file or system model is available',
          );
      }
    },
  };
}
