import { z } from 'zod';

import type { ModelFileRole } from '@platform/rpc/translatorPage';

import type { HttpClient } from '../http/httpClient';
import { readJson } from '../http/readJson';

/** The registry that the README of mozilla/translations documents. */
export const MOZILLA_REGISTRY_URL =
  'https://storage.googleapis.com/moz-fx-translations-data--303e-prod-translations-data/db/models.json';

export interface RemotePackFile {
  role: ModelFileRole;
  url: string;
  /** Of the uncompressed content. The registry has it for the model only. */
  sha256?: string;
}

const fileSchema = z
  .object({ path: z.string(), uncompressedHash: z.string().optional() })
  .optional();

const registrySchema = z.object({
  baseUrl: z.string(),
  models: z.record(
    z.string(),
    z.array(
      z.object({
        releaseStatus: z.string().nullish(),
        files: z.object({
          model: fileSchema,
          lexicalShortlist: fileSchema,
          vocab: fileSchema,
          srcVocab: fileSchema,
          trgVocab: fileSchema,
        }),
      }),
    ),
  ),
});

/** In order of preference. The desktop models need more memory. */
const RELEASE_STATUSES = ['Release Android', 'Release', 'Release Desktop'];

/** Returns an empty list if the registry has no model for `packId`, such as `en-es`. */
export async function fetchPackFiles(
  httpClient: HttpClient,
  registryUrl: string,
  packId: string,
  signal: AbortSignal,
): Promise<RemotePackFile[]> {
  const response = await httpClient.sendRequest({
    url: registryUrl,
    purpose: 'languagePack',
    signal,
  });
  const { baseUrl, models } = await readJson(response, registrySchema);
  const candidates = models[packId] ?? [];
  const released = RELEASE_STATUSES.flatMap(status =>
    candidates.filter(model => model.releaseStatus === status),
  );
  const files = [...released, ...candidates].at(0)?.files;
  const filesByRole = [
    ['model', files?.model],
    ['shortlist', files?.lexicalShortlist],
    ['vocabulary', files?.srcVocab ?? files?.vocab],
    ['targetVocabulary', files?.trgVocab],
  ] as const;
  return filesByRole.flatMap(([role, file]) =>
    file
      ? { role, url: `${baseUrl.replace(/\/$/, '')}/${file.path}`, sha256: file.uncompressedHash }
      : [],
  );
}
