export type RecoveryErrorCode = 'recovery_incomplete';

declare module '@/core/errors/app-error' {
  interface ErrorCodesByFeature {
    recovery: RecoveryErrorCode;
  }
}
