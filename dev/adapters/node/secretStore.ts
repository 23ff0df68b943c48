import type { FileSystem } from '@platform/fileSystem';
import type { SecretStore } from '@platform/security';

function getSecretPath(key: string): string {
  if (!/^[\w.-]+$/.test(key)) {
    throw new Error(`Secret key "${key}" has a character that expo-secure-store rejects`);
  }
  return `secure-store/${key}`;
}

/** Keeps each secret in a plain file of the profile. */
export function createNodeSecretStore(fileSystem: FileSystem): SecretStore {
  return {
    async getSecret(key) {
      const path = getSecretPath(key);
      return (await fileSystem.hasEntry(path)) ? fileSystem.readText(path) : null;
    },
    setSecret: (key, value) => fileSystem.writeFile(getSecretPath(key), value),
    deleteSecret: key => fileSystem.deleteEntry(getSecretPath(key)),
  };
}
