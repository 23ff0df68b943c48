import { listBooks } from '@database/queries/books';
import type { Services } from '@services/createServices';
import { storeLocator } from '@services/publication/locators';
import { getLocatorAtProgress } from '@services/publication/progress';
import { savePosition } from '@services/reading/savePosition';
import { TEMPORARY_DIRECTORY } from '@services/storage/paths';

import { importFormatSamples } from './importFormatSamples';
import { importSamplePdf } from './importSamplePdf';
import { buildSampleBooks } from './sampleBooks';
import { seedAnnotations } from './seedAnnotations';
import { seedDiscover } from './seedDiscover';
import { seedLanguagePack } from './seedLanguagePack';
import { seedReadingHistory } from './seedReadingHistory';
import { seedShelves } from './seedShelves';

/** In the order in which they were read, so the last one is offered under Continue reading. */
const PROGRESS_BY_TITLE = {
  'A Winter Count': 1,
  'The Slow Orbit': 0.2,
  'Rag and Water': 0.45,
  'The Last Pear': 1,
  'Night Train to Orsova': 0.36,
  'The Keeper of Skerry Light': 0.68,
  'Moby-Dick': 0.122,
};

async function importSampleBooks({ fileSystem, importer }: Services): Promise<void> {
  for (const { fileName, bytes } of buildSampleBooks()) {
    const path = `${TEMPORARY_DIRECTORY}/${fileName}`;
    await fileSystem.writeFile(path, bytes);
    await importer.importSingleFile({ uri: fileSystem.getUri(path), name: fileName });
  }
}

async function seedReadingPositions({ database, publications }: Services): Promise<void> {
  const books = await listBooks(database);
  for (const [title, progress] of Object.entries(PROGRESS_BY_TITLE)) {
    const book = books.find(candidate => candidate.title === title)!;
    const publication = await publications.openPublication(book);
    const texts = await publication.loadSectionTexts();
    const { sectionIndex, offset } = getLocatorAtProgress(publication.getIndex(), progress);
    const paragraphStart = texts[sectionIndex].lastIndexOf('\n', offset - 2) + 1;
    const locator = await storeLocator(publication, { sectionIndex, offset: paragraphStart });
    await savePosition(database, book.id, locator, progress);
  }
}

export async function seedSampleProfile(services: Services): Promise<void> {
  await importFormatSamples(services);
  await importSamplePdf(services);
  await importSampleBooks(services);
  await seedReadingPositions(services);
  await seedShelves(services);
  await seedLanguagePack(services);
  await seedDiscover(services);
  await seedAnnotations(services);
  await seedReadingHistory(services);
}
