const WALKING_SPEED_KM_PER_HOUR = 5;
export const STANDARD_SEC_PER_KM = 3600 / WALKING_SPEED_KM_PER_HOUR;
const BODY_WEIGHT_KG = 60;
const KCAL_PER_KG_PER_KM = 0.7;

export function estimateMinutes(distanceKm: number): number {
  return Math.round((distanceKm / WALKING_SPEED_KM_PER_HOUR) * 60);
}

export function estimateKcal(distanceKm: number): number {
  return Math.round(KCAL_PER_KG_PER_KM * BODY_WEIGHT_KG * distanceKm);
}

/** Sums to the dataset's 0.1 km precision, which removes floating-point error. */
export function sumKm(distancesKm: readonly number[]): number {
  const totalKm = distancesKm.reduce((sum, km) => sum + km, 0);
  return Math.round(totalKm * 10) / 10;
}
