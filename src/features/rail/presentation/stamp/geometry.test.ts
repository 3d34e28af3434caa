import { buildArcPath, buildPolygonPath, formatPoint } from './geometry';

it('measures angles clockwise from the top', () => {
  const points = [0, 90, 180].map((angleDeg) => formatPoint(10, angleDeg));

  expect(points).toEqual(['0 -10', '10 0', '0 10']);
});

it('builds a clockwise arc between two angles', () => {
  expect(buildArcPath(10, 0, 90)).toBe('M0 -10A10 10 0 0 1 10 0');
});

it('builds a polygon with a horizontal top side', () => {
  expect(buildPolygonPath(4, Math.SQRT2)).toBe('M1 -1L1 1L-1 1L-1 -1Z');
});
