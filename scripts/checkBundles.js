// Exports the iOS and Android release bundles and checks what they contain.
const { execFileSync, spawnSync } = require('node:child_process');
const fs = require('node:fs');
const { availableParallelism } = require('node:os');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];
const BYTES_PER_MB = 1024 * 1024;
const MAX_BYTECODE_MB = 8;
const NON_RELEASE_SOURCE_PATTERN = /^\/?(dev|server|test|e2e)\/|\.test\.tsx?$/;
const EXPECTED_FONT_PATTERN = /^(Figtree_\d00[A-Za-z]+|Marcellus_400Regular|Ionicons)$/;
const RELEASE_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.com',
};

const readJson = (file) => JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));

function exportBundles() {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Metro's default is one worker on two cores.
  const options = ['--source-maps', '--dump-assetmap', '--max-workers', String(availableParallelism())];
  execFileSync('npx', ['expo', 'export', ...platformArguments, ...options], {
    cwd: ROOT_DIRECTORY,
    env: { ...RELEASE_SETTINGS, ...process.env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function listBundleFailures(platform) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const sizeMb = fs.statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / BYTES_PER_MB;
  const { sources } = readJson(`${bundle}.map`);
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of bytecode from ${sources.length} modules`);

  const failures = sources
    .filter((source) => NON_RELEASE_SOURCE_PATTERN.test(source))
    .map((source) => `the ${platform} bundle contains ${source}`);
  // Guards the pattern above against a change in how source paths are written.
  if (!sources.includes('/src/App.tsx')) failures.push(`the ${platform} source map lacks /src/App.tsx`);
  if (sizeMb >= MAX_BYTECODE_MB)
    failures.push(`the ${platform} bundle exceeds MAX_BYTECODE_MB ${MAX_BYTECODE_MB}`);
  return failures;
}

function listFontFailures() {
  const fontNames = Object.values(readJson('assetmap.json'))
    .filter(({ type }) => type === 'ttf')
    .map(({ name }) => name);
  console.log(`fonts: ${fontNames.join(', ')}`);
  return fontNames
    .filter((name) => !EXPECTED_FONT_PATTERN.test(name))
    .map((name) => `unexpected font ${name}`);
}

function listSettingsFailures() {
  const { status, stderr } = spawnSync('npx', ['expo', 'export', '--platform', 'ios'], {
    cwd: ROOT_DIRECTORY,
    env: { ...RELEASE_SETTINGS, ...process.env, EXPO_PUBLIC_API_URL: '' },
    encoding: 'utf8',
  });
  const isRefused = status !== 0 && stderr.includes('EXPO_PUBLIC_API_URL must be');
  return isRefused ? [] : ['an export without EXPO_PUBLIC_API_URL was not refused'];
}

// Runs first, because an export empties OUTPUT_DIRECTORY.
const settingsFailures = listSettingsFailures();
exportBundles();
const failures = [...settingsFailures, ...PLATFORMS.flatMap(listBundleFailures), ...listFontFailures()];
for (const failure of failures) console.error(failure);
process.exitCode = failures.length > 0 ? 1 : 0;
