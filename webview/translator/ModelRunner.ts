import { compact } from 'lodash-es';

import type { ModelFileRole } from '@platform/rpc/translatorPage';

import type { Engine, Handle } from './engine';

export type ModelFiles = Partial<Record<ModelFileRole, Uint8Array>>;

const MODEL_ALIGNMENT = 256;
const DEFAULT_ALIGNMENT = 64;

const MODEL_CONFIG = `
beam-size: 1
normalize: 1.0
word-penalty: 0
cpu-threads: 0
gemm-precision: int8shiftAlphaAll
skip-cost: true
alignment: soft
quiet: true
quiet-translation: true
max-length-break: 128
mini-batch-words: 1024
workspace: 128
max-length-factor: 2.0
`;

/** Runs one model at a time on one instance of the engine. */
export class ModelRunner {
  modelId: string | null = null;
  private model: Handle | null = null;
  private readonly engine: Engine;
  private readonly service: InstanceType<Engine['BlockingService']>;

  constructor(engine: Engine) {
    this.engine = engine;
    this.service = new engine.BlockingService({ cacheSize: 0 });
  }

  loadModel(modelId: string, { model, shortlist, vocabulary, targetVocabulary }: ModelFiles): void {
    if (!model || !shortlist || !vocabulary) {
      throw new Error(`Model "${modelId}" lacks its model, shortlist or vocabulary file`);
    }
    const vocabularies = new this.engine.AlignedMemoryList();
    for (const bytes of compact([vocabulary, targetVocabulary])) {
      vocabularies.push_back(this.copyToHeap(bytes, DEFAULT_ALIGNMENT));
    }
    this.model = new this.engine.TranslationModel(
      MODEL_CONFIG,
      this.copyToHeap(model, MODEL_ALIGNMENT),
      this.copyToHeap(shortlist, DEFAULT_ALIGNMENT),
      vocabularies,
      null,
    );
    this.modelId = modelId;
  }

  unloadModel(): void {
    this.model?.delete();
    this.model = null;
    this.modelId = null;
  }

  translateTexts(texts: string[]): string[] {
    if (!this.model) {
      throw new Error('translateTexts was called while no model is loaded');
    }
    const inputs = new this.engine.VectorString();
    const options = new this.engine.VectorResponseOptions();
    for (const text of texts) {
      inputs.push_back(text);
      options.push_back({ alignment: false, html: false, qualityScores: false });
    }
    const responseVector = this.service.translate(this.model, inputs, options);
    const responses = texts.map((_, index) => responseVector.get(index));
    const translations = responses.map(response => response.getTranslatedText());
    [inputs, options, responseVector, ...responses].forEach(handle => handle.delete());
    return translations;
  }

  private copyToHeap(bytes: Uint8Array, alignment: number): Handle {
    const memory = new this.engine.AlignedMemory(bytes.length, alignment);
    memory.getByteArrayView().set(bytes);
    return memory;
  }
}
