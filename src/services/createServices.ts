import { createHttpClient, type HttpClient } from '@api/http/httpClient';
import { openDatabase, type Database } from '@database/database';
import migrations from '@database/migrations/bundle.json';
import { logRequest } from '@database/queries/networkLog';
import type { PlatformAdapters } from '@platform/adapters';

import { createAssistantModels, type AssistantModels } from './assistant/assistantModels';
import { finishPendingRestore } from './backup/finishPendingRestore';
import { createCatalogs, type Catalogs } from './catalogs/catalogs';
import { restoreInterruptedConversions } from './conversion/conversionJobs';
import { createDataChanges, type DataChanges } from './dataChanges';
import { createDictionary, type Dictionary } from './dictionary/dictionary';
import { createHardcover, type Hardcover } from './hardcover/hardcover';
import { createImporter, type Importer } from './import/importer';
import { createAppLock, type AppLock } from './lock/appLock';
import { createNearby, type Nearby } from './nearby/nearby';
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
import { startAutomaticSync } from './sync/startAutomaticSync';
import { createSync, type Sync } from './sync/sync';
import { createTaskQueue, type TaskQueue } from './tasks/taskQueue';
import { createTranslator, type Translator } from './translation/translator';
import { createPdfEngineFunctions } from './workerPage/pdfEngineFunctions';
import { createWorkerPage, type WorkerPage } from './workerPage/workerPage';

/** What is available before the database has opened. */
export interface Environment extends PlatformAdapters {
  preferences: Preferences;
}

/** The objects that hold state. A stateless rule is a function that takes the ones it needs. */
export interface Services extends Environment {
  appLock: AppLock;
  assetInstaller: AssetInstaller;
  assistantModels: AssistantModels;
  catalogs: Catalogs;
  database: Database;
  dataChanges: DataChanges;
  hardcover: Hardcover;
  dictionary: Dictionary;
  httpClient: HttpClient;
  importer: Importer;
  nearby: Nearby;
  passageIndex: PassageIndex;
  publications: Publications;
  readAloud: ReadAloud;
  secrets: Secrets;
  sessionTracker: SessionTracker;
  sync: Sync;
  taskQueue: TaskQueue;
  translator: Translator;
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
  await finishPendingRestore(environment);
  await deleteOrphanedSecrets(environment, secrets);

  const assetInstaller = createAssetInstaller(environment);
  const pdfEngineFunctions = createPdfEngineFunctions({ ...environment, assetInstaller });
  const core = {
    ...environment,
    secrets,
    appLock: await createAppLock({ ...environment, secrets }),
    assetInstaller,
    database: await openLibraryDatabase(environment),
    dataChanges: createDataChanges(),
    taskQueue: createTaskQueue(),
    workerPage: createWorkerPage(environment.fileSystem, pdfEngineFunctions),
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
  await restoreInterruptedConversions(library);
  const passageIndex = createPassageIndex(library);
  const services = {
    ...library,
    hardcover: await createHardcover(library),
    assistantModels: createAssistantModels(library),
    dictionary: createDictionary(library),
    catalogs: createCatalogs(library),
    nearby: createNearby(library),
    passageIndex,
    translator: createTranslator(library.fileSystem),
    readAloud: createReadAloud(library),
    sync: await createSync({ ...library, passageIndex }),
  };
  startAutomaticSync(services);
  return services;
}
