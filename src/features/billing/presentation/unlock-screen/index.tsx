import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import UnlockedIcon from 'lucide-static/icons/lock-open.svg';
import CloseIcon from 'lucide-static/icons/x.svg';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenBody } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { StatusMessage } from '@/core/components/status-message';
import { navigateBack } from '@/core/navigation/navigate';
import { useToastStore } from '@/core/toast/toast-store';
import { findLine } from '@/features/rail/domain/line';

import { useBillingStore } from '../billing-store';
import { useIsEntitled } from '../use-entitlement';
import { UnlockFooter } from './_unlock-footer';
import { UnlockHero } from './_unlock-hero';
import { UnlockOffers } from './_unlock-offers';

/** Leaves once a purchase, a restore or a pending payment unlocks the lines. */
function useRedirectWhenEntitled(): void {
  const { lineId } = useLocalSearchParams<{ lineId?: string }>();
  const showToast = useToastStore((state) => state.showToast);
  const isEntitled = useIsEntitled();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isEntitled || !isFocused) return;
    showToast('success', 'unlock.unlocked');
    if (findLine(lineId)) router.replace(`/lines/${lineId}`);
    else navigateBack();
  }, [isEntitled, isFocused, lineId, showToast]);
}

function Paywall(): ReactNode {
  const loadOffers = useBillingStore((state) => state.loadOffers);
  const [selectedIndex, setSelectedIndex] = useState(0);

  useRedirectWhenEntitled();
  useEffect(() => void loadOffers(), [loadOffers]);

  return (
    <>
      <ScreenBody hasFooter>
        <UnlockHero />
        <UnlockOffers
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </ScreenBody>
      <UnlockFooter selectedIndex={selectedIndex} />
    </>
  );
}

export function UnlockScreen(): ReactNode {
  const { t } = useTranslation();
  const [wasEntitledOnOpen] = useState(useIsEntitled());

  return (
    <Screen>
      <ScreenHeader backIcon={CloseIcon} />
      {wasEntitledOnOpen ? (
        <ScreenBody>
          <StatusMessage
            icon={UnlockedIcon}
            title={t('unlock.unlocked')}
            message={t('unlock.unlockedMessage')}
            action={{ label: t('common.done'), onPress: navigateBack }}
          />
        </ScreenBody>
      ) : (
        <Paywall />
      )}
    </Screen>
  );
}
