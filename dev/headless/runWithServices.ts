import { createServices, type Services } from '@services/createServices';

import { createHeadlessEnvironment } from './headlessEnvironment';
import { hostWorkerPage } from './hostWorkerPage';
import { buildStaleAssets } from '../../scripts/assets/buildStaleAssets';
import type { SimulatedDevice } from '../adapters/simulatedDevice';

/** Starts the app's services on `dataDirectory` in Node, runs `callback`, and stops them. */
export async function runWithServices<Result>(
  dataDirectory: string,
  callback: (services: Services) => Promise<Result>,
  device?: SimulatedDevice,
): Promise<Result> {
  await buildStaleAssets();
  const services = await createServices(createHeadlessEnvironment(dataDirectory, device));
  const closeWorkerPage = hostWorkerPage(services);
  try {
    return await callback(services);
  } finally {
    await closeWorkerPage();
    await services.database.closeDatabase();
  }
}
