/**
 * Generates both native projects in a temporary directory, checks their
 * configuration, and parses the Swift and Kotlin sources. It needs no native SDK.
 */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './check-android-project';
import { checkIosProject } from './check-ios-project';
import { checkSyntax } from './check-syntax';

/** Copied, because prebuild rewrites `package.json`. */
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

function generateProjects(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction'
  );
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'],
    { cwd: outputDirectory, encoding: 'utf8' }
  );
}

async function checkNativeProjects(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hitoeki-native-'));
  const iosDirectory = path.join(outputDirectory, 'ios/Hitoeki');
  const androidDirectory = path.join(outputDirectory, 'android/app/src/main');
  try {
    generateProjects(outputDirectory);
    checkIosProject(iosDirectory);
    await checkAndroidProject(androidDirectory);
    checkSyntax('swift', ['modules', iosDirectory]);
    checkSyntax('kotlin', ['modules', androidDirectory]);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

void checkNativeProjects();
