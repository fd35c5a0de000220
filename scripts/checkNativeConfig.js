// Generates the native projects in a temporary directory, and fails unless they declare exactly the
// expected entitlements, usage texts and permissions.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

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

/** The app's own manifest. Gradle later merges in those of libraries, such as CAMERA and POST_NOTIFICATIONS. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
  'health.READ_HEALTH_DATA_IN_BACKGROUND',
  'health.READ_HYDRATION',
  'health.READ_SLEEP',
  'health.READ_STEPS',
  'health.READ_WEIGHT',
];

function generateProjects(projectDirectory) {
  for (const name of ['app.json', 'package.json', 'assets']) {
    fs.cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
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

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'sorrel-prebuild-'));
try {
  generateProjects(projectDirectory);
  checkProjects(projectDirectory);
  console.log('The native projects declare the expected entitlements, usage texts and permissions.');
} finally {
  fs.rmSync(projectDirectory, { recursive: true });
}
