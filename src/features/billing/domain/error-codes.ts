export type BillingErrorCode =
  | 'line_locked'
  | 'store_unavailable'
  | 'purchase_not_saved'
  | 'pending_payment_not_saved'
  | 'link_failed';

declare module '@/core/errors/app-error' {
  interface ErrorCodesByFeature {
    billing: BillingErrorCode;
  }
}
