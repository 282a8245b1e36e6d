// Starts the server's development entry and the app's browser preview. When either ends, so does the other.
import { existsSync } from 'node:fs';

import concurrently from 'concurrently';

const serverPort = process.env.PORT ?? '3000';
const previewPort = process.env.PREVIEW_PORT ?? '8081';

if (!existsSync('server/node_modules')) {
  console.error('The server’s packages are missing: run npm ci --prefix server');
  process.exit(1);
}

console.log(
  `App preview: http://localhost:${previewPort} (use a phone-sized window; a private window is a second device)`,
);
console.log(`Watch preview: http://localhost:${previewPort}/?watch=round`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev --prefix server', prefixColor: 'green' },
    {
      name: 'app',
      command: `expo start dev --web --localhost --port ${previewPort}`,
      prefixColor: 'blue',
      env: {
        BROWSER: 'none',
        EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? `http://localhost:${serverPort}`,
      },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefix: 'name' },
);

result.catch(() => {
  process.exitCode = 1;
});
