import { join } from 'node:path';

export const PROJECT_DIRECTORY = join(__dirname, '..');
export const GENERATED_DIRECTORY = join(PROJECT_DIRECTORY, 'generated');
