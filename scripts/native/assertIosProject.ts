import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import plist from '@expo/plist';

const EXPECTED_USAGE_DESCRIPTION_KEYS = [
  'NSFaceIDUsageDescription',
  'NSLocalNetworkUsageDescription',
];

type InfoPlist = Record<string, unknown>;

function assertPermissions(infoPlist: InfoPlist): void {
  const keys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));
  assert.deepEqual(keys.sort(), EXPECTED_USAGE_DESCRIPTION_KEYS);
}

export function assertIosProject(directory: string): void {
  const infoPlist = plist.parse(readFileSync(join(directory, 'Deckle/Info.plist'), 'utf8'));
  const project = readFileSync(join(directory, 'Deckle.xcodeproj/project.pbxproj'), 'utf8');
  assertPermissions(infoPlist);
  assert.match(project, /IPHONEOS_DEPLOYMENT_TARGET = "?17\.2/);
  assert.notEqual(infoPlist.UIFileSharingEnabled, true);
}
