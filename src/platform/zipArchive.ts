export interface ZipEntry {
  name: string;
  sizeBytes: number;
  isEncrypted: boolean;
}

interface ArchiveOptions {
  isCompressed: boolean;
  onProgress?(fraction: number): void;
}

export interface ZipArchive {
  /** Streams the files into a new archive. An entry has its file's name, without any directory. */
  createArchive(archivePath: string, filePaths: string[], options: ArchiveOptions): Promise<void>;
  /** Lists the file entries, without directories. */
  listEntries(archivePath: string): Promise<ZipEntry[]>;
  /** Writes each entry to `outputDirectory/<entry name>`. `entryNames` must not be empty. */
  extractEntries(archivePath: string, entryNames: string[], outputDirectory: string): Promise<void>;
}
