const fs = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Writes `contents` to `filePath`, which is relative to the Android app's main source set. */
module.exports = function withAndroidFile(config, { filePath, contents }) {
  return withDangerousMod(config, [
    'android',
    (mod) => {
      const outputPath = path.join(mod.modRequest.platformProjectRoot, 'app/src/main', filePath);
      fs.mkdirSync(path.dirname(outputPath), { recursive: true });
      fs.writeFileSync(outputPath, contents);
      return mod;
    },
  ]);
};
