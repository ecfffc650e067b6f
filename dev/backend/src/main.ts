import { join } from 'node:path';
import { ConfigurationError } from '@plotling/backend/config';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from '@plotling/backend/test/databaseServer';
import { startDevBackend } from './devBackend';
import { DEMO_ACCOUNTS } from './seed/demoAccounts';
import { seedDemoAccounts } from './seed/seedDemoAccounts';

async function main(): Promise<void> {
  await createDatabaseIfMissing(DEV_DATABASE_URL);
  const backend = await startDevBackend({
    environment: {
      PORT: '3000',
      MEDIA_DIRECTORY: join(import.meta.dirname, '../.data/media'),
      ...process.env,
      DATABASE_URL: DEV_DATABASE_URL,
    },
    onCodeReceived: (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
    prepareData: seedDemoAccounts,
  });

  console.log(`API:          ${backend.url}`);
  console.log(`Dev controls: ${backend.url}/dev`);
  console.log(
    `Sign in with any email address, or a demo account: ${DEMO_ACCOUNTS.map(({ email }) => email).join(', ')}`,
  );
  console.log('The sign-in code appears here and on the dev controls page.');
}

main().catch((error: unknown) => {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exit(1);
});
