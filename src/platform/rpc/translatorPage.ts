/** A model has one shared vocabulary, or a source and a target vocabulary. */
export const MODEL_FILE_ROLES = ['model', 'shortlist', 'vocabulary', 'targetVocabulary'] as const;

export type ModelFileRole = (typeof MODEL_FILE_ROLES)[number];

/** Functions of the hidden page that runs the Bergamot engine. It holds at most one model. */
export interface TranslatorPageFunctions {
  /** False without WebAssembly SIMD, as in iOS Lockdown Mode. */
  isEngineSupported(): Promise<boolean>;
  getLoadedModelId(): Promise<string | null>;
  /** Releases the loaded model and any staged files. */
  unloadModel(): Promise<void>;
  /** Reads the job's input file, which may be gzipped. Returns the SHA-256 of its content. */
  stageModelFile(role: ModelFileRole): Promise<string>;
  loadStagedModel(modelId: string): Promise<void>;
  translateTexts(texts: string[]): Promise<string[]>;
}
