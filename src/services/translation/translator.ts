import { Mutex } from 'async-mutex';

import type { FileSystem } from '@platform/fileSystem';
import {
  MODEL_FILE_ROLES,
  type ModelFileRole,
  type TranslatorPageFunctions,
} from '@platform/rpc/translatorPage';

import { getPackDirectory } from './installedPacks';
import { listRequiredPacks, type LanguagePair } from './languages';
import { TranslationError } from './translationError';
import { listSentenceRanges } from '../text/sentenceRanges';
import { createWorkerPage, type WorkerPage } from '../workerPage/workerPage';

export type PackHashes = Partial<Record<ModelFileRole, string>>;

export interface Translator {
  /** Its host unmounts the page when idle, which releases the model. */
  page: WorkerPage<TranslatorPageFunctions>;
  translateSentences(sentences: string[], pair: LanguagePair): Promise<string[]>;
  /** Rejects unless the files in `directory` match `expectedHashes` and the engine runs them. */
  verifyPack(directory: string, expectedHashes: PackHashes): Promise<void>;
}

const TRIAL_SENTENCE = '1, 2, 3.';

export function createTranslator(fileSystem: FileSystem): Translator {
  const workerPage = createWorkerPage<TranslatorPageFunctions>(fileSystem);
  const { runJob } = workerPage;
  const mutex = new Mutex();

  async function loadModel(directory: string, expectedHashes: PackHashes): Promise<void> {
    if (!(await runJob(directory, page => page.isEngineSupported()))) {
      throw new TranslationError('engine-unsupported', 'The WebView has no WebAssembly SIMD');
    }
    await runJob(directory, page => page.unloadModel());
    try {
      const fileNames = (await fileSystem.listDirectory(directory)).map(entry => entry.name);
      for (const role of MODEL_FILE_ROLES.filter(candidate => fileNames.includes(candidate))) {
        const hash = await runJob(`${directory}/${role}`, page => page.stageModelFile(role));
        if (hash !== (expectedHashes[role] ?? hash)) {
          throw new Error(`SHA-256 of ${role} is ${hash}, expected ${expectedHashes[role]}`);
        }
      }
      await runJob(directory, page => page.loadStagedModel(directory));
      // The engine reads the weights only when it first translates.
      await runJob(directory, page => page.translateTexts([TRIAL_SENTENCE]));
    } catch (cause) {
      throw new TranslationError('pack-damaged', `Model in "${directory}" failed to load`, {
        cause,
      });
    }
  }

  async function runPack(pack: LanguagePair, texts: string[]): Promise<string[]> {
    const directory = getPackDirectory(pack);
    if (!(await fileSystem.hasEntry(directory))) {
      throw new TranslationError('pack-missing', `Directory "${directory}" does not exist`);
    }
    if ((await runJob(directory, page => page.getLoadedModelId())) !== directory) {
      await loadModel(directory, {});
    }
    return runJob(directory, page => page.translateTexts(texts));
  }

  return {
    page: workerPage,
    verifyPack: (directory, expectedHashes) =>
      mutex.runExclusive(() => loadModel(directory, expectedHashes)),
    translateSentences: (sentences, pair) =>
      mutex.runExclusive(async () => {
        // The vocabularies have no soft hyphen or word joiner.
        let texts = sentences.map(sentence => sentence.replace(/[\u00ad\u2060\ufeff]/g, ''));
        for (const pack of listRequiredPacks(pair)) {
          texts = await runPack(pack, texts);
        }
        return texts;
      }),
  };
}

/** Translates sentence by sentence, and keeps the line breaks. */
export async function translatePassage(
  text: string,
  pair: LanguagePair,
  translator: Translator,
): Promise<string> {
  const ranges = listSentenceRanges(text, { startOffset: 0, endOffset: text.length }, pair.source);
  const sentences = ranges.map(range => text.slice(range.startOffset, range.endOffset));
  const translations = await translator.translateSentences(sentences, pair);
  return ranges
    .map(({ endOffset }, index) => {
      const gap = text.slice(endOffset, ranges.at(index + 1)?.startOffset);
      return translations[index] + (gap.includes('\n') ? '\n' : ' ');
    })
    .join('')
    .trim();
}
