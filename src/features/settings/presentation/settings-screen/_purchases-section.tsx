import { router } from 'expo-router';
import CheckIcon from 'lucide-static/icons/circle-check.svg';
import CardIcon from 'lucide-static/icons/credit-card.svg';
import ExternalIcon from 'lucide-static/icons/external-link.svg';
import UnlockIcon from 'lucide-static/icons/lock-open.svg';
import RestoreIcon from 'lucide-static/icons/rotate-ccw.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform } from 'react-native';

import { Icon } from '@/core/components/icon';
import { ListRow } from '@/core/components/list-row';
import { ListSection } from '@/core/components/list-section';
import { openUrl } from '@/core/device/open-url';
import { useTheme } from '@/core/theme/use-theme';
import { useReportResult } from '@/core/toast/use-report-result';
import { useBillingStore } from '@/features/billing/presentation/billing-store';
import { useIsEntitled } from '@/features/billing/presentation/use-entitlement';
import { useRestorePurchases } from '@/features/billing/presentation/use-restore-purchases';

const SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

export function PurchasesSection(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isEntitled = useIsEntitled();
  const isRestoring = useBillingStore((state) => state.operation === 'restore');
  const restorePurchases = useRestorePurchases();
  const reportResult = useReportResult();

  return (
    <ListSection title={t('settings.purchases')}>
      {isEntitled ? (
        <ListRow
          icon={UnlockIcon}
          label={t('unlock.unlocked')}
          accessory={<Icon source={CheckIcon} color="accent" />}
        />
      ) : (
        <ListRow
          icon={UnlockIcon}
          label={t('settings.unlock')}
          hint={t('settings.lockedStatus')}
          onPress={() => router.navigate('/unlock')}
        />
      )}
      <ListRow
        icon={RestoreIcon}
        label={t('unlock.restore')}
        accessory={
          isRestoring && <ActivityIndicator aria-hidden color={colors.accent} />
        }
        onPress={restorePurchases}
      />
      <ListRow
        icon={CardIcon}
        label={t('settings.manageSubscription')}
        accessory={
          <Icon source={ExternalIcon} size="sm" color="textSecondary" />
        }
        onPress={async () =>
          reportResult(await openUrl(SUBSCRIPTIONS_URL, 'link_failed'))
        }
      />
    </ListSection>
  );
}
