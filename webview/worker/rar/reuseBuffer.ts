/** Returns `length` bytes of undefined content, in the buffer of `bytes` if that is large enough. */
export function reuseBuffer(
  bytes: Uint8Array<ArrayBuffer>,
  length: number,
): Uint8Array<ArrayBuffer> {
  return length <= bytes.buffer.byteLength
    ? new Uint8Array(bytes.buffer, 0, length)
    : new Uint8Array(length);
}
