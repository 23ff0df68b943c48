import { range } from 'lodash-es';

import type { InputFileFunctions } from '@platform/rpc/workerPage';

import { reuseBuffer } from './reuseBuffer';
import type { SeekOrigin } from './unrar';
import { readInputInto, readInputRange } from '../../inputFile';

const BLOCK_SIZE_BYTES = 1024;

function listBlockIndexes(offset: number, length: number): number[] {
  const endIndex = Math.ceil((offset + length) / BLOCK_SIZE_BYTES);
  return length === 0 ? [] : range(Math.floor(offset / BLOCK_SIZE_BYTES), endIndex);
}

/**
 * A synchronous view of the loaded parts of the input file: every header, and the packed data of
 * one entry. A read of any other part fails and sets `missedRange`.
 */
export class InputWindow {
  position = 0;
  missedRange: { offset: number; length: number } | null = null;
  private readonly host: InputFileFunctions;
  private readonly sizeBytes: number;
  private readonly headerBlocks = new Map<number, Uint8Array>();
  private data = { offset: 0, bytes: new Uint8Array() };

  constructor(host: InputFileFunctions, sizeBytes: number) {
    this.host = host;
    this.sizeBytes = sizeBytes;
  }

  get isPastEnd(): boolean {
    return this.position > this.sizeBytes;
  }

  async loadHeader(offset: number, length: number = 0): Promise<void> {
    const indexes = listBlockIndexes(offset, this.clampLength(offset, length + BLOCK_SIZE_BYTES));
    if (indexes.every(index => this.headerBlocks.has(index))) {
      return;
    }
    const start = indexes[0] * BLOCK_SIZE_BYTES;
    const bytes = await readInputRange(this.host, start, indexes.length * BLOCK_SIZE_BYTES);
    for (const index of indexes) {
      const blockStart = index * BLOCK_SIZE_BYTES - start;
      this.headerBlocks.set(index, bytes.subarray(blockStart, blockStart + BLOCK_SIZE_BYTES));
    }
  }

  /** Replaces the data that was loaded before. */
  async loadData(offset: number, length: number): Promise<void> {
    const bytes = reuseBuffer(this.data.bytes, this.clampLength(offset, length));
    this.data = { offset, bytes: await readInputInto(this.host, offset, bytes) };
  }

  seekTo(offset: number, origin: SeekOrigin): void {
    const positions = { SET: offset, CUR: this.position + offset, END: this.sizeBytes - offset };
    this.position = positions[origin];
  }

  readBytes(requestedLength: number): Uint8Array | null {
    const offset = this.position;
    const length = this.clampLength(offset, requestedLength);
    const bytes = this.sliceData(offset, length) ?? this.sliceHeaders(offset, length);
    if (bytes) {
      this.position += length;
    } else {
      this.missedRange ??= { offset, length };
    }
    return bytes;
  }

  private clampLength(offset: number, length: number): number {
    return Math.max(0, Math.min(length, this.sizeBytes - offset));
  }

  private sliceData(offset: number, length: number): Uint8Array | null {
    const start = offset - this.data.offset;
    const isLoaded = start >= 0 && start + length <= this.data.bytes.length;
    return isLoaded ? this.data.bytes.subarray(start, start + length) : null;
  }

  private sliceHeaders(offset: number, length: number): Uint8Array | null {
    const indexes = listBlockIndexes(offset, length);
    const bytes = new Uint8Array(indexes.length * BLOCK_SIZE_BYTES);
    for (const index of indexes) {
      const block = this.headerBlocks.get(index);
      if (!block) {
        return null;
      }
      bytes.set(block, (index - indexes[0]) * BLOCK_SIZE_BYTES);
    }
    const start = offset % BLOCK_SIZE_BYTES;
    return bytes.subarray(start, start + length);
  }
}
