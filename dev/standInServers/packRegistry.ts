import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import express, { type Express } from 'express';

import { MOZILLA_REGISTRY_URL } from '@api/languagePacks/packRegistry';

import { PROJECT_DIRECTORY } from '../../scripts/projectPaths';

const PACK_DIRECTORY = join(PROJECT_DIRECTORY, 'test/fixtures/translation-pack');

export const SYNTHETIC_PACK_PATHS = {
  model: join(PACK_DIRECTORY, 'model.bin.gz'),
  shortlist: join(PACK_DIRECTORY, 'lex.bin.gz'),
  vocabulary: join(PACK_DIRECTORY, 'vocab.spm.gz'),
};

function createEntry(uncompressedHash: string): object {
  return {
    releaseStatus: 'Release',
    files: {
      model: { path: 'model.bin.gz', uncompressedHash },
      lexicalShortlist: { path: 'lex.bin.gz' },
      vocab: { path: 'vocab.spm.gz' },
    },
  };
}

/** Serves the synthetic pack as `en-es` and `fr-en`, and with a wrong hash as `en-de`. */
export function createPackRegistryApp(): Express {
  const { origin, pathname } = new URL(MOZILLA_REGISTRY_URL);
  const modelBytes = gunzipSync(readFileSync(SYNTHETIC_PACK_PATHS.model));
  const entry = createEntry(createHash('sha256').update(modelBytes).digest('hex'));
  const models = { 'en-es': [entry], 'fr-en': [entry], 'en-de': [createEntry('0'.repeat(64))] };
  return express()
    .get(
      pathname,
      (_request, response) => void response.json({ baseUrl: `${origin}/pack`, models }),
    )
    .use('/pack', express.static(PACK_DIRECTORY));
}
