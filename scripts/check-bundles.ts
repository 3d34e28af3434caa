import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import { reportCheck } from './report-check';

const MAX_BYTECODE_BYTES = { ios: 5_300_000, android: 5_500_000 };
const MAX_FONT_BYTES = 2_800_000;

const SourceMapSchema = v.object({ sources: v.array(v.string()) });

function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory)
    .filter((name) => name.endsWith(extension))
    .map((name) => path.join(directory, name));
}

function checkSize(
  name: string,
  files: readonly string[],
  maxBytes: number
): void {
  const byteCount = files.reduce((sum, file) => sum + statSync(file).size, 0);
  reportCheck(
    `${name}: ${byteCount} bytes (limit ${maxBytes})`,
    byteCount > 0 && byteCount <= maxBytes
  );
}

function checkSources(platform: string, mapFiles: readonly string[]): void {
  const projectSources = mapFiles
    .flatMap(
      (file) =>
        v.parse(SourceMapSchema, JSON.parse(readFileSync(file, 'utf8'))).sources
    )
    .filter((source) => !source.includes('node_modules'));
  const devSources = projectSources.filter((source) =>
    /^\/?(dev|tests|e2e)\//.test(source)
  );
  reportCheck(
    `${platform} bundle: ${projectSources.length} project files, of which dev or test files: [${devSources.join(', ')}]`,
    projectSources.length > 0 && devSources.length === 0
  );
}

for (const [platform, maxBytes] of Object.entries(MAX_BYTECODE_BYTES)) {
  const directory = `dist/_expo/static/js/${platform}`;
  checkSources(platform, listFiles(directory, '.map'));
  checkSize(`${platform} bytecode`, listFiles(directory, '.hbc'), maxBytes);
}
checkSize('fonts', listFiles('assets/fonts', '.ttf'), MAX_FONT_BYTES);
