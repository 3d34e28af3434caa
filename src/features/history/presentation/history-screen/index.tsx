import FootprintsIcon from 'lucide-static/icons/footprints.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen, ScreenBody } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { SegmentedControl } from '@/core/components/segmented-control';
import { StatusMessage } from '@/core/components/status-message';
import { navigateHome } from '@/core/navigation/navigate';
import { spacing } from '@/core/theme/tokens';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';

import { ChallengesView } from './_challenges-view';
import { DaysView } from './_days-view';

const VIEW_NAMES = ['challenges', 'days'] as const;

type ViewName = (typeof VIEW_NAMES)[number];

/** History: every walk, listed by challenge or by day on a calendar. */
export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const walks = useChallengeStore((state) => state.history.walks);
  const [viewName, setViewName] = useState<ViewName>('challenges');

  return (
    <Screen>
      <ScreenHeader title={t('history.title')} />
      {walks.length > 0 ? (
        <>
          <View style={styles.viewOptions}>
            <SegmentedControl
              label={t('history.view')}
              options={VIEW_NAMES.map((value) => ({
                value,
                label: t(`history.views.${value}`),
              }))}
              value={viewName}
              onChange={setViewName}
            />
          </View>
          {viewName === 'challenges' ? (
            <ChallengesView walks={walks} />
          ) : (
            <DaysView walks={walks} />
          )}
        </>
      ) : (
        <ScreenBody>
          <StatusMessage
            icon={FootprintsIcon}
            message={t('history.empty')}
            action={{ label: t('common.goHome'), onPress: navigateHome }}
          />
        </ScreenBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewOptions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
