/** A file outside the data directory. `FileSystem.copyFromUri` reads it. */
export interface ExternalFile {
  uri: string;
  name: string;
  sizeBytes?: number;
}

export interface DocumentPicker {
  /** Returns an empty list when the user cancels. */
  pickFiles(): Promise<ExternalFile[]>;
  /** Lists a directory recursively, without hidden entries. Returns null when the user cancels. */
  pickDirectoryFiles(): Promise<ExternalFile[] | null>;
}
