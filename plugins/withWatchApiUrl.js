const { withXcodeProject } = require('expo/config-plugins');

/** The Apple Watch target has no JavaScript bundle, so its Info.plist reads the server's address from a build setting. */
module.exports = function withWatchApiUrl(config) {
  return withXcodeProject(config, (mod) => {
    // Some project file parsers read `//` as a comment. Xcode expands the empty `$()` to nothing.
    const apiUrl = (process.env.EXPO_PUBLIC_API_URL ?? '').replace('//', () => '/$()/');
    mod.modResults.addBuildProperty('DAYMARK_API_URL', JSON.stringify(apiUrl));
    return mod;
  });
};
