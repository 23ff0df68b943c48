import { encodePathAsUrl } from '@formats/resourcePath';
import type { PlatformAdapters } from '@platform/adapters';
import type { FileSystem } from '@platform/fileSystem';
import type { PreferenceStore } from '@platform/preferenceStore';
import type { SqlConnection } from '@platform/sqlConnection';
import type { ZipArchive } from '@platform/zipArchive';

import { portableCrypto } from '../adapters/crypto';
import type { SimulatedDevice } from '../adapters/simulatedDevice';
import { getProfileFilesUrl } from '../addresses';
import { documentPicker } from './documentPicker';
import { createHttpTransport } from './httpTransport';
import { IframeWebView } from './IframeWebView';
import { PreviewPdfView } from './PreviewPdfView';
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
  const remote = createRemoteObject<PreferenceStore>(server, 'preferenceStore');
  let values = await remote.getAllValues();
  return {
    getValue: key => values[key],
    getAllValues: () => values,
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

/** RPC cannot pass the progress callback. */
function createZipArchive(server: ServerConnection): ZipArchive {
  const remote = createRemoteObject<ZipArchive>(server, 'zipArchive');
  return createRemoteObject<ZipArchive>(server, 'zipArchive', {
    createArchive: (archivePath, filePaths, { isCompressed }) =>
      remote.createArchive(archivePath, filePaths, { isCompressed }),
  });
}

export async function createPreviewAdapters(
  profileName: string,
  device: SimulatedDevice,
): Promise<PlatformAdapters> {
  const server = connectToServer(profileName);
  const fileSystem = createFileSystem(server, profileName);
  const sharingAdapters = createSharingAdapters(fileSystem, device);
  return {
    ...device.adapters,
    ...sharingAdapters,
    bundledAssets: createRemoteObject(server, 'bundledAssets'),
    crypto: portableCrypto,
    documentPicker: {
      ...documentPicker,
      // The browser's download directory stands for the picked one.
      pickOutputDirectory: async () => ({
        saveFile: path => sharingAdapters.shareSheet.shareFile(path, 'application/octet-stream'),
      }),
    },
    fileSystem,
    httpListener: createRemoteObject(server, 'httpListener'),
    httpTransport: createHttpTransport(server),
    imagePicker: { pickImage: async () => (await documentPicker.pickFiles()).at(0)?.uri ?? null },
    imageResizer: createRemoteObject(server, 'imageResizer'),
    peerDiscovery: createRemoteObject(server, 'peerDiscovery'),
    preferenceStore: await createPreferenceStore(server),
    secretStore: createRemoteObject(server, 'secretStore'),
    sqlDriver: {
      openConnection: async path =>
        createRemoteObject<SqlConnection>(server, await server.openSqlConnection(path)),
    },
    zipArchive: createZipArchive(server),
    NativePdfView: PreviewPdfView,
    WebView: IframeWebView,
  };
}
