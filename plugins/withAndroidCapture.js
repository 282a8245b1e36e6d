const fs = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withPlugins, withStringsXml } = require('expo/config-plugins');

const withAndroidFile = require('./withAndroidFile');

const SHORTCUT_LABELS = { shortcut_add: 'New task', shortcut_dictate: 'Dictate a task' };

const SHORTCUTS_METADATA = { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } };

const CREATE_NOTE_ACTIVITY = {
  $: {
    'android:name': '.CreateNoteActivity',
    'android:exported': 'true',
    'android:excludeFromRecents': 'true',
    'android:taskAffinity': '',
    'android:theme': '@android:style/Theme.NoDisplay',
  },
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'com.google.android.gms.actions.CREATE_NOTE' } }],
      category: [{ $: { 'android:name': 'android.intent.category.DEFAULT' } }],
      data: [{ $: { 'android:mimeType': '*/*' } }],
    },
  ],
};

/** Replaces an element of the same name, so that a repeated prebuild adds nothing. */
function upsertElement(elements = [], element) {
  return [...elements.filter(({ $ }) => $['android:name'] !== element.$['android:name']), element];
}

function withManifestEntries(config) {
  return withAndroidManifest(config, (mod) => {
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    mainActivity['meta-data'] = upsertElement(mainActivity['meta-data'], SHORTCUTS_METADATA);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.activity = upsertElement(application.activity, CREATE_NOTE_ACTIVITY);
    return mod;
  });
}

function withShortcutLabels(config) {
  return withStringsXml(config, (mod) => {
    const items = Object.entries(SHORTCUT_LABELS).map(([name, label]) => ({ $: { name }, _: label }));
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });
}

/** Adds the App Action, the launcher shortcuts and the create-note intent. Each opens a `daymark://add` link. */
module.exports = function withAndroidCapture(config) {
  const applicationId = config.android.package;
  const readTemplate = (name) =>
    fs.readFileSync(path.join(__dirname, name), 'utf8').replaceAll('APPLICATION_ID', applicationId);

  return withPlugins(config, [
    withManifestEntries,
    withShortcutLabels,
    [withAndroidFile, { filePath: 'res/xml/shortcuts.xml', contents: readTemplate('xml/shortcuts.xml') }],
    [
      withAndroidFile,
      {
        filePath: `java/${applicationId.replaceAll('.', '/')}/CreateNoteActivity.kt`,
        contents: readTemplate('kotlin/CreateNoteActivity.kt'),
      },
    ],
  ]);
};
