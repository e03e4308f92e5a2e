const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// A debug build keeps both permissions to reach Metro. The Play Store app does a purchase's networking.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove"/>
</manifest>
`;

// An include rule excludes every other file: scripts and settings are backed up, and takes never are.
const BACKUP_RULE = '<include domain="file" path="preferences.db"/>';

const CONTENTS_BY_SOURCE_PATH = {
  'release/AndroidManifest.xml': RELEASE_MANIFEST,
  'main/res/xml/backup_rules.xml': `<full-backup-content>${BACKUP_RULE}</full-backup-content>\n`,
  'main/res/xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${BACKUP_RULE}</cloud-backup>
  <device-transfer>${BACKUP_RULE}</device-transfer>
</data-extraction-rules>
`,
};

async function writeSourceFiles(config) {
  for (const [sourcePath, contents] of Object.entries(CONTENTS_BY_SOURCE_PATH)) {
    const filePath = path.join(config.modRequest.platformProjectRoot, 'app/src', sourcePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, contents);
  }
  return config;
}

function setBackupRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/** Removes network access from release builds, and takes from device backups. */
module.exports = function withAndroidPrivacy(config) {
  return withDangerousMod(withAndroidManifest(config, setBackupRules), [
    'android',
    writeSourceFiles,
  ]);
};
