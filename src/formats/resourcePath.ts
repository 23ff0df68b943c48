export interface ResourceReference {
  /** Relative to the root of the book, decoded, and without `.` or `..` segments. */
  path: string;
  fragment: string | null;
}

const ABSOLUTE_URL_PATTERN = /^([a-z][a-z\d+.-]*:|\/\/)/i;
const PERCENT_ESCAPES_PATTERN = /(%[\da-f]{2})+/gi;

/**
 * Resolves `href` against the document at `basePath`. Returns null for an absolute URL and for a
 * path that leaves the root of the book.
 */
export function resolveReference(href: string, basePath: string): ResourceReference | null {
  const url = href.trim();
  if (ABSOLUTE_URL_PATTERN.test(url)) {
    return null;
  }
  const [pathAndQuery, fragment] = url.split('#');
  const relativePath = decodePercentEscapes(pathAndQuery.split('?')[0]);
  const path = relativePath === '' ? basePath : joinPath(basePath, relativePath);
  return path === null
    ? null
    : { path, fragment: fragment ? decodePercentEscapes(fragment) : null };
}

/** Returns null if `path` has more `..` segments than parent directories. */
function normalizePath(path: string): string | null {
  const segments: string[] = [];
  for (const segment of path.split(/[/\\]/)) {
    if (segment === '..') {
      if (segments.pop() === undefined) {
        return null;
      }
    } else if (segment !== '.' && segment !== '') {
      segments.push(segment);
    }
  }
  return segments.join('/');
}

export function encodePathAsUrl(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}

/** Returns the extension in lower case without its dot, or an empty string. */
export function getFileExtension(path: string): string {
  return /\.([^./]+)$/.exec(path)?.[1].toLowerCase() ?? '';
}

/** Returns `jpg` for a missing or unknown `mediaType`. */
export function getImageExtension(mediaType: string | undefined): string {
  return /^image\/(png|gif|webp|svg|bmp)/.exec(mediaType ?? '')?.[1] ?? 'jpg';
}

/** True for what operating systems add to directories and archives, such as `__MACOSX/._1.jpg`. */
export function isHiddenPath(path: string): boolean {
  return /(^|[/\\])(\.[^./\\]|__MACOSX[/\\]|@eaDir[/\\])/.test(path);
}

function joinPath(basePath: string, relativePath: string): string | null {
  const baseDirectory = basePath.slice(0, basePath.lastIndexOf('/') + 1);
  return normalizePath(relativePath.startsWith('/') ? relativePath : baseDirectory + relativePath);
}

function decodePercentEscapes(text: string): string {
  return text.replace(PERCENT_ESCAPES_PATTERN, escapes => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      // Not UTF-8, so the percent signs are part of the file name.
      return escapes;
    }
  });
}
