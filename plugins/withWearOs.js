const { AndroidConfig, withAndroidManifest, withAndroidStyles, withPlugins } = require('expo/config-plugins');

const WATCH_FEATURE = 'android.hardware.type.watch';

function withWatchManifest(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const otherFeatures = (manifest['uses-feature'] ?? []).filter(({ $ }) => $['android:name'] !== WATCH_FEATURE);
    manifest['uses-feature'] = [...otherFeatures, { $: { 'android:name': WATCH_FEATURE } }];

    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'com.google.android.wearable.standalone',
      'true',
    );
    return mod;
  });
}

/** An AppCompat theme has neither the black window nor the swipe to dismiss that Wear OS apps have. */
function withWatchTheme(config) {
  const items = { 'android:windowBackground': '@android:color/black', 'android:windowSwipeToDismiss': 'true' };
  return withAndroidStyles(config, (mod) => {
    const parent = AndroidConfig.Styles.getAppThemeGroup();
    for (const [name, value] of Object.entries(items)) {
      mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, { add: true, parent, name, value });
    }
    return mod;
  });
}

/** Makes the Android app a standalone Wear OS app. */
module.exports = function withWearOs(config) {
  return withPlugins(config, [withWatchManifest, withWatchTheme]);
};
