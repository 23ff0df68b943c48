import { fromHex } from '@exodus/bytes/hex.js';
import type { Document } from 'domhandler';

import type { Crypto } from '@platform/crypto';

import type { BookArchive } from '../bookArchive';
import { BookOpenError } from '../bookOpenError';
import { findElement, findElements, getElementText } from '../xml';
import { getContainerPrefix, readXmlEntry, resolveEntryName } from './packageDocument';

const ENCRYPTION_PATH = 'META-INF/encryption.xml';
const IDPF_ALGORITHM = 'http://www.idpf.org/2008/embedding';
const ADOBE_ALGORITHM = 'http://ns.adobe.com/pdf/enc#RC';
const OBFUSCATED_LENGTHS = { [IDPF_ALGORITHM]: 1040, [ADOBE_ALGORITHM]: 1024 };
const UUID_PATTERN = /[\da-f]{8}(-?[\da-f]{4}){3}-?[\da-f]{12}/i;

type ObfuscationAlgorithm = keyof typeof OBFUSCATED_LENGTHS;

/**
 * Returns the algorithm of each obfuscated font, by entry name. Throws `drm-protected` if an entry
 * is encrypted in any other way.
 */
export async function readObfuscatedEntries(
  archive: BookArchive,
): Promise<Map<string, ObfuscationAlgorithm>> {
  const prefix = getContainerPrefix(archive);
  const algorithmsByEntryName = new Map<string, ObfuscationAlgorithm>();
  if (!archive.findEntry(prefix + ENCRYPTION_PATH)) {
    return algorithmsByEntryName;
  }

  const document = await readXmlEntry(archive, prefix + ENCRYPTION_PATH);
  for (const encryptedData of findElements(document, 'encrypteddata')) {
    const algorithm = findElement(encryptedData, 'encryptionmethod')?.attribs.Algorithm;
    const uri = findElement(encryptedData, 'cipherreference')?.attribs.URI ?? '';
    const entryName = resolveEntryName(archive, uri, prefix);
    if (entryName === null) {
      continue;
    }
    if (algorithm !== IDPF_ALGORITHM && algorithm !== ADOBE_ALGORITHM) {
      throw new BookOpenError('drm-protected', `"${entryName}" is encrypted with ${algorithm}`);
    }
    algorithmsByEntryName.set(entryName, algorithm);
  }
  return algorithmsByEntryName;
}

export function deobfuscateFont(
  bytes: Uint8Array,
  algorithm: ObfuscationAlgorithm,
  packageDocument: Document,
  crypto: Crypto,
): Uint8Array {
  const key =
    algorithm === IDPF_ALGORITHM
      ? getIdpfKey(packageDocument, crypto)
      : getAdobeKey(packageDocument);
  const header = bytes.subarray(0, OBFUSCATED_LENGTHS[algorithm]);
  const font = new Uint8Array(bytes);
  font.set(header.map((byte, index) => byte ^ key[index % key.length]));
  return font;
}

function getIdpfKey(packageDocument: Document, crypto: Crypto): Uint8Array {
  const identifierId = findElement(packageDocument, 'package')?.attribs['unique-identifier'];
  const identifier = findElements(packageDocument, 'identifier').find(
    element => element.attribs.id === identifierId,
  );
  const hash = crypto.createHash('sha1');
  hash.update(new TextEncoder().encode(getElementText(identifier).replaceAll(' ', '')));
  return hash.digest();
}

function getAdobeKey(packageDocument: Document): Uint8Array {
  const identifiers = findElements(packageDocument, 'identifier').map(getElementText);
  const uuid = UUID_PATTERN.exec(identifiers.join(' '))?.[0] ?? '';
  return fromHex(uuid.replaceAll('-', ''));
}
