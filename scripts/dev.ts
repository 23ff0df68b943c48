import concurrently from 'concurrently';

import { PREVIEW_PORT } from '@dev/addresses';

import { buildStaleAssets } from './assets/buildStaleAssets';

async function main(): Promise<void> {
  await buildStaleAssets();
  const { result } = concurrently(
    [
      {
        name: 'metro',
        command: `expo start --dev-client --port ${PREVIEW_PORT}`,
        env: { EXPO_PUBLIC_FOLDER: 'dev/public', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
      },
      { name: 'server', command: 'tsx dev/server/main.ts' },
    ],
    { killOthersOn: ['failure', 'success'], raw: true },
  );
  await result.catch(() => process.exit(1));
}

void main();
