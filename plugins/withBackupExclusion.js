const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The flag is set at every launch, because some file operations reset it.
const EXCLUSION_SWIFT = `    do {
      var documentsURL = URL.documentsDirectory
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsURL.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on the Documents directory: %@", error.localizedDescription)
    }`;

/**
 * Excludes the iOS Documents directory, which holds the database and the slip copies, from iCloud and computer
 * backups. Prebuild fails if the AppDelegate template no longer contains the anchor line.
 */
module.exports = function withBackupExclusion(config) {
    return withAppDelegate(config, (modConfig) => {
        modConfig.modResults.contents = CodeGenerator.mergeContents({
            src: modConfig.modResults.contents,
            newSrc: EXCLUSION_SWIFT,
            tag: 'slipjai-backup-exclusion',
            anchor: /let delegate = ReactNativeDelegate\(\)/,
            offset: 0,
            comment: '//',
        }).contents;
        return modConfig;
    });
};
