const fs = require('node:fs');
const path = require('node:path');

const withAndroidFile = require('./withAndroidFile');

/** Adds `image`, 96 pixels square, as the drawable that the notification adapter names. */
module.exports = function withNotificationIcon(config, { image }) {
  return withAndroidFile(config, {
    filePath: 'res/drawable-xxxhdpi/notification_icon.png',
    contents: fs.readFileSync(path.join(__dirname, '..', image)),
  });
};
