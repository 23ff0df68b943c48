import { join } from 'node:path';

import { PROJECT_DIRECTORY } from '../../scripts/projectPaths';

const PREVIEW_DATA_DIRECTORY = join(PROJECT_DIRECTORY, '.preview-data');

export const PROFILES_DIRECTORY = join(PREVIEW_DATA_DIRECTORY, 'profiles');

/** Uploads and the sample template. It is emptied when the server starts. */
export const SCRATCH_DIRECTORY = join(PREVIEW_DATA_DIRECTORY, 'scratch');

/** Written at the start of each Playwright run. */
export const PRODUCTION_BUNDLE_PATH = join(PREVIEW_DATA_DIRECTORY, 'production.js');
