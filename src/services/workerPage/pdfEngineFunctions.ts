import { toBase64 } from '@exodus/bytes/base64.js';

import type { FileSystem } from '@platform/fileSystem';
import type { PdfEngineFunctions } from '@platform/rpc/pdfFunctions';

import type { AssetInstaller } from '../storage/assetInstaller';

export interface PdfEngineDependencies {
  assetInstaller: AssetInstaller;
  fileSystem: FileSystem;
}

const FILE_NAME_PATTERN = /^[\w-]+\.\w+$/;

export function createPdfEngineFunctions({
  assetInstaller,
  fileSystem,
}: PdfEngineDependencies): PdfEngineFunctions {
  async function getEnginePath(fileName: string): Promise<string> {
    if (!FILE_NAME_PATTERN.test(fileName)) {
      throw new Error(`fileName is "${fileName}", expected a name without a directory`);
    }
    return `${await assetInstaller.installAsset('pdfjs')}/${fileName}`;
  }

  return {
    getPdfEngineScriptUri: async () => fileSystem.getUri(await getEnginePath('engine.js')),
    readPdfEngineFile: async fileName =>
      toBase64(await fileSystem.readBytes(await getEnginePath(fileName))),
  };
}
