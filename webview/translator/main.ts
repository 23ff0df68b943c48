import { toHex } from '@exodus/bytes/hex.js';
import { sha256 } from '@noble/hashes/sha2.js';

import type { TranslatorPageFunctions } from '@platform/rpc/translatorPage';
import type { InputFileFunctions } from '@platform/rpc/workerPage';

import { connectToHost } from '../bridge';
import { readInputRange } from '../inputFile';
import { isEngineSupported, startEngine } from './engine';
import { ModelRunner, type ModelFiles } from './ModelRunner';

const GZIP_SIGNATURE = [0x1f, 0x8b];

let runner: ModelRunner | null = null;
let stagedFiles: ModelFiles = {};

/** Decompression rejects a gzip file whose length or CRC-32 is wrong. */
async function readInputFile(): Promise<Uint8Array> {
  const bytes = await readInputRange(host, 0, await host.getInputSizeBytes());
  if (!GZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    return bytes;
  }
  const stream = new Response(bytes).body?.pipeThrough(new DecompressionStream('gzip'));
  return new Uint8Array(await new Response(stream).arrayBuffer());
}

/** An error aborts the WebAssembly instance, so the next call starts a new one. */
async function callRunner<Result>(callback: (runner: ModelRunner) => Result): Promise<Result> {
  try {
    runner ??= new ModelRunner(await startEngine());
    return callback(runner);
  } catch (error) {
    runner = null;
    throw error;
  }
}

const pageFunctions: TranslatorPageFunctions = {
  isEngineSupported: async () => isEngineSupported(),
  getLoadedModelId: async () => runner?.modelId ?? null,
  async unloadModel() {
    runner?.unloadModel();
    stagedFiles = {};
  },
  async stageModelFile(role) {
    const bytes = await readInputFile();
    stagedFiles[role] = bytes;
    return toHex(sha256(bytes));
  },
  async loadStagedModel(modelId) {
    await callRunner(current => current.loadModel(modelId, stagedFiles));
    stagedFiles = {};
  },
  translateTexts: texts => callRunner(current => current.translateTexts(texts)),
};

const host = connectToHost<InputFileFunctions>(pageFunctions);
