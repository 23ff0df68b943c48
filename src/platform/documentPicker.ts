/** A file outside the data directory. `FileSystem.copyFromUri` reads it. */
export interface ExternalFile {
  uri: string;
  name: string;
  sizeBytes?: number;
}

interface OutputDirectory {
  /** Copies the file at a `FileSystem` path into the directory, under the same name. */
  saveFile(path: string): Promise<void>;
}

export interface DocumentPicker {
  /** Returns an empty list when the user cancels. */
  pickFiles(): Promise<ExternalFile[]>;
  /** Lists a directory recursively, without hidden entries. Returns null when the user cancels. */
  pickDirectoryFiles(): Promise<ExternalFile[] | null>;
  /** Returns null when the user cancels. */
  pickOutputDirectory(): Promise<OutputDirectory | null>;
}
