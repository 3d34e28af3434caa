import { applyOpacity, type Colors } from '@/core/theme/colors';

/** From the longest day to the shortest. */
const DISTANCE_LEVELS = [
  { minKm: 10, opacity: 1 },
  { minKm: 5, opacity: 0.75 },
  { minKm: 2, opacity: 0.5 },
  { minKm: 0.1, opacity: 0.3 },
];

export function getDayColor(km: number, colors: Colors): string {
  const level = DISTANCE_LEVELS.find(({ minKm }) => km >= minKm);
  return level ? applyOpacity(colors.accent, level.opacity) : colors.fill;
}
