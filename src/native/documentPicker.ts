import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';

import { getFileExtension, isHiddenPath } from '@formats/resourcePath';
import type { DocumentPicker, ExternalFile } from '@platform/documentPicker';
import { yieldToEventLoop } from '@services/tasks/cancellation';

import { getDataUri } from './dataDirectory';

/** The last segment of a `content://` URI may be only an id. Markdown has no other signature. */
export function describeFile(file: File): ExternalFile {
  const isUnnamedMarkdown = getFileExtension(file.name) === '' && /markdown/.test(file.type);
  return { uri: file.uri, name: isUnnamedMarkdown ? `${file.name}.md` : file.name };
}

async function listFiles(directory: Directory): Promise<ExternalFile[]> {
  // Listing is synchronous, and slow through Android's Storage Access Framework.
  await yieldToEventLoop();
  const fileLists: ExternalFile[][] = [];
  for (const entry of directory.list().filter(({ name }) => !isHiddenPath(`${name}/`))) {
    fileLists.push(entry instanceof Directory ? await listFiles(entry) : [describeFile(entry)]);
  }
  return fileLists.flat();
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    // The two platforms reject with different codes, and with these words in common.
    if (String(error).includes('cancelled by the user')) {
      return null;
    }
    throw error;
  }
}

export const documentPicker: DocumentPicker = {
  async pickFiles() {
    // No MIME filter: file providers report many book formats as application/octet-stream.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
    return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, sizeBytes: size }));
  },

  async pickDirectoryFiles() {
    const directory = await pickDirectory();
    return directory && listFiles(directory);
  },

  async pickOutputDirectory() {
    const directory = await pickDirectory();
    return directory && { saveFile: path => new File(getDataUri(path)).copy(directory) };
  },
};
