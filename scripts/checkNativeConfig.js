// Generates the native projects in a temporary directory, and fails unless they declare exactly the
// expected entitlements, usage texts and permissions, and meet the stores' launch and review requirements.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const PRIVACY_URL = 'https://example.com/privacy';

const EXPECTED_ENTITLEMENTS = [
  'aps-environment',
  'com.apple.developer.healthkit',
  'com.apple.developer.healthkit.access',
];

const EXPECTED_USAGE_KEYS = [
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** The app's own manifest. Gradle later merges in those of libraries, such as POST_NOTIFICATIONS. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
  'health.READ_HEALTH_DATA_IN_BACKGROUND',
  'health.READ_HYDRATION',
  'health.READ_SLEEP',
  'health.READ_STEPS',
  'health.READ_WEIGHT',
];

function generateProjects(projectDirectory) {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_PRIVACY_URL: PRIVACY_URL,
    },
    stdio: 'inherit',
  });
}

function checkProjects(projectDirectory) {
  const findMatches = (file, pattern) => [
    ...fs.readFileSync(path.join(projectDirectory, file), 'utf8').matchAll(pattern),
  ];
  const listNames = (matches) => matches.map(([, name]) => name).sort();

  assert.deepEqual(
    listNames(findMatches('ios/Sorrel/Sorrel.entitlements', /<key>(.+?)<\/key>/g)),
    EXPECTED_ENTITLEMENTS,
  );

  const usageTexts = findMatches(
    'ios/Sorrel/Info.plist',
    /<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)<\/string>/g,
  );
  // expo-dev-client adds this key for debug builds, with a build phase that strips it from a release.
  const releaseTexts = usageTexts.filter(([, key]) => key !== 'NSLocalNetworkUsageDescription');
  assert.ok(
    findMatches('ios/Sorrel.xcodeproj/project.pbxproj', /Strip Local Network Keys for Release/g).length > 0,
  );
  assert.deepEqual(listNames(releaseTexts), EXPECTED_USAGE_KEYS);
  for (const [, key, text] of releaseTexts)
    assert.match(text, /^Sorrel /, `${key} has the default text "${text}"`);

  assert.equal(
    findMatches('ios/Sorrel/Info.plist', /<string>processing<\/string>/g).length,
    1,
    'background mode',
  );
  assert.equal(
    findMatches('ios/Sorrel/Info.plist', /com\.expo\.modules\.backgroundtask\.processing/g).length,
    1,
    'background task identifier count',
  );

  const manifestFile = 'android/app/src/main/AndroidManifest.xml';
  const permissions = findMatches(
    manifestFile,
    /<uses-permission android:name="(?:android\.permission\.)?(.+?)"(.*?)\/>/g,
  );
  const requestedPermissions = permissions.filter(
    ([, , attributes]) => !attributes.includes('tools:node="remove"'),
  );
  assert.deepEqual(listNames(requestedPermissions), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(
    findMatches(manifestFile, /ACTION_SHOW_PERMISSIONS_RATIONALE/g).length,
    1,
    'Health Connect rationale intent count',
  );
  assert.deepEqual(listNames(findMatches('android/gradle.properties', /android\.minSdkVersion=(\d+)/g)), [
    '26',
  ]);
}

const readFile = (directory, file) => fs.readFileSync(path.join(directory, file), 'utf8');

/** An app that is built with the iOS 27 SDK stops at launch without it. */
function checkSceneLifecycle(projectDirectory) {
  assert.match(readFile(projectDirectory, 'ios/Sorrel/Info.plist'), /EXExpoAppSceneDelegate/);
  assert.match(readFile(projectDirectory, 'ios/Sorrel/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
}

/** Only expo-video plays in the background. The timer sounds of expo-audio need no service. */
function checkBackgroundPlayback(projectDirectory) {
  assert.match(
    readFile(projectDirectory, 'ios/Sorrel/Info.plist'),
    /UIBackgroundModes<\/key>\s*<array>(\s*<string>.*<\/string>)*?\s*<string>audio</,
  );
  const manifest = readFile(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /ExpoVideoPlaybackService/);
  assert.doesNotMatch(manifest, /AudioControlsService|AudioRecordingService/);
}

/** Each release of Expo Go runs one SDK, so the README must name the installed one. */
function checkExpoGoVersion() {
  const [sdkVersion] = require('expo/package.json').version.split('.');
  assert.match(readFile(ROOT_DIRECTORY, 'README.md'), new RegExp(`Expo Go for SDK ${sdkVersion}\\b`));
}

function checkHealthPrivacyLink(projectDirectory) {
  const mainDirectory = path.join(projectDirectory, 'android/app/src/main');
  const manifest = readFile(mainDirectory, 'AndroidManifest.xml');
  assert.match(
    manifest,
    /<activity android:name="\.PrivacyPolicyActivity".*>\s*<intent-filter>\s*<action .*ACTION_SHOW_PERMISSIONS_RATIONALE/,
  );
  assert.match(
    manifest,
    /targetActivity="\.PrivacyPolicyActivity".*>\s*<intent-filter>\s*<action .*VIEW_PERMISSION_USAGE/,
  );
  const packageDirectory = require('../app.json').expo.android.package.replaceAll('.', '/');
  assert.match(
    readFile(mainDirectory, `java/${packageDirectory}/PrivacyPolicyActivity.kt`),
    /R\.string\.privacy_policy_url/,
  );
  assert.ok(
    readFile(mainDirectory, 'res/values/strings.xml').includes(`>${PRIVACY_URL}<`),
    'privacy_policy_url',
  );
}

/** Each daily sum must return on an error, before it puts the nil dates in a dictionary. */
function checkHealthKitErrorGuards() {
  const sourceDirectory = path.join(ROOT_DIRECTORY, 'node_modules/react-native-health/RCTAppleHealthKit');
  for (const [category, method] of [
    ['Dietary', 'getWater'],
    ['Fitness', 'fitness_getStepCountOnDay'],
  ]) {
    const source = readFile(sourceDirectory, `RCTAppleHealthKit+Methods_${category}.m`);
    const methodSource = source.slice(source.indexOf(`- (void)${method}:`));
    assert.match(methodSource.split('NSDictionary *response')[0], /error != nil/, `${method} ignores errors`);
  }
}

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'sorrel-prebuild-'));
try {
  generateProjects(projectDirectory);
  checkProjects(projectDirectory);
  checkSceneLifecycle(projectDirectory);
  checkBackgroundPlayback(projectDirectory);
  checkHealthPrivacyLink(projectDirectory);
  checkHealthKitErrorGuards();
  checkExpoGoVersion();
  console.log('The native projects declare the expected entitlements, usage texts and permissions.');
} finally {
  fs.rmSync(projectDirectory, { recursive: true });
}
