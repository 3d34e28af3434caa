import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import subsetFont from 'subset-font';

import { listBundledCharacters } from './bundled-characters';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/fonts');

const FAMILIES = [
  { family: 'Inter', packageName: '@expo-google-fonts/inter' },
  { family: 'NotoSansJP', packageName: '@expo-google-fonts/noto-sans-jp' },
];

const WEIGHTS = { Regular: 400, SemiBold: 600, Bold: 700 };

function listCharacterRange(first: number, last: number): string[] {
  return Array.from({ length: last - first + 1 }, (_, offset) =>
    String.fromCodePoint(first + offset)
  );
}

async function buildFonts(): Promise<void> {
  // Store prices can contain any Latin-1 character or currency symbol.
  const characters = [
    ...listCharacterRange(0x20, 0xff),
    ...listCharacterRange(0x20a0, 0x20bf),
    ...'￥円',
    ...listBundledCharacters(),
  ].join('');

  for (const { family, packageName } of FAMILIES) {
    for (const [weightName, weight] of Object.entries(WEIGHTS)) {
      const style = `${weight}${weightName}`;
      const source = await readFile(
        require.resolve(`${packageName}/${style}/${family}_${style}.ttf`)
      );
      const subset = await subsetFont(source, characters, {
        targetFormat: 'sfnt',
      });
      const fileName = `${family}-${weightName}.ttf`;
      await writeFile(path.join(OUTPUT_DIRECTORY, fileName), subset);
      console.log(`${fileName}: ${subset.length} bytes`);
    }
  }
}

void buildFonts();
