import { useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/core/components/not-found-screen';
import { Screen } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { joinPhrases } from '@/core/format/join-phrases';
import { useLanguage } from '@/core/i18n/use-language';
import { navigateBack, navigateHome } from '@/core/navigation/navigate';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { useWalkFromParams } from '@/features/challenges/presentation/use-walk-from-params';
import { getLine } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { spansMultipleDays } from '../../domain/challenge-list';
import { formatWalkDates, formatWalkStatus } from '../format-walk';
import { ChallengeBody } from './_challenge-body';
import { ChallengeMenu } from './_challenge-menu';
import { EmptyChallenge } from './_empty-challenge';

/**
 * Challenge Detail: the totals, chart, times and legs of a challenge, or of the
 * one day of it that the `day` parameter names.
 */
export function ChallengeScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { getLineName } = useRailNames();
  const { isNarrow, isLargeText } = useScreenSize();
  const navigation = useNavigation();
  const walk = useWalkFromParams();
  const [isDeleted, setIsDeleted] = useState(false);

  /** Any previous screen other than History shows the deleted challenge. */
  function handleDeleted(): void {
    setIsDeleted(true);
    const previousRoute = navigation.getState()?.routes.at(-2);
    if (previousRoute?.name === 'history') navigateBack();
    else navigateHome();
  }

  if (isDeleted) return null;
  if (!walk) return <NotFoundScreen />;

  const line = getLine(walk.challenge.lineId);
  const subtitleParts = [
    formatWalkStatus(walk, t),
    formatWalkDates(walk, language),
  ];
  // On one row, the subtitle would wrap in the middle of a date.
  const isSubtitleStacked =
    isNarrow && (isLargeText || spansMultipleDays(walk));
  return (
    <Screen tintColor={line.colorHex}>
      <ScreenHeader
        title={getLineName(line)}
        subtitle={
          isSubtitleStacked
            ? subtitleParts.join('\n')
            : joinPhrases(subtitleParts)
        }
        action={<ChallengeMenu walk={walk} onDeleted={handleDeleted} />}
      />
      {walk.records.length > 0 ? (
        <ChallengeBody walk={walk} />
      ) : (
        <EmptyChallenge challenge={walk.challenge} />
      )}
    </Screen>
  );
}
