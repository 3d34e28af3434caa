import { router } from 'expo-router';
import LockIcon from 'lucide-static/icons/lock.svg';
import ConnectIcon from 'lucide-static/icons/wifi.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextScaleLimit } from '@/core/theme/text-scale';
import { FIXED_AREA_TEXT_SCALE } from '@/core/theme/typography';
import { getLine } from '@/features/rail/domain/line';
import type { LineId } from '@/features/rail/domain/line-definition';

import { NoticeButton } from './notice-button';
import { useEntitlementStatus, useIsLineLocked } from './use-entitlement';

interface LockNoticeProps {
  readonly lineId: LineId;
}

/** Says why a walk cannot advance. Renders nothing unless `lineId` is locked. */
export function LockNotice({ lineId }: LockNoticeProps): ReactNode {
  const { t } = useTranslation();
  const isLocked = useIsLineLocked(getLine(lineId));
  const isExpired = useEntitlementStatus() === 'expired';
  if (!isLocked) return null;

  const reason = isExpired ? 'expired' : 'locked';
  // At a larger scale, the notice would push the timer out of view.
  return (
    <TextScaleLimit max={FIXED_AREA_TEXT_SCALE}>
      <NoticeButton
        icon={isExpired ? ConnectIcon : LockIcon}
        title={t(`entitlement.${reason}.title`)}
        message={t(`entitlement.${reason}.hint`)}
        onPress={() => router.navigate('/unlock')}
      />
    </TextScaleLimit>
  );
}
