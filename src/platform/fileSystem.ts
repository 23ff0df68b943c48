export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
}

/**
 * Every path is relative to the app's data directory and uses `/`, because the absolute location
 * changes when iOS updates the app. A write creates missing parent directories and replaces an
 * existing file.
 */
export interface FileSystem {
  /** Returns the URI from which an image view or a WebView loads `path`. */
  getUri(path: string): string;
  hasEntry(path: string): Promise<boolean>;
  /** Returns the size of a file, or the total size of a directory's files. */
  getSizeBytes(path: string): Promise<number>;
  getFreeSpaceBytes(): Promise<number>;
  /** Returns an empty list for a missing directory. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  readText(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Returns the SHA-256 in hexadecimal. The file is streamed outside the JavaScript thread. */
  hashFile(path: string): Promise<string>;
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  /** Appends to a file that exists. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Like `appendBytes`. The bytes are decoded outside JavaScript. */
  appendBase64(path: string, base64: string): Promise<void>;
  /** Copies a file from outside the data directory, such as a `content://` URI. */
  copyFromUri(sourceUri: string, targetPath: string): Promise<void>;
  /** Moves a file or a directory. Replacing an existing target is not atomic. */
  moveEntry(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file, or a directory recursively. A missing entry is not an error. */
  deleteEntry(path: string): Promise<void>;
  /** Empties the cache directory in which libraries leave copies, outside the data directory. */
  clearSystemCache(): Promise<void>;
}
