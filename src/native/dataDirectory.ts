import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { encodePathAsUrl } from '@formats/resourcePath';

const FILE_SCHEME = 'file://';
const DATA_DIRECTORY_URI = Paths.join(Paths.document, 'deckle');

// Paths.join leaves characters such as [ and | unescaped, which java.net.URI rejects.
export function getDataUri(path: string): string {
  return `${DATA_DIRECTORY_URI}/${encodePathAsUrl(path)}`;
}

/** For libraries that take a path and would not decode a URI. */
export function getAbsolutePath(path: string): string {
  return decodeURIComponent(getDataUri(path).slice(FILE_SCHEME.length));
}

/** Creates the data directory and excludes it from iCloud. Android's backup is off in the manifest. */
export async function prepareDataDirectory(): Promise<void> {
  new Directory(DATA_DIRECTORY_URI).create({ idempotent: true });
  if (Platform.OS === 'ios') {
    // The library prepends the scheme and parses the result as a URL, so it must stay encoded.
    await ReactNativeBlobUtil.ios.excludeFromBackupKey(
      DATA_DIRECTORY_URI.slice(FILE_SCHEME.length),
    );
  }
}
