const {CodeGenerator, withAppDelegate} = require('expo/config-plugins');

const BACKUP_EXCLUSION_SWIFT = `    var documentsUrl = URL.documentsDirectory
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(backupValues)`;

/**
 * Excludes the documents directory (recordings and downloads) from iCloud
 * backups at each launch. expo-file-system has no API for it.
 */
const withBackupExclusion = config =>
  withAppDelegate(config, modConfig => {
    // mergeContents is idempotent, and throws if the anchor is missing.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: BACKUP_EXCLUSION_SWIFT,
      anchor: /return super\.application\(.*didFinishLaunchingWithOptions/,
      offset: 0,
      tag: 'boliye-backup-exclusion',
      comment: '//',
    }).contents;
    return modConfig;
  });

module.exports = withBackupExclusion;
