import { statSync } from 'node:fs';
import { basename } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { ExternalFile } from '@platform/documentPicker';
import type { Environment } from '@services/createServices';
import { createPreferences } from '@services/preferences/preferences';

import { portableCrypto } from '../adapters/crypto';
import { createNodeAdapters } from '../adapters/node/nodeAdapters';
import { createSimulatedDevice, type SimulatedDevice } from '../adapters/simulatedDevice';

/** Creates what `createServices` needs to run in Node, without any screen. */
export function createHeadlessEnvironment(
  dataDirectory: string,
  device: SimulatedDevice = createSimulatedDevice(),
): Environment {
  const nodeAdapters = createNodeAdapters(dataDirectory);
  return {
    ...nodeAdapters,
    ...device.adapters,
    crypto: portableCrypto,
    documentPicker: {
      pickFiles: async () => [],
      pickDirectoryFiles: async () => null,
      pickOutputDirectory: async () => null,
    },
    imagePicker: { pickImage: async () => null },
    preferences: createPreferences(nodeAdapters.preferenceStore),
    viewCapture: { captureView: () => Promise.reject(new Error('Node renders no views')) },
    NativePdfView: () => null,
    WebView: () => null,
  };
}

export function describeLocalFile(path: string): ExternalFile {
  return { uri: pathToFileURL(path).href, name: basename(path), sizeBytes: statSync(path).size };
}
