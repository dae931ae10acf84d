const { withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const { join } = require('node:path');

/** Android draws only an icon's outline in the status bar, so the launcher icon would be a blank disc. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (android) => {
      const { projectRoot, platformProjectRoot } = android.modRequest;
      await cp(
        join(projectRoot, 'assets/notification-icon.xml'),
        join(platformProjectRoot, 'app/src/main/res/drawable/ic_notification.xml'),
      );
      return android;
    },
  ]);
