/** Returns a version 8 UUID, so that one file has the same id on every device. */
export function getBookIdForHash(sha256: string): string {
  return [
    sha256.slice(0, 8),
    sha256.slice(8, 12),
    `8${sha256.slice(12, 15)}`,
    `8${sha256.slice(15, 18)}`,
    sha256.slice(18, 30),
  ].join('-');
}
