import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildStaleAssets } from './assets/buildStaleAssets';
import { assertAndroidProject } from './native/assertAndroidProject';
import { assertBundle } from './native/assertBundle';
import { assertIosProject } from './native/assertIosProject';
import { PROJECT_DIRECTORY } from './projectPaths';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'plugins'];

function runExpo(parameters: string[], workingDirectory: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...parameters], {
    cwd: workingDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
}

/** Generates the native projects from a copy of the configuration, which needs no SDK. */
async function checkNativeProjects(directory: string): Promise<void> {
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(PROJECT_DIRECTORY, name), join(directory, name), { recursive: true });
  }
  symlinkSync(join(PROJECT_DIRECTORY, 'node_modules'), join(directory, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], directory);
  await assertAndroidProject(join(directory, 'android'));
  assertIosProject(join(directory, 'ios'));
  console.log('The Android and iOS projects have the expected configuration.');
}

async function checkBundles(directory: string): Promise<void> {
  await buildStaleAssets();
  // The Hermes compiler is not published for Linux on Arm.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const options = [
    '--source-maps',
    '--output-dir',
    directory,
    ...(hasCompiler ? [] : ['--no-bytecode']),
  ];
  runExpo(['export', '--platform', 'android', '--platform', 'ios', ...options], PROJECT_DIRECTORY);
  assertBundle(directory, 'android');
  assertBundle(directory, 'ios');
  console.log('The Android and iOS bundles build, and contain no stand-in.');
}

async function main(): Promise<void> {
  const directory = mkdtempSync(join(tmpdir(), 'deckle-native-'));
  try {
    await checkNativeProjects(join(directory, 'project'));
    if (!process.argv.includes('--skip-bundles')) {
      await checkBundles(join(directory, 'export'));
    }
  } finally {
    rmSync(directory, { recursive: true });
  }
}

void main();
