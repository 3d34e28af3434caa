import type { RecoveryErrorCode } from '../domain/error-codes';

export const en: Record<RecoveryErrorCode, string> = {
  recovery_incomplete:
    'Couldn’t finish saving. Check your phone’s free space and try again.',
};

export const ja: typeof en = {
  recovery_incomplete:
    '保存を完了できませんでした。端末の空き容量を確認して、もう一度お試しください。',
};
