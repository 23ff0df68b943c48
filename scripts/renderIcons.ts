import { join } from 'node:path';

import sharp from 'sharp';

import { ACCENT_SEEDS } from '@theme/accents';

import { PROJECT_DIRECTORY } from './projectPaths';

const ASSETS_DIRECTORY = join(PROJECT_DIRECTORY, 'assets');
const ICON_SIZE_PX = 1024;
/** The mark has the padding of Android's adaptive icon, which the plain icon does not need. */
const CROP_PX = 160;

async function main(): Promise<void> {
  const mark = sharp(join(ASSETS_DIRECTORY, 'mark.svg'));
  await mark.clone().resize(ICON_SIZE_PX).toFile(join(ASSETS_DIRECTORY, 'mark.png'));
  await mark
    .resize(ICON_SIZE_PX + 2 * CROP_PX)
    .extract({ left: CROP_PX, top: CROP_PX, width: ICON_SIZE_PX, height: ICON_SIZE_PX })
    .flatten({ background: ACCENT_SEEDS.ink })
    .toFile(join(ASSETS_DIRECTORY, 'icon.png'));
}

void main();
