import { sumBy } from '@/core/collections/sum-by';

import { CAP_HEIGHT_EM, getAdvanceEm } from './glyph-metrics';

const LETTER_SPACING_EM = 0.1;

interface ArcConstraints {
  /** The radius of the circle through the middle of the capitals. */
  readonly radius: number;
  readonly maxFontSize: number;
  readonly maxSweepDeg: number;
}

interface ArcGlyph {
  readonly character: string;
  /** The angle from the middle of the text to the middle of the glyph. */
  readonly angleDeg: number;
}

export interface ArcLayout {
  readonly radius: number;
  readonly fontSize: number;
  readonly sweepDeg: number;
  readonly glyphs: readonly ArcGlyph[];
}

export type ArcSide = 'top' | 'bottom';

/** The left end of a glyph's baseline, and the glyph's rotation about it. */
interface GlyphOrigin {
  readonly x: number;
  readonly y: number;
  readonly rotationDeg: number;
}

function measureWidthEm(characters: readonly string[]): number {
  return sumBy(
    characters,
    (character) => getAdvanceEm(character) + LETTER_SPACING_EM
  );
}

/** Sets Latin `text` in capitals at the largest size that fits the arc. */
export function calculateArcLayout(
  text: string,
  { radius, maxFontSize, maxSweepDeg }: ArcConstraints
): ArcLayout {
  const characters = [...text.toUpperCase()];
  const widthEm = measureWidthEm(characters);
  const lengthPerDeg = (radius * Math.PI) / 180;
  const fontSize = Math.min(
    maxFontSize,
    (maxSweepDeg * lengthPerDeg) / widthEm
  );
  const degPerEm = fontSize / lengthPerDeg;

  const glyphs = characters.map((character, index) => {
    const startEm = measureWidthEm(characters.slice(0, index));
    const centerEm = startEm + measureWidthEm([character]) / 2;
    return { character, angleDeg: (centerEm - widthEm / 2) * degPerEm };
  });
  return { radius, fontSize, sweepDeg: widthEm * degPerEm, glyphs };
}

/** Positions each glyph so that the text reads left to right on `side`. */
export function listGlyphOrigins(
  { radius, fontSize, glyphs }: ArcLayout,
  side: ArcSide
): GlyphOrigin[] {
  const direction = side === 'top' ? 1 : -1;
  const baselineY = -direction * radius + (fontSize * CAP_HEIGHT_EM) / 2;

  return glyphs.map(({ character, angleDeg }) => {
    const leftX = (-getAdvanceEm(character) * fontSize) / 2;
    const rotationDeg = direction * angleDeg;
    const rotationRad = (rotationDeg * Math.PI) / 180;
    return {
      x: leftX * Math.cos(rotationRad) - baselineY * Math.sin(rotationRad),
      y: leftX * Math.sin(rotationRad) + baselineY * Math.cos(rotationRad),
      rotationDeg,
    };
  });
}

/** Returns the largest size at which full-width `text` fits `maxWidth`. */
export function fitFontSize(
  text: string,
  maxWidth: number,
  maxFontSize: number
): number {
  return Math.min(maxFontSize, maxWidth / text.length);
}
