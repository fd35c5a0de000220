const { concurrently } = require('concurrently');

const serverPort = process.env.PORT ?? '4000';
const previewPort = process.env.PREVIEW_PORT ?? '8081';

// `raw` leaves the terminal attached, which Expo needs for its QR code and keyboard shortcuts.
const { result } = concurrently(
  [
    { command: 'npm run --silent dev --prefix server', env: { PORT: serverPort } },
    {
      command: `expo start dev --port ${previewPort} ${process.argv.slice(2).join(' ')}`,
      env: { EXPO_PUBLIC_SERVER_PORT: serverPort },
    },
  ],
  { raw: true, killOthersOn: ['failure', 'success'] },
);
result.catch(() => {
  process.exitCode = 1;
});
