import {
  calculateArcLayout,
  fitFontSize,
  listGlyphOrigins,
} from './text-layout';

const ARC = { radius: 75, maxFontSize: 16, maxSweepDeg: 120 };

describe('calculateArcLayout', () => {
  it('sets the text in capitals', () => {
    const { glyphs } = calculateArcLayout('Oji', ARC);

    expect(glyphs.map((glyph) => glyph.character)).toEqual(['O', 'J', 'I']);
  });

  it('uses maxFontSize for a short name', () => {
    expect(calculateArcLayout('Ueno', ARC).fontSize).toBe(16);
  });

  it('shrinks a long name to maxSweepDeg', () => {
    const layout = calculateArcLayout('Chikatetsu-narimasu', ARC);

    expect(layout.sweepDeg).toBeCloseTo(120);
    expect(layout.fontSize).toBeLessThan(16);
  });

  it('centres the text on angle 0', () => {
    const { glyphs } = calculateArcLayout('HHH', ARC);

    expect(glyphs.map((glyph) => glyph.angleDeg)).toEqual([
      expect.closeTo(-10.39),
      expect.closeTo(0),
      expect.closeTo(10.39),
    ]);
  });

  it('gives a wide letter a larger sweep than a narrow letter', () => {
    const wideLayout = calculateArcLayout('W', ARC);
    const narrowLayout = calculateArcLayout('I', ARC);

    expect(wideLayout.sweepDeg).toBeGreaterThan(narrowLayout.sweepDeg);
  });
});

describe('fitFontSize', () => {
  it('uses maxFontSize for a short name', () => {
    expect(fitFontSize('蕨', 128, 27)).toBe(27);
  });

  it('shrinks a long name to maxWidth', () => {
    expect(fitFontSize('高輪ゲートウェイ', 128, 27)).toBe(16);
  });
});

describe('listGlyphOrigins', () => {
  // At this size, `A` is 7.5 wide and 7.3 high.
  const layout = { radius: 70, fontSize: 10, sweepDeg: 180 };

  it.each([
    ['top', 0, { x: -3.75, y: -66.35, rotationDeg: 0 }],
    ['top', 90, { x: 66.35, y: -3.75, rotationDeg: 90 }],
    ['bottom', 90, { x: 73.65, y: 3.75, rotationDeg: -90 }],
  ])(
    'centres a glyph on the %s arc at %d degrees',
    (side, angleDeg, expected) => {
      const glyphs = [{ character: 'A', angleDeg }];

      const [origin] = listGlyphOrigins({ ...layout, glyphs }, side);

      expect(origin).toEqual({
        x: expect.closeTo(expected.x),
        y: expect.closeTo(expected.y),
        rotationDeg: expected.rotationDeg,
      });
    }
  );
});
