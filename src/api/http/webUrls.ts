import { HttpError } from './httpError';

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
const LOCAL_NAME_PATTERN = /^[^.:]+$|\.(local|lan|internal|home\.arpa|ts\.net)$/;
const PRIVATE_ADDRESS_PATTERN =
  /^(10|127|192\.168|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))(\.\d+)+$/;

/** Returns null unless the result is http(s). A secure document's links to its own host stay secure. */
export function resolveWebUrl(href: string | null | undefined, baseUrl: string): string | null {
  if (!href || !URL.canParse(href, baseUrl)) {
    return null;
  }
  const url = new URL(href, baseUrl);
  if (url.protocol === 'http:' && baseUrl.startsWith(`https://${url.host}/`)) {
    url.protocol = 'https:';
  }
  return ['http:', 'https:'].includes(url.protocol) ? url.href : null;
}

/**
 * Lists the URLs that a typed address can mean, the preferred one first. Only a host on the user's
 * own network is tried without TLS, because a blocked connection must not expose a password.
 */
export function listAddressUrls(address: string): URL[] {
  const hasScheme = SCHEME_PATTERN.test(address);
  const href = hasScheme ? address.replace(/^(feed|opds):/i, 'https:') : `https://${address}`;
  if (!URL.canParse(href)) {
    throw new HttpError('invalid-url', 'address cannot be parsed as a URL');
  }
  const url = new URL(href);
  const isLocal =
    LOCAL_NAME_PATTERN.test(url.hostname) || PRIVATE_ADDRESS_PATTERN.test(url.hostname);
  return !hasScheme && isLocal ? [url, new URL(`http://${address}`)] : [url];
}

/** Calls `connect` with the preferred URL of `address`, and with the other if that is unreachable. */
export async function connectToAddress<Result>(
  address: string,
  connect: (url: URL) => Promise<Result>,
): Promise<Result> {
  const [preferredUrl, cleartextUrl] = listAddressUrls(address);
  try {
    return await connect(preferredUrl);
  } catch (error) {
    const isUnreachable =
      error instanceof HttpError && ['unreachable', 'timeout'].includes(error.code);
    if (!cleartextUrl || !isUnreachable) {
      throw error;
    }
    return connect(cleartextUrl);
  }
}
