const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const WEBVIEW_METADATA = {
  'android.webkit.WebView.EnableSafeBrowsing': 'false',
  'android.webkit.WebView.MetricsOptOut': 'true',
};

// From Android 12, allowBackup="false" no longer covers device-to-device transfer.
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map(domain => `<exclude domain="${domain}" path="." />`)
  .join('');
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS}</cloud-backup>
  <device-transfer>${EXCLUSIONS}</device-transfer>
</data-extraction-rules>
`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withExtractionRulesFile = config =>
  withDangerousMod(config, [
    'android',
    async modConfig => {
      const directory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(join(directory, 'data_extraction_rules.xml'), EXTRACTION_RULES);
      return modConfig;
    },
  ]);

/**
 * Turns off the WebView's reports to Google, and every system copy of the app's data.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = config =>
  withAndroidManifest(withExtractionRulesFile(config), modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    for (const [name, value] of Object.entries(WEBVIEW_METADATA)) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
    }
    return modConfig;
  });
