import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { inspectBook } from '@dev/headless/inspectBook';
import { runWithServices } from '@dev/headless/runWithServices';

async function main(): Promise<void> {
  const paths = process.argv.slice(2);
  if (paths.length === 0) {
    throw new Error('Usage: npm run -s inspect -- FILE...');
  }
  const dataDirectory = mkdtempSync(join(tmpdir(), 'deckle-inspect-'));
  try {
    await runWithServices(dataDirectory, async services => {
      for (const path of paths) {
        console.log(JSON.stringify(await inspectBook(path, services)));
      }
    });
  } finally {
    rmSync(dataDirectory, { recursive: true });
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
