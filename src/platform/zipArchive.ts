export interface ZipEntry {
  name: string;
  sizeBytes: number;
  isEncrypted: boolean;
}

export interface ZipArchive {
  /** Lists the file entries, without directories. */
  listEntries(archivePath: string): Promise<ZipEntry[]>;
  /** Writes each entry to `outputDirectory/<entry name>`. `entryNames` must not be empty. */
  extractEntries(archivePath: string, entryNames: string[], outputDirectory: string): Promise<void>;
}
