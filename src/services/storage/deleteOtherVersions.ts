import type { FileSystem } from '@platform/fileSystem';

/** Deletes every entry of `directory` except `currentVersion`. */
export async function deleteOtherVersions(
  fileSystem: FileSystem,
  directory: string,
  currentVersion: string,
): Promise<void> {
  for (const { name } of await fileSystem.listDirectory(directory)) {
    if (name !== currentVersion) {
      await fileSystem.deleteEntry(`${directory}/${name}`);
    }
  }
}
