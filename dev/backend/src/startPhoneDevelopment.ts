// Serves the production entry to a development build on a phone, against the dev backend on this computer's LAN address.
import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';

const lanAddress =
  process.env.HOST ??
  Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
if (!lanAddress)
  throw new Error(
    'No LAN address was found. Set HOST to the address at which the phone reaches this computer.',
  );

const apiUrl = `http://${lanAddress}:${process.env.PORT ?? 3000}`;

concurrently(
  [
    { name: 'backend', command: 'npm run dev:backend', env: { HOST: lanAddress, PUBLIC_URL: apiUrl } },
    {
      name: 'app',
      command: 'npm run start --workspace mobile',
      env: { EXPO_PUBLIC_API_URL: apiUrl },
      raw: true,
    },
  ],
  { killOthersOn: ['failure', 'success'] },
).result.catch(() => {
  process.exitCode = 1;
});
