const { withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const path = require('node:path');

/** Adds the drawable that src/native/notifier.ts names. notifee has no config plugin. */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, ['android', copyIcon]);
};

async function copyIcon(config) {
  const { projectRoot, platformProjectRoot } = config.modRequest;
  await cp(
    path.join(projectRoot, 'assets/images/notification-icon.xml'),
    path.join(platformProjectRoot, 'app/src/main/res/drawable/notification_icon.xml'),
  );
  return config;
}
