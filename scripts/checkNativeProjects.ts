// Generates the native projects of the phone and the watch in a temporary directory, and asserts what the config
// plugins must have written. It compiles nothing, and needs neither Apple's nor Google's SDK.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const API_URL = 'https://api.daymark.example';
const PREBUILD_INPUTS = [
  'app.json',
  'package.json',
  'assets',
  'plugins',
  'targets',
  'watch/app.json',
  'watch/package.json',
];

const matchPermission = (name: string) => `<uses-permission android:name="android.permission.${name}"/>`;
/** Expo's default strings start with "Allow". */
const matchUsageString = (name: string) => new RegExp(`<key>NS${name}UsageDescription</key>\\s*<string>Daymark `);

/** What each generated file must contain. An empty list requires only that the file exists. */
const EXPECTED_CONTENTS: Record<string, (string | RegExp)[]> = {
  'ios/Daymark/Info.plist': [
    ...['Calendars', 'CalendarsFullAccess', 'Camera', 'Microphone', 'PhotoLibrary', 'SpeechRecognition'].map(
      matchUsageString,
    ),
    '<string>daymark</string>',
    '<string>app.daymark.mobile</string>',
    '<string>daymark://add</string>',
    /<key>UIBackgroundModes<\/key>[^]*<string>processing<\/string>/,
    'BGTaskSchedulerPermittedIdentifiers',
  ],
  'ios/Daymark/Daymark.entitlements': [
    'com.apple.developer.siri',
    'com.apple.developer.usernotifications.time-sensitive',
    'group.app.daymark.mobile',
  ],
  'ios/Daymark/AddTaskIntent.swift': ['AppShortcutsProvider'],
  'ios/Daymark.xcodeproj/project.pbxproj': [
    'AddTaskIntent.swift in Sources',
    'app.daymark.mobile.share-extension',
    'app.daymark.mobile.watchkitapp',
    'SDKROOT = watchos',
    'Embed Watch Content',
    'DAYMARK_API_URL = "https:/$()/api.daymark.example"',
  ],
  'android/app/src/main/AndroidManifest.xml': [
    ...['POST_NOTIFICATIONS', 'READ_CALENDAR', 'RECORD_AUDIO', 'SCHEDULE_EXACT_ALARM', 'WRITE_CALENDAR'].map(
      matchPermission,
    ),
    'android:scheme="daymark"',
    'android:scheme="app.daymark.mobile"',
    // expo-share-intent delivers the text of no other type.
    /android.intent.action.SEND"\/>\s*<data android:mimeType="text\/plain"/,
    'com.google.android.gms.actions.CREATE_NOTE',
    '@xml/shortcuts',
  ],
  'android/app/src/main/java/app/daymark/mobile/CreateNoteActivity.kt': ['package app.daymark.mobile'],
  'android/app/src/main/java/app/daymark/mobile/MainActivity.kt': [/setDataAndType\(null, null\)[^]*super\.onCreate/],
  'android/app/src/main/res/xml/shortcuts.xml': ['actions.intent.CREATE_THING', 'app.daymark.mobile.MainActivity'],
  'android/app/src/main/res/values/strings.xml': ['shortcut_add', 'shortcut_dictate', /supportsRTL[^>]*>false</],
  'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png': [],
  'android/gradle.properties': ['@notifee/react-native/android/libs'],
  'watch/android/app/src/main/AndroidManifest.xml': [
    matchPermission('INTERNET'),
    '<uses-feature android:name="android.hardware.type.watch"/>',
    'android:name="com.google.android.wearable.standalone" android:value="true"',
  ],
  'watch/android/app/src/main/res/values/styles.xml': ['android:windowSwipeToDismiss'],
};

function runPrebuild(projectDirectory: string): void {
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_PUBLIC_API_URL: API_URL },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function listFailures(rootDirectory: string): string[] {
  return Object.entries(EXPECTED_CONTENTS).flatMap(([filePath, patterns]) => {
    const absolutePath = path.join(rootDirectory, filePath);
    if (!existsSync(absolutePath)) return [`${filePath} was not generated`];
    const contents = readFileSync(absolutePath, 'utf8');
    return patterns
      .filter((pattern) => !(typeof pattern === 'string' ? contents.includes(pattern) : pattern.test(contents)))
      .map((pattern) => `${filePath} does not contain ${pattern}`);
  });
}

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'daymark-prebuild-'));
try {
  for (const input of PREBUILD_INPUTS) cpSync(input, path.join(rootDirectory, input), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(rootDirectory, 'node_modules'));
  runPrebuild(rootDirectory);
  runPrebuild(path.join(rootDirectory, 'watch'));

  const failures = listFailures(rootDirectory);
  if (failures.length > 0) throw new Error(failures.join('\n'));
  console.log(`Native projects: ${Object.keys(EXPECTED_CONTENTS).length} generated files have the expected contents`);
} finally {
  rmSync(rootDirectory, { recursive: true });
}
