import type { PlatformAdapters } from '@platform/adapters';
import type { ExternalFile } from '@platform/documentPicker';
import type { FileSystem } from '@platform/fileSystem';

import type { DataChanges } from '../dataChanges';
import { AssistantError } from './assistantError';
import { MODELS_DIRECTORY } from '../storage/paths';
import { runInTemporaryDirectory } from '../storage/temporaryDirectory';

export interface ModelFile {
  name: string;
  path: string;
  sizeBytes: number;
}

interface ModelFileDependencies extends Pick<PlatformAdapters, 'crypto' | 'fileSystem'> {
  dataChanges: DataChanges;
}

const GGUF_SIGNATURE = 'GGUF';

/** The system terminates an app that uses much more than a third of the memory. */
const RECOMMENDATIONS = [
  { minMemoryBytes: 7e9, parameterBillions: 3, sizeBytes: 2e9 },
  { minMemoryBytes: 5e9, parameterBillions: 2, sizeBytes: 1.3e9 },
  { minMemoryBytes: 3.5e9, parameterBillions: 1, sizeBytes: 8e8 },
  { minMemoryBytes: 0, parameterBillions: 0.5, sizeBytes: 4e8 },
];

/** Returns the largest 4-bit model that suits a phone with `memorySizeBytes` of memory. */
export function getModelRecommendation(memorySizeBytes: number | null): {
  parameterBillions: number;
  sizeBytes: number;
} {
  return RECOMMENDATIONS.filter(
    ({ minMemoryBytes }) => (memorySizeBytes ?? 0) >= minMemoryBytes,
  )[0];
}

export async function findModelFile(fileSystem: FileSystem): Promise<ModelFile | null> {
  const name = (await fileSystem.listDirectory(MODELS_DIRECTORY)).at(0)?.name;
  if (!name) {
    return null;
  }
  const path = `${MODELS_DIRECTORY}/${name}`;
  return { name, path, sizeBytes: await fileSystem.getSizeBytes(path) };
}

/** Replaces the imported model. A rejected file leaves the previous one in place. */
export async function importModelFile(
  { uri, name, sizeBytes = 0 }: ExternalFile,
  dependencies: ModelFileDependencies,
): Promise<void> {
  const { dataChanges, fileSystem } = dependencies;
  if (sizeBytes > (await fileSystem.getFreeSpaceBytes())) {
    throw new AssistantError('no-space', `sizeBytes ${sizeBytes} exceeds the free space`);
  }
  await runInTemporaryDirectory(dependencies, async directory => {
    const path = `${directory}/${name.replace(/[^\w.-]|^\./g, '_')}`;
    await fileSystem.copyFromUri(uri, path);
    const signature = String.fromCharCode(
      ...(await fileSystem.readRange(path, 0, GGUF_SIGNATURE.length)),
    );
    if (signature !== GGUF_SIGNATURE) {
      throw new AssistantError(
        'not-gguf',
        `File signature is "${signature}", expected "${GGUF_SIGNATURE}"`,
      );
    }
    await fileSystem.moveEntry(directory, MODELS_DIRECTORY);
  });
  dataChanges.notifyChange('assistantModels');
}

export async function deleteModelFile(
  { path }: ModelFile,
  { dataChanges, fileSystem }: ModelFileDependencies,
): Promise<void> {
  await fileSystem.deleteEntry(path);
  dataChanges.notifyChange('assistantModels');
}
