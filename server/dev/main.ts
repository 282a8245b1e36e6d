import { fileURLToPath } from 'node:url';

import { runCommand } from '../src/runCommand';
import { closeOnSignal } from '../src/server';
import { getDevelopmentDatabaseUrl } from './database';
import { startDevServer } from './devServer';

await runCommand(async () => {
  const databaseUrl = getDevelopmentDatabaseUrl();
  const server = await startDevServer({
    databaseUrl,
    fileDirectory: process.env.FILE_STORAGE_DIRECTORY || fileURLToPath(new URL('../.data/files', import.meta.url)),
    port: Number(process.env.PORT || 3000),
    inboundSmtpPort: Number(process.env.INBOUND_SMTP_PORT || 2525),
    shouldSeed: true,
    environment: process.env,
  });
  closeOnSignal(server);

  console.log(
    [
      `API           ${server.url}`,
      `Mailbox       ${server.url}/dev/mailbox`,
      `Inbound SMTP  127.0.0.1:${server.inboundSmtpPort}`,
      'Test logins',
      ...server.testLogins.map(({ email, password, description }) => `  ${email} / ${password} (${description})`),
    ].join('\n'),
  );
});
