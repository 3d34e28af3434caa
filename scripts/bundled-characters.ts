import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');

/** Weekday names, which come from the date-fns `ja` locale. */
const LOCALE_CHARACTERS = '月火水木金土日';

/** Lists each printable character in the source files that the app ships. */
export function listBundledCharacters(): string[] {
  const sourceText = readdirSync(SOURCE_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter((name) => /\.tsx?$/.test(name) && !name.includes('.test.'))
    .map((name) => readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
    .join('');

  return [...new Set(sourceText + LOCALE_CHARACTERS)]
    .filter((character) => character >= ' ')
    .sort();
}
