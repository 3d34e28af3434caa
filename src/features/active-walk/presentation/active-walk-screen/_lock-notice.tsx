import { router } from 'expo-router';
import LockIcon from 'lucide-static/icons/lock.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppPressable } from '@/core/components/app-pressable';
import { Notice } from '@/core/components/notice';
import { useIsLineLocked } from '@/features/billing/presentation/use-entitlement';
import { getLine } from '@/features/rail/domain/line';
import type { LineId } from '@/features/rail/domain/line-definition';

interface LockNoticeProps {
  readonly lineId: LineId;
}

export function LockNotice({ lineId }: LockNoticeProps): ReactNode {
  const { t } = useTranslation();
  const isLocked = useIsLineLocked(getLine(lineId));
  if (!isLocked) return null;

  return (
    <AppPressable
      label={t('activeWalk.lockedNotice')}
      onPress={() => router.navigate('/unlock')}
    >
      <Notice icon={LockIcon} message={t('activeWalk.lockedNotice')} />
    </AppPressable>
  );
}
