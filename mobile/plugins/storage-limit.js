const { withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage holds 6 MB on Android unless told otherwise. This fits an account at its limits. */
const ANDROID_STORAGE_MB = 256;
const KEY = 'AsyncStorage_db_size_in_MB';

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((property) => property.key !== KEY),
      { type: 'property', key: KEY, value: String(ANDROID_STORAGE_MB) },
    ];
    return gradle;
  });
module.exports.ANDROID_STORAGE_MB = ANDROID_STORAGE_MB;
