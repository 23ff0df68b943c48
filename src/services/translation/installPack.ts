import { sum } from 'lodash-es';

import type { HttpClient } from '@api/http/httpClient';
import { fetchPackFiles } from '@api/languagePacks/packRegistry';
import type { PlatformAdapters } from '@platform/adapters';
import type { ExternalFile } from '@platform/documentPicker';
import type { ModelFileRole } from '@platform/rpc/translatorPage';

import type { DataChanges } from '../dataChanges';
import { getPackDirectory } from './installedPacks';
import { getPackId, PIVOT_LANGUAGE, TRANSLATION_LANGUAGES, type LanguagePair } from './languages';
import { TranslationError } from './translationError';
import type { PackHashes, Translator } from './translator';
import { LANGUAGE_PREFERENCES } from '../preferences/languagePreferences';
import type { Preferences } from '../preferences/preferences';
import { runInTemporaryDirectory } from '../storage/temporaryDirectory';
import type { TaskContext } from '../tasks/taskQueue';

interface InstallDependencies extends Pick<PlatformAdapters, 'crypto' | 'fileSystem'> {
  dataChanges: DataChanges;
  httpClient: HttpClient;
  preferences: Preferences;
  translator: Translator;
}

/** The median of Mozilla's packs. The exact size is unknown until the host is contacted. */
export const TYPICAL_PACK_SIZE_BYTES = 25_000_000;

const MAX_FILE_SIZE_BYTES = 200_000_000;
const REQUIRED_ROLES: ModelFileRole[] = ['model', 'shortlist', 'vocabulary'];

const FILE_NAME_PATTERNS: [ModelFileRole, RegExp][] = [
  ['model', /^model.*\.bin/i],
  ['shortlist', /^lex/i],
  ['vocabulary', /^(src)?vocab/i],
  ['targetVocabulary', /^trgvocab/i],
];

/** `writeFiles` fills a temporary directory, which becomes the pack only once it is verified. */
async function installPack(
  pack: LanguagePair,
  writeFiles: (directory: string) => Promise<PackHashes>,
  dependencies: InstallDependencies,
): Promise<void> {
  const { dataChanges, fileSystem, translator } = dependencies;
  await runInTemporaryDirectory(dependencies, async directory => {
    await translator.verifyPack(directory, await writeFiles(directory));
    await fileSystem.moveEntry(directory, getPackDirectory(pack));
  });
  dataChanges.notifyChange('languagePacks');
}

export async function downloadPack(
  pack: LanguagePair,
  { signal, reportProgress }: TaskContext,
  dependencies: InstallDependencies,
): Promise<void> {
  const { fileSystem, httpClient, preferences } = dependencies;
  const { registryUrl } = preferences.getPreference(LANGUAGE_PREFERENCES);
  const files = await fetchPackFiles(httpClient, registryUrl, getPackId(pack), signal);
  if (files.length === 0) {
    throw new TranslationError(
      'pack-unpublished',
      `The registry has no model "${getPackId(pack)}"`,
    );
  }

  const options = { purpose: 'languagePack', maxSizeBytes: MAX_FILE_SIZE_BYTES, signal } as const;
  const fileSizes = await Promise.all(
    files.map(async ({ url }) => {
      const response = await httpClient.sendRequest({ ...options, url, method: 'HEAD' });
      await response.readBytes();
      return Number(response.headers['content-length'] ?? 0);
    }),
  );
  const totalCount = sum(fileSizes);
  if (totalCount > (await fileSystem.getFreeSpaceBytes())) {
    throw new TranslationError('no-space', `Pack size ${totalCount} exceeds the free space`);
  }

  async function downloadFiles(directory: string): Promise<PackHashes> {
    for (const [index, { role, url }] of files.entries()) {
      const response = await httpClient.sendRequest({ ...options, url });
      await response.saveToFile(`${directory}/${role}`, receivedBytes =>
        reportProgress({
          completedCount: sum(fileSizes.slice(0, index)) + receivedBytes,
          totalCount,
        }),
      );
    }
    return Object.fromEntries(files.map(({ role, sha256 }) => [role, sha256]));
  }
  await installPack(pack, downloadFiles, dependencies);
}

/** Reads the languages from Mozilla's file names, such as `model.enes.intgemm.alphas.bin`. */
export function inferPackLanguages(files: ExternalFile[]): LanguagePair | null {
  const packs = TRANSLATION_LANGUAGES.flatMap(language => [
    { source: PIVOT_LANGUAGE, target: language },
    { source: language, target: PIVOT_LANGUAGE },
  ]);
  return (
    packs.find(({ source, target }) =>
      files.some(file => file.name.includes(`.${source}${target}.`)),
    ) ?? null
  );
}

export async function importPack(
  { pack, files }: { pack: LanguagePair; files: ExternalFile[] },
  dependencies: InstallDependencies,
): Promise<void> {
  async function copyFiles(directory: string): Promise<PackHashes> {
    for (const [role, pattern] of FILE_NAME_PATTERNS) {
      const matches = files.filter(file => pattern.test(file.name));
      if (matches.length === 1) {
        await dependencies.fileSystem.copyFromUri(matches[0].uri, `${directory}/${role}`);
      } else if (matches.length > 1 || REQUIRED_ROLES.includes(role)) {
        throw new TranslationError(
          'pack-incomplete',
          `Found ${matches.length} ${role} files, expected 1`,
        );
      }
    }
    return {};
  }
  await installPack(pack, copyFiles, dependencies);
}
