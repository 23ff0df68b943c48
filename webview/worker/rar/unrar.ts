import { getUnrar } from 'node-unrar-js/esm/js/unrar.singleton';
import wasmBinary from 'node-unrar-js/esm/js/unrar.wasm';

// node-unrar-js's public API needs the whole archive in memory. These are the types of the
// WebAssembly binding under it, which is why package.json pins its version.

export const UNRAR_ERROR_CODES = { endOfArchive: 10, missingPassword: 22 };
export const ARCHIVE_FLAGS = { solid: 0x08, encryptedHeaders: 0x80 };
export const ENTRY_FLAGS = { encrypted: 0x04, directory: 0x20 };
export const STORE_METHOD = 0x30;

export interface UnrarState {
  errCode: number;
}

export interface UnrarFileHeader {
  state: UnrarState;
  name: string;
  flags: number;
  packSize: number;
  unpSize: number;
  method: number;
  crc: number;
}

export interface UnrarArchive {
  open(path: string, password: string, isListOnly: boolean): { state: UnrarState; flags: number };
  getFileHeader(): UnrarFileHeader;
  /** Unpacks or skips the entry whose header was read last. */
  readFile(isSkipped: boolean): UnrarState;
  delete(): void;
}

export type SeekOrigin = 'SET' | 'CUR' | 'END';

/** The synchronous file functions that UnRAR calls. */
interface UnrarFileFunctions {
  open(): number;
  create(): number;
  close(): void;
  read(descriptor: number, address: number, length: number): number;
  write(descriptor: number, address: number, length: number): boolean;
  tell(descriptor: number): number;
  seek(descriptor: number, offset: number, origin: SeekOrigin): boolean;
}

export interface UnrarModule {
  HEAPU8: Uint8Array;
  RarArchive: new () => UnrarArchive;
  extractor: UnrarFileFunctions;
}

export function loadUnrar(): Promise<UnrarModule> {
  return getUnrar({ wasmBinary: wasmBinary.buffer });
}
