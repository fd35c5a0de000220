const { spawnSync } = require('node:child_process');
const { concurrently } = require('concurrently');

const serverPort = process.env.PORT || '4000';
const previewPort = process.env.PREVIEW_PORT || '8081';

// The server's file watcher outlives a failed start, so an unreachable database must fail here.
const { status } = spawnSync('npm run --silent db:prepare --prefix server', {
  shell: true,
  stdio: 'inherit',
});
if (status !== 0) process.exit(1);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev --prefix server', env: { PORT: serverPort } },
    {
      name: 'expo',
      command: `expo start dev --port ${previewPort} ${process.argv.slice(2).join(' ')}`,
      env: { EXPO_PUBLIC_SERVER_PORT: serverPort },
      // Only Expo inherits stdin: the server's watcher would consume its keyboard shortcuts.
      raw: true,
    },
  ],
  { killOthersOn: ['failure', 'success'], successCondition: 'first' },
);

result.catch(() => {
  process.exitCode = 1;
});
