const ISBN_PATTERN = /^(?:urn:)?(?:isbn:?)?(97[89]\d{10}|\d{9}[\dX])$/i;

function hasValidCheckDigit(isbn: string): boolean {
  const digits = Array.from(isbn, character => (character === 'X' ? 10 : Number(character)));
  if (digits.length === 13) {
    return digits.reduce((sum, digit, index) => sum + digit * (index % 2 ? 3 : 1), 0) % 10 === 0;
  }
  return digits.reduce((sum, digit, index) => sum + digit * (10 - index), 0) % 11 === 0;
}

/** Returns the ISBN-10 or ISBN-13 in `identifier` without separators, or null if it is not one. */
export function parseIsbn(identifier: string): string | null {
  const isbn = ISBN_PATTERN.exec(identifier.replace(/[\s-]/g, ''))?.[1].toUpperCase();
  return isbn && hasValidCheckDigit(isbn) ? isbn : null;
}
