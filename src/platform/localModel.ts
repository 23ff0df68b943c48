export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface GenerationRequest {
  /** The last one has the role `user`. */
  messages: ChatMessage[];
  signal: AbortSignal;
  /** Called with the whole answer so far, whenever the model produces any data. */
  onText(text: string): void;
}

export interface TextGenerator {
  /** Settles when the answer is complete, or soon after `signal` is aborted. */
  generateText(request: GenerationRequest): Promise<void>;
}

export interface LoadedModel extends TextGenerator {
  releaseModel(): Promise<void>;
}

/** The language models that run on the phone. */
export interface LocalModel {
  /** Returns the operating system's model, or null if the phone has none or it is turned off. */
  getSystemModel(): TextGenerator | null;
  /** Loads the GGUF file at a `FileSystem` path. `fraction` runs from 0 to 1. */
  loadModelFile(path: string, onProgress: (fraction: number) => void): Promise<LoadedModel>;
  getMemorySizeBytes(): number | null;
}
