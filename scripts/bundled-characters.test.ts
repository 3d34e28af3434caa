import { readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';

import { containsJapanese, fontFamilies } from '@/core/theme/typography';

import { listBundledCharacters } from './bundled-characters';

// fontkit decodes ASCII on load, and Expo's TextDecoder supports only UTF-8.
globalThis.TextDecoder = TextDecoder;
const { create } = jest.requireActual('fontkit');

function listMissingCharacters(family, characters) {
  const font = create(readFileSync(`assets/fonts/${family}.ttf`));
  return characters.filter(
    (character) => !font.hasGlyphForCodePoint(character.codePointAt(0))
  );
}

describe('bundled fonts (rebuild with `npm run fonts`)', () => {
  it.each(Object.values(fontFamilies.japanese))(
    '%s covers every bundled character',
    (family) => {
      const characters = listBundledCharacters();

      expect(listMissingCharacters(family, characters)).toEqual([]);
    }
  );

  it.each(Object.values(fontFamilies.latin))(
    '%s covers every bundled character that is not Japanese',
    (family) => {
      const characters = listBundledCharacters().filter(
        (character) => !containsJapanese(character)
      );

      expect(listMissingCharacters(family, characters)).toEqual([]);
    }
  );
});
