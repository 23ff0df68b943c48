import assert from 'node:assert/strict';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const { Manifest } = AndroidConfig;

const EXPECTED_PERMISSIONS = ['INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE'];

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
  assert.equal(getWebViewSetting('EnableSafeBrowsing'), 'false');
  assert.equal(getWebViewSetting('MetricsOptOut'), 'true');
}

export async function assertAndroidProject(directory: string): Promise<void> {
  const manifestPath = join(directory, 'app/src/main/AndroidManifest.xml');
  const manifest = await Manifest.readAndroidManifestAsync(manifestPath);
  assertPermissions(manifest);
  assertPrivacy(manifest);
}
