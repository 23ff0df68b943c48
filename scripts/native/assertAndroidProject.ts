import assert from 'node:assert/strict';
import { dirname, join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const { Manifest } = AndroidConfig;

const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
];
const EXPECTED_MIME_TYPES = [
  'application/epub+zip',
  'application/pdf',
  'application/octet-stream',
  'application/vnd.amazon.mobi8-ebook',
  'application/vnd.comicbook+zip',
  'application/vnd.comicbook-rar',
  'application/x-fictionbook+xml',
  'application/x-mobipocket-ebook',
  'application/zip',
  'text/markdown',
  'text/plain',
];

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

function assertPermissions({ manifest }: AndroidManifest): void {
  const permissions = (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), EXPECTED_PERMISSIONS);
}

function assertPrivacy(manifest: AndroidManifest): void {
  const application = Manifest.getMainApplicationOrThrow(manifest);
  const getWebViewSetting = (name: string): string | null =>
    Manifest.getMainApplicationMetaDataValue(manifest, `android.webkit.WebView.${name}`);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  assert.equal(application.$['android:usesCleartextTraffic'], 'true');
  assert.equal(getWebViewSetting('EnableSafeBrowsing'), 'false');
  assert.equal(getWebViewSetting('MetricsOptOut'), 'true');
}

function assertIntentFilters(manifest: AndroidManifest): void {
  const filters = Manifest.getMainActivityOrThrow(manifest)['intent-filter'] ?? [];
  for (const action of ['VIEW', 'SEND', 'SEND_MULTIPLE']) {
    const mimeTypes = filters
      .filter(filter => filter.action?.[0].$['android:name'] === `android.intent.action.${action}`)
      .flatMap(filter => filter.data ?? [])
      .map(({ $ }) => $['android:mimeType']);
    const missingTypes = EXPECTED_MIME_TYPES.filter(type => !mimeTypes.includes(type));
    assert.deepEqual(missingTypes, [], `${action} filter lacks ${missingTypes}`);
  }
}

/** Gradle merges the service into the app's manifest from the library's. */
async function assertPlaybackService(): Promise<void> {
  const libraryDirectory = dirname(require.resolve('expo-media-control/package.json'));
  const { manifest } = await Manifest.readAndroidManifestAsync(
    join(libraryDirectory, 'android/src/main/AndroidManifest.xml'),
  );
  const [service] = manifest.application?.[0].service ?? [];
  assert.equal(service.$['android:foregroundServiceType'], 'mediaPlayback');
}

export async function assertAndroidProject(directory: string): Promise<void> {
  const manifestPath = join(directory, 'app/src/main/AndroidManifest.xml');
  const manifest = await Manifest.readAndroidManifestAsync(manifestPath);
  assertPermissions(manifest);
  assertPrivacy(manifest);
  await assertPlaybackService();
  assertIntentFilters(manifest);
}
