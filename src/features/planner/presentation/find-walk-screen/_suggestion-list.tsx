import AwardIcon from 'lucide-static/icons/award.svg';
import ClockIcon from 'lucide-static/icons/clock.svg';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/core/components/app-text';
import { Column } from '@/core/components/flex';
import { Notice } from '@/core/components/notice';
import { formatKm } from '@/core/format/numbers';
import { useIsEntitled } from '@/features/billing/presentation/use-entitlement';
import { calculateSpeedKmPerHour } from '@/features/challenges/domain/pace';
import type { Walk } from '@/features/challenges/domain/walk';
import { ChallengeActivator } from '@/features/challenges/presentation/challenge-activator';
import { getLine } from '@/features/rail/domain/line';

import type { RouteQuery } from '../../domain/suggestions/candidates';
import { suggestRoutes } from '../../domain/suggestions/suggest-routes';
import { buildWalkerProfile } from '../../domain/suggestions/walker-profile';
import { SuggestionCard } from './_suggestion-card';

interface SuggestionListProps extends RouteQuery {
  readonly walks: readonly Walk[];
  readonly isAllWalked: boolean;
}

export const SuggestionList = memo(function SuggestionList({
  walks,
  isAllWalked,
  ...query
}: SuggestionListProps): ReactNode {
  const { t } = useTranslation();
  const isEntitled = useIsEntitled();
  const suggestions = suggestRoutes(walks, { ...query, isEntitled });
  const { secPerKm, isMeasured } = buildWalkerProfile(walks).pace;
  const speed = formatKm(
    calculateSpeedKmPerHour({ distanceKm: 1, elapsedSec: secPerKm })
  );
  const hasLongerLeg = suggestions[0]?.reason === 'longer';

  return (
    <Column gap="md">
      {isAllWalked && (
        <Notice icon={AwardIcon} message={t('planner.allWalkedNotice')} />
      )}
      {hasLongerLeg && !isAllWalked && (
        <Notice icon={ClockIcon} message={t('planner.longerNotice')} />
      )}
      {suggestions.map((suggestion, rank) => (
        <ChallengeActivator key={rank} line={getLine(suggestion.route.lineId)}>
          {({ requestStart, requestResume }) => (
            <SuggestionCard
              suggestion={suggestion}
              onPress={() =>
                suggestion.challengeId === null
                  ? requestStart(suggestion.route)
                  : requestResume(suggestion.challengeId)
              }
            />
          )}
        </ChallengeActivator>
      ))}
      <AppText variant="caption" color="textSecondary" align="center">
        {isMeasured
          ? t('planner.measuredPace', { speed })
          : t('planner.standardPace')}
      </AppText>
    </Column>
  );
});
