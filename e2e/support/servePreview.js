const { execSync } = require('node:child_process');
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');
const INDEX_FILE = path.join(OUTPUT_DIRECTORY, 'index.html');
const SOURCE_PATHS = ['src', 'dev', 'assets', 'app.json', 'package-lock.json'];
const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.css': 'text/css' };

function getLatestChangeMs(file) {
  if (/^(dist|\.expo|node_modules)$|\.test\.tsx?$/.test(path.basename(file))) return 0;
  const stats = fs.statSync(file);
  if (!stats.isDirectory()) return stats.mtimeMs;
  return Math.max(0, ...fs.readdirSync(file).map((name) => getLatestChangeMs(path.join(file, name))));
}

function exportPreviewIfStale() {
  const sourceTimeMs = Math.max(
    ...SOURCE_PATHS.map((name) => getLatestChangeMs(path.join(ROOT_DIRECTORY, name))),
  );
  if (fs.existsSync(INDEX_FILE) && fs.statSync(INDEX_FILE).mtimeMs > sourceTimeMs) return;

  const startTime = new Date();
  execSync('npx expo export --platform web --no-minify --max-workers 2', {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
  // A file edited during the export must count as newer than it.
  fs.utimesSync(INDEX_FILE, startTime, startTime);
}

/** Serves the exported files, and index.html for every other path, since those are the app's deep links. */
function serveFile(request, response) {
  const { pathname } = new URL(request.url, 'http://localhost');
  const requestedFile = path.join(OUTPUT_DIRECTORY, path.normalize(decodeURIComponent(pathname)));
  const file = fs.statSync(requestedFile, { throwIfNoEntry: false })?.isFile() ? requestedFile : INDEX_FILE;
  response.setHeader('Content-Type', CONTENT_TYPES[path.extname(file)] ?? 'application/octet-stream');
  fs.createReadStream(file).pipe(response);
}

exportPreviewIfStale();
http.createServer(serveFile).listen(Number(process.env.PREVIEW_PORT), 'localhost');
