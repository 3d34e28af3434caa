import FootprintsIcon from 'lucide-static/icons/footprints.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetPage } from '@/core/components/sheet-page';
import { StatusMessage } from '@/core/components/status-message';
import { navigateHome } from '@/core/navigation/navigate';
import {
  type Challenge,
  isChallengeOpen,
} from '@/features/challenges/domain/challenge';
import { OpenChallengeCard } from '@/features/challenges/presentation/open-challenge-card';

interface EmptyChallengeProps {
  readonly challenge: Challenge;
}

export function EmptyChallenge({ challenge }: EmptyChallengeProps): ReactNode {
  const { t } = useTranslation();

  return (
    <SheetPage hero={null}>
      {isChallengeOpen(challenge) ? (
        <>
          <OpenChallengeCard challenge={challenge} />
          <StatusMessage
            icon={FootprintsIcon}
            message={t('challengeDetail.empty')}
          />
        </>
      ) : (
        <StatusMessage
          icon={FootprintsIcon}
          message={t('challengeDetail.emptyAbandoned')}
          action={{ label: t('history.pickLine'), onPress: navigateHome }}
        />
      )}
    </SheetPage>
  );
}
