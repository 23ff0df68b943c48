import { toBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';
import { md5 } from '@noble/hashes/legacy.js';

export interface Login {
  username: string;
  password: string;
}

/** The parameters of a `WWW-Authenticate: Digest` header, by lowercase name. */
export type DigestChallenge = Record<string, string | undefined>;

const PARAMETER_PATTERN = /(\w+)=(?:"([^"]*)"|([^\s,]+))/g;

export function formatBasicAuthorization({ username, password }: Login): string {
  return `Basic ${toBase64(new TextEncoder().encode(`${username}:${password}`))}`;
}

export function parseDigestChallenge(header: string = ''): DigestChallenge | null {
  const parameters = /\bDigest\s(.*?)(?:,\s*Basic\s|$)/i.exec(header)?.[1];
  if (!parameters) {
    return null;
  }
  const matches = [...parameters.matchAll(PARAMETER_PATTERN)];
  return Object.fromEntries(
    matches.map(([, name, quoted, bare]) => [name.toLowerCase(), quoted ?? bare]),
  );
}

function hashFields(...fields: (string | undefined)[]): string {
  return toHex(md5(new TextEncoder().encode(fields.join(':'))));
}

/** Answers an MD5 challenge with `qop=auth` (RFC 7616), for a GET. */
export function formatDigestAuthorization(
  { username, password }: Login,
  { realm, nonce, opaque }: DigestChallenge,
  request: { url: string; nonceCount: number; clientNonce: string },
): string {
  const { pathname, search } = new URL(request.url);
  const uri = pathname + search;
  const cnonce = request.clientNonce;
  const count = request.nonceCount.toString(16).padStart(8, '0');
  const loginHash = hashFields(username, realm, password);
  const response = hashFields(loginHash, nonce, count, cnonce, 'auth', hashFields('GET', uri));
  const quotedFields = Object.entries({ username, realm, nonce, uri, cnonce, response, opaque })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}`);
  return `Digest ${quotedFields.join(', ')}, algorithm=MD5, qop=auth, nc=${count}`;
}
