import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import plist from '@expo/plist';
import { difference } from 'lodash-es';

const EXPECTED_USAGE_DESCRIPTION_KEYS = [
  'NSFaceIDUsageDescription',
  'NSLocalNetworkUsageDescription',
];
const SYSTEM_DOCUMENT_TYPES = [
  'org.idpf.epub-container',
  'com.adobe.pdf',
  'public.plain-text',
  'public.zip-archive',
];
const DECLARED_EXTENSIONS = ['azw3', 'cbr', 'cbz', 'fb2', 'md', 'mobi'];

interface TypeDeclaration {
  UTTypeIdentifier: string;
  UTTypeTagSpecification: { 'public.filename-extension': string[] };
}

type InfoPlist = Record<string, unknown>;

function assertPermissions(infoPlist: InfoPlist): void {
  const keys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));
  assert.deepEqual(keys.sort(), EXPECTED_USAGE_DESCRIPTION_KEYS);
}

function assertDocumentTypes(infoPlist: InfoPlist): void {
  const documentTypes = infoPlist.CFBundleDocumentTypes as { LSItemContentTypes: string[] }[];
  const identifiers = documentTypes.flatMap(type => type.LSItemContentTypes);
  const extensions = (infoPlist.UTImportedTypeDeclarations as TypeDeclaration[])
    .filter(type => identifiers.includes(type.UTTypeIdentifier))
    .flatMap(type => type.UTTypeTagSpecification['public.filename-extension']);
  assert.deepEqual(difference(SYSTEM_DOCUMENT_TYPES, identifiers), []);
  assert.deepEqual(difference(DECLARED_EXTENSIONS, extensions), []);
  assert.equal(infoPlist.LSSupportsOpeningDocumentsInPlace, false);
}

export function assertIosProject(directory: string): void {
  const infoPlist = plist.parse(readFileSync(join(directory, 'Deckle/Info.plist'), 'utf8'));
  const project = readFileSync(join(directory, 'Deckle.xcodeproj/project.pbxproj'), 'utf8');
  assertPermissions(infoPlist);
  assertDocumentTypes(infoPlist);
  assert.deepEqual(
    { ...Object(infoPlist.NSAppTransportSecurity) },
    { NSAllowsArbitraryLoads: true },
  );
  // expo-dev-launcher adds _expo._tcp. Its build phase deletes only that entry from a release build.
  assert.deepEqual(infoPlist.NSBonjourServices, ['_deckle._tcp', '_expo._tcp']);
  assert.match(project, /\[Expo Dev Launcher\] Strip Local Network Keys for Release/);
  assert.match(String(infoPlist.NSLocalNetworkUsageDescription), /^Deckle /);
  assert.deepEqual(infoPlist.UIBackgroundModes, ['audio']);
  assert.match(project, /expo-sharing-extension\.appex/);
  assert.match(project, /IPHONEOS_DEPLOYMENT_TARGET = "?17\.2/);
  assert.notEqual(infoPlist.UIFileSharingEnabled, true);
}
