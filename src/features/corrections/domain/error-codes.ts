export type CorrectionErrorCode =
  | 'arrival_in_future'
  | 'arrival_before_previous'
  | 'arrival_after_next'
  | 'duration_invalid'
  | 'duration_overlaps_previous'
  | 'duration_exceeds_available'
  | 'walk_in_future';

declare module '@/core/errors/app-error' {
  interface ErrorCodesByFeature {
    corrections: CorrectionErrorCode;
  }
}
