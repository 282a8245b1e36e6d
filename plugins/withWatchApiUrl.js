const { withXcodeProject } = require('expo/config-plugins');

/** The Apple Watch target has no JavaScript bundle, so its Info.plist reads the server's address from a build setting. */
module.exports = function withWatchApiUrl(config) {
  return withXcodeProject(config, (mod) => {
    mod.modResults.addToBuildSettings('DAYMARK_API_URL', JSON.stringify(process.env.EXPO_PUBLIC_API_URL ?? ''));
    return mod;
  });
};
