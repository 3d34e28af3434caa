/**
 * Unlock sells the paid lines through `Paywall`. An owner never sees the offers:
 * they get a confirmation, or `ReconnectView` if their cache needs a refresh.
 */
import {
  type Href,
  router,
  useIsFocused,
  useLocalSearchParams,
} from 'expo-router';
import UnlockedIcon from 'lucide-static/icons/lock-open.svg';
import CloseIcon from 'lucide-static/icons/x.svg';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenBody } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { StatusMessage } from '@/core/components/status-message';
import { navigateBack } from '@/core/navigation/navigate';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { useToastStore } from '@/core/toast/toast-store';
import { findLine } from '@/features/rail/domain/line';

import { buildLineHref } from '../line-href';
import { useEntitlementStatus } from '../use-entitlement';
import { Paywall } from './_paywall';
import { ReconnectView } from './_reconnect-view';

/** Opens `href`, or else goes back, once `isActive` changes to `true`. */
function useRedirectOnActivation(
  isActive: boolean,
  href: Href | undefined
): void {
  const showToast = useToastStore((state) => state.showToast);
  const isFocused = useIsFocused();
  const [wasActiveOnOpen] = useState(isActive);
  const shouldRedirect = isActive && !wasActiveOnOpen && isFocused;

  const handleActivation = useEffectEvent(() => {
    showToast('success', 'unlock.unlocked');
    if (href) router.replace(href);
    else navigateBack();
  });

  useEffect(() => {
    if (shouldRedirect) handleActivation();
  }, [shouldRedirect]);
}

export function UnlockScreen(): ReactNode {
  const { t } = useTranslation();
  const { lineId, startIndex } = useLocalSearchParams<{
    lineId?: string;
    startIndex?: string;
  }>();
  const line = findLine(lineId);
  const status = useEntitlementStatus();
  const { isShort } = useScreenSize();
  const isPaywall = status === 'inactive';

  useRedirectOnActivation(
    status === 'active',
    line && buildLineHref(line, { isLocked: false, startIndex })
  );

  return (
    <Screen tintColor={isPaywall ? line?.colorHex : undefined}>
      <ScreenHeader
        backIcon={CloseIcon}
        title={isPaywall && isShort ? t('unlock.title') : undefined}
      />
      {isPaywall && <Paywall line={line} />}
      {(status === 'expiring' || status === 'expired') && (
        <ReconnectView status={status} />
      )}
      {status === 'active' && (
        <ScreenBody>
          <StatusMessage
            icon={UnlockedIcon}
            title={t('unlock.unlocked')}
            message={t('unlock.unlockedMessage')}
            action={{ label: t('common.done'), onPress: navigateBack }}
          />
        </ScreenBody>
      )}
    </Screen>
  );
}
