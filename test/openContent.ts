import { importTestFile, openTestBook, startServices } from './services';

/** Imports and opens a file with the given content, and reads all of its text. */
export async function openContent(name: string, content: string | Uint8Array) {
  const opened = await openTestBook({ name, bytes: Buffer.from(content) });
  const texts = await opened.publication.loadSectionTexts();
  const { tableOfContents } = opened.publication.structure;
  return {
    ...opened,
    texts,
    lines: texts.join('').trimEnd().split('\n'),
    /** Each title is indented by two spaces per level. */
    contents: tableOfContents.map(({ title, depth }) => '  '.repeat(depth) + title),
  };
}

export async function importContent(name: string, content: string | Uint8Array) {
  return importTestFile(await startServices(), { name, bytes: Buffer.from(content) });
}
