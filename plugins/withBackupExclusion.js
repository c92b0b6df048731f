const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');
const withAndroidXmlResource = require('./withAndroidXmlResource');
const withAppTargetSource = require('./withAppTargetSource');

const RULES_NAME = 'data_extraction_rules';
const EXCLUSIONS = {
  exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    $: { domain, path: '.' },
  })),
};

/** From Android 12, `allowBackup="false"` does not stop a device-to-device transfer. */
function withExtractionRules(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return modConfig;
  });
}

/** Keeps the app's data out of system backups and device transfers. */
module.exports = function withBackupExclusion(config) {
  const xml = {
    'data-extraction-rules': { 'cloud-backup': EXCLUSIONS, 'device-transfer': EXCLUSIONS },
  };
  return withPlugins(config, [
    withExtractionRules,
    [withAndroidXmlResource, { name: RULES_NAME, xml }],
    [
      withAppTargetSource,
      { fileName: 'BackupExclusion.swift', launchStatement: 'excludeAppDataFromBackup()' },
    ],
  ]);
};
