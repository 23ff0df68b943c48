import { createHttpClient, type HttpClient } from '@api/http/httpClient';
import { openDatabase, type Database } from '@database/database';
import migrations from '@database/migrations/bundle.json';
import { logRequest } from '@database/queries/networkLog';
import type { PlatformAdapters } from '@platform/adapters';

import { createDataChanges, type DataChanges } from './dataChanges';
import { createImporter, type Importer } from './import/importer';
import { createAppLock, type AppLock } from './lock/appLock';
import { createPassageIndex, type PassageIndex } from './passageSearch/passageIndex';
import type { Preferences } from './preferences/preferences';
import { applyNetworkBlock } from './privacy/applyNetworkBlock';
import { createPublications, type Publications } from './publication/publications';
import { createReadAloud, type ReadAloud } from './readAloud/readAloud';
import { getDeviceId } from './startup/deviceId';
import { deleteOrphanedSecrets, finishPendingWipe } from './startup/wipe';
import { createSessionTracker, type SessionTracker } from './stats/sessionTracker';
import { createAssetInstaller, type AssetInstaller } from './storage/assetInstaller';
import { cleanUpStorage } from './storage/cleanUpStorage';
import { DATABASE_PATH } from './storage/paths';
import { createSecrets, type Secrets } from './storage/secrets';
import { createTaskQueue, type TaskQueue } from './tasks/taskQueue';
import { createWorkerPage, type WorkerPage } from './workerPage/workerPage';

/** What is available before the database has opened. */
export interface Environment extends PlatformAdapters {
  preferences: Preferences;
}

/** The objects that hold state. A stateless rule is a function that takes the ones it needs. */
export interface Services extends Environment {
  appLock: AppLock;
  assetInstaller: AssetInstaller;
  database: Database;
  dataChanges: DataChanges;
  httpClient: HttpClient;
  importer: Importer;
  passageIndex: PassageIndex;
  publications: Publications;
  readAloud: ReadAloud;
  secrets: Secrets;
  sessionTracker: SessionTracker;
  taskQueue: TaskQueue;
  workerPage: WorkerPage;
}

async function openLibraryDatabase(environment: Environment): Promise<Database> {
  const connection = await environment.sqlDriver.openConnection(DATABASE_PATH);
  const database = await openDatabase(connection, migrations, getDeviceId(environment));
  try {
    await cleanUpStorage(database, environment.fileSystem);
  } catch (error) {
    await database.closeDatabase();
    throw error;
  }
  return database;
}

export async function createServices(environment: Environment): Promise<Services> {
  const secrets = createSecrets(environment.secretStore);
  await finishPendingWipe(environment, secrets);
  await deleteOrphanedSecrets(environment, secrets);

  const core = {
    ...environment,
    secrets,
    appLock: await createAppLock({ ...environment, secrets }),
    assetInstaller: createAssetInstaller(environment),
    database: await openLibraryDatabase(environment),
    dataChanges: createDataChanges(),
    taskQueue: createTaskQueue(),
    workerPage: createWorkerPage(environment.fileSystem),
  };
  const library = {
    ...core,
    httpClient: applyNetworkBlock(
      createHttpClient(core, (host, purpose) => logRequest(core.database, host, purpose)),
      core.preferences,
    ),
    importer: createImporter(core),
    publications: createPublications(core),
    sessionTracker: createSessionTracker(core),
  };
  return {
    ...library,
    passageIndex: createPassageIndex(library),
    readAloud: createReadAloud(library),
  };
}
