import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '..');

const SOURCES = [
  {
    name: 'Inter',
    licenseName: 'SIL Open Font License 1.1',
    file: '@expo-google-fonts/inter/LICENSE_FONT',
  },
  {
    name: 'Noto Sans JP',
    licenseName: 'SIL Open Font License 1.1',
    file: '@expo-google-fonts/noto-sans-jp/LICENSE_FONT',
  },
  {
    name: 'Lucide',
    licenseName: 'ISC License, MIT License',
    file: 'lucide-static/LICENSE',
  },
  {
    name: 'zip.js',
    licenseName: 'BSD 3-Clause License',
    file: '@zip.js/zip.js/LICENSE',
  },
];

/** Removes rules and hard line wraps, so that the text flows on a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .replace(/^-{3,}$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

const licenses = SOURCES.map(({ file, ...names }) => {
  const text = readFileSync(
    path.join(ROOT_DIRECTORY, 'node_modules', file),
    'utf8'
  );
  return { ...names, text: unwrapParagraphs(text) };
});

writeFileSync(
  path.join(ROOT_DIRECTORY, 'assets/licenses.json'),
  `${JSON.stringify(licenses, null, 2)}\n`
);
