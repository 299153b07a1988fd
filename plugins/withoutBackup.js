const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  XML,
} = require('expo/config-plugins');
const { join } = require('node:path');

const EVERYTHING = {
  exclude: ['root', 'file', 'database', 'sharedpref'].map((domain) => ({ $: { domain, path: '.' } })),
};

// From Android 12, `allowBackup: false` no longer covers a transfer to another phone.
async function writeExtractionRules(config) {
  await XML.writeXMLAsync({
    path: join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml/no_backup.xml'),
    xml: { 'data-extraction-rules': { 'cloud-backup': EVERYTHING, 'device-transfer': EVERYTHING } },
  });
  return config;
}

function pointAtExtractionRules(config) {
  AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$['android:dataExtractionRules'] =
    '@xml/no_backup';
  return config;
}

// The database and media are under Documents, which iOS backs up unless the folder says otherwise.
function excludeDocuments(config) {
  config.modResults.contents = CodeGenerator.mergeContents({
    tag: 'hailwell-no-backup',
    src: config.modResults.contents,
    anchor: /let delegate = ReactNativeDelegate\(\)/,
    offset: 0,
    comment: '//',
    newSrc: `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)`,
  }).contents;
  return config;
}

/** Keeps customers' data out of the phone's backups. */
module.exports = (config) =>
  withPlugins(config, [
    [withDangerousMod, ['android', writeExtractionRules]],
    [withAndroidManifest, pointAtExtractionRules],
    [withAppDelegate, excludeDocuments],
  ]);
