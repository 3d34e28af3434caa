import CardIcon from 'lucide-static/icons/credit-card.svg';
import ExternalIcon from 'lucide-static/icons/external-link.svg';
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
import { EntitlementRow } from '@/features/billing/presentation/entitlement-row';
import { useRestorePurchases } from '@/features/billing/presentation/use-restore-purchases';
import { useSettingsStore } from '@/features/stored-settings/presentation/settings-store';

const SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

export function PurchasesSection(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasSubscription = useSettingsStore(
    (state) => state.settings.hasSubscription
  );
  const isRestoring = useBillingStore((state) => state.operation === 'restore');
  const restorePurchases = useRestorePurchases();
  const reportResult = useReportResult();

  return (
    <ListSection title={t('settings.purchases')}>
      <EntitlementRow />
      <ListRow
        icon={RestoreIcon}
        label={t('unlock.restore')}
        accessory={
          isRestoring && <ActivityIndicator aria-hidden color={colors.accent} />
        }
        onPress={restorePurchases}
      />
      {hasSubscription && (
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
      )}
    </ListSection>
  );
}
