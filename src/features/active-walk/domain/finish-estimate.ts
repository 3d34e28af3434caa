import { MS_PER_SECOND } from '@/core/time/timestamp';
import { listRemainingLegs } from '@/features/challenges/domain/challenge';
import { calculateMovingMs } from '@/features/challenges/domain/leg-timer';
import { sumRecords } from '@/features/challenges/domain/totals';
import type { Walk } from '@/features/challenges/domain/walk';
import { WALKING_SPEED_KM_PER_HOUR } from '@/features/rail/domain/estimates';
import { sumLegKm } from '@/features/rail/domain/route';

const STANDARD_SEC_PER_KM = 3600 / WALKING_SPEED_KM_PER_HOUR;

/** Estimates the moving time left, at the pace of this challenge's legs so far. */
export function estimateRemainingSec(
  { challenge, records }: Walk,
  now: number
): number {
  const { km, sec } = sumRecords(records);
  const secPerKm = records.length > 0 ? sec / km : STANDARD_SEC_PER_KM;
  const [currentLeg, ...laterLegs] = listRemainingLegs(challenge);
  if (!currentLeg) return 0;

  const movingSec = calculateMovingMs(challenge, now) / MS_PER_SECOND;
  const currentLegSec = Math.max(
    0,
    currentLeg.distanceKm * secPerKm - movingSec
  );
  return currentLegSec + sumLegKm(laterLegs) * secPerKm;
}
