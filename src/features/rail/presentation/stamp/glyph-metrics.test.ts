import { readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';

import { fontFamilies } from '@/core/theme/typography';

import { LINES, listStops } from '../../domain/line';
import { getAdvanceEm } from './glyph-metrics';

// fontkit decodes ASCII on load, and Expo's TextDecoder supports only UTF-8.
globalThis.TextDecoder = TextDecoder;
const { create } = jest.requireActual('fontkit');

const TOLERANCE_EM = 0.04;

it('matches the bundled font for every character set on an arc', () => {
  const font = create(
    readFileSync(`assets/fonts/${fontFamilies.latin.bold}.ttf`)
  );
  const names = LINES.flatMap(listStops).map(
    ({ line, station }) => line.nameEn + station.nameEn
  );
  const characters = new Set(`${names.join('').toUpperCase()}0123456789.`);

  const mismatches = [...characters].filter((character) => {
    const glyph = font.glyphForCodePoint(character.codePointAt(0));
    const expectedEm = glyph.advanceWidth / font.unitsPerEm;
    return Math.abs(getAdvanceEm(character) - expectedEm) > TOLERANCE_EM;
  });

  expect(mismatches).toEqual([]);
});
