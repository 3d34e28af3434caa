/**
 * The side of the square that stamps are drawn in. The origin is its centre,
 * and angles are in degrees, clockwise from the top.
 */
export const CANVAS_SIZE = 200;

/** Formats polar coordinates as the `x y` pair of an SVG path command. */
export function formatPoint(radius: number, angleDeg: number): string {
  const angleRad = (angleDeg * Math.PI) / 180;
  return [radius * Math.sin(angleRad), -radius * Math.cos(angleRad)]
    .map((coordinate) => Math.round(coordinate * 100) / 100)
    .join(' ');
}

/** Builds a clockwise arc of at most 180 degrees. */
export function buildArcPath(
  radius: number,
  startDeg: number,
  endDeg: number
): string {
  const start = formatPoint(radius, startDeg);
  const end = formatPoint(radius, endDeg);
  return `M${start}A${radius} ${radius} 0 0 1 ${end}`;
}

/** Builds a circle of `dotRadius`, centred at `radius` and `angleDeg`. */
export function buildDotPath(
  radius: number,
  angleDeg: number,
  dotRadius: number
): string {
  const arc = `a${dotRadius} ${dotRadius} 0 0 1`;
  const diameter = 2 * dotRadius;
  return `M${formatPoint(radius, angleDeg)}m${-dotRadius} 0${arc} ${diameter} 0${arc} ${-diameter} 0Z`;
}

/** Builds a regular polygon with a horizontal top side. */
export function buildPolygonPath(sideCount: number, radius: number): string {
  const vertices = Array.from({ length: sideCount }, (_, index) =>
    formatPoint(radius, ((index + 0.5) * 360) / sideCount)
  );
  return `M${vertices.join('L')}Z`;
}

/** Builds a ring of quadratic curves whose ends lie on `radius`. */
export function buildScallopPath(
  curveCount: number,
  radius: number,
  controlRadius: number
): string {
  const stepDeg = 360 / curveCount;
  const curves = Array.from({ length: curveCount }, (_, index) => {
    const control = formatPoint(controlRadius, index * stepDeg);
    const end = formatPoint(radius, (index + 0.5) * stepDeg);
    return `Q${control} ${end}`;
  });
  return `M${formatPoint(radius, -stepDeg / 2)}${curves.join('')}Z`;
}
