import { encodePathAsUrl } from '@formats/resourcePath';
import type { PlatformAdapters } from '@platform/adapters';
import type { FileSystem } from '@platform/fileSystem';
import type { PreferenceStore } from '@platform/preferenceStore';
import type { SqlConnection } from '@platform/sqlConnection';

import { portableCrypto } from '../adapters/crypto';
import type { NodePreferenceStore } from '../adapters/node/preferenceStore';
import type { SimulatedDevice } from '../adapters/simulatedDevice';
import { getProfileFilesUrl } from '../addresses';
import { documentPicker } from './documentPicker';
import { createHttpTransport } from './httpTransport';
import { IframeWebView } from './IframeWebView';
import { connectToServer, createRemoteObject, type ServerConnection } from './serverConnection';
import { createSharingAdapters } from './sharing';

function createFileSystem(server: ServerConnection, profileName: string): FileSystem {
  const baseUrl = `${getProfileFilesUrl(profileName)}/`;
  const remote = createRemoteObject<FileSystem>(server, 'fileSystem');
  return createRemoteObject<FileSystem>(server, 'fileSystem', {
    getUri: path => baseUrl + encodePathAsUrl(path),
    async copyFromUri(sourceUri, targetPath) {
      const fileUri = sourceUri.startsWith(baseUrl)
        ? await remote.getUri(decodeURIComponent(sourceUri.slice(baseUrl.length)))
        : sourceUri;
      await remote.copyFromUri(fileUri, targetPath);
    },
  });
}

/** The interface is synchronous, so the values are read once and written through. */
async function createPreferenceStore(server: ServerConnection): Promise<PreferenceStore> {
  const remote = createRemoteObject<NodePreferenceStore>(server, 'preferenceStore');
  let values = await remote.getAllValues();
  return {
    getValue: key => values[key],
    clearValues() {
      values = {};
      remote.clearValues();
    },
    setValue(key, value) {
      values[key] = value;
      remote.setValue(key, value);
    },
  };
}

export async function createPreviewAdapters(
  profileName: string,
  device: SimulatedDevice,
): Promise<PlatformAdapters> {
  const server = connectToServer(profileName);
  const fileSystem = createFileSystem(server, profileName);
  return {
    ...device.adapters,
    ...createSharingAdapters(fileSystem, device),
    bundledAssets: createRemoteObject(server, 'bundledAssets'),
    crypto: portableCrypto,
    documentPicker,
    fileSystem,
    httpTransport: createHttpTransport(server),
    imagePicker: { pickImage: async () => (await documentPicker.pickFiles()).at(0)?.uri ?? null },
    imageResizer: createRemoteObject(server, 'imageResizer'),
    preferenceStore: await createPreferenceStore(server),
    secretStore: createRemoteObject(server, 'secretStore'),
    sqlDriver: {
      openConnection: async path =>
        createRemoteObject<SqlConnection>(server, await server.openSqlConnection(path)),
    },
    zipArchive: createRemoteObject(server, 'zipArchive'),
    WebView: IframeWebView,
  };
}
