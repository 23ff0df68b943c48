import { createServices, type Environment, type Services } from '../createServices';
import { BOOKS_DIRECTORY, DAMAGED_DATABASES_DIRECTORY, DATABASE_DIRECTORY } from '../storage/paths';

export function archiveDamagedDatabase({ fileSystem }: Environment): Promise<void> {
  return fileSystem.moveEntry(DATABASE_DIRECTORY, `${DAMAGED_DATABASES_DIRECTORY}/${Date.now()}`);
}

/**
 * Moves the unreadable database aside without deleting it, starts with a new one, and queues an
 * import of the stored book files.
 */
export async function rebuildLibrary(environment: Environment): Promise<Services> {
  const { fileSystem } = environment;
  await archiveDamagedDatabase(environment);
  const services = await createServices(environment);

  const entries = await fileSystem.listDirectory(BOOKS_DIRECTORY);
  void services.importer.importFiles(
    entries.map(({ name }) => ({ name, uri: fileSystem.getUri(`${BOOKS_DIRECTORY}/${name}`) })),
  );
  return services;
}
