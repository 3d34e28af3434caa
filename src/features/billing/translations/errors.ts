import type { BillingErrorCode } from '../domain/error-codes';

export const en: Record<BillingErrorCode, string> = {
  line_locked: 'Unlock this line to walk it.',
  store_unavailable: 'Store unavailable, try again',
  purchase_not_saved:
    'Your purchase is safe, but it couldn’t be saved on this phone. Free some space, then reopen the app.',
  pending_payment_not_saved:
    'Your payment is pending, so don’t pay again. Free some space on this phone, then reopen the app.',
  link_failed: 'Couldn’t open the store’s subscription page.',
};

export const ja: typeof en = {
  line_locked: 'この路線を歩くにはロックの解除が必要です。',
  store_unavailable: 'ストアに接続できません。\nもう一度お試しください。',
  purchase_not_saved:
    '購入は完了していますが、端末に保存できませんでした。空き容量を確保して、アプリを開き直してください。',
  pending_payment_not_saved:
    'お支払いの完了待ちです。重ねて購入せず、端末の空き容量を確保して、アプリを開き直してください。',
  link_failed: 'ストアのサブスクリプション画面を開けませんでした。',
};
