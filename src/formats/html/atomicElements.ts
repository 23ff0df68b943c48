/** Each of these counts as one character of the plain text, so that a locator can point at it. */
export const ATOMIC_ELEMENTS = new Set(['hr', 'img', 'svg']);
