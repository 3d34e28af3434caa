import FootprintsIcon from 'lucide-static/icons/footprints.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SheetPage } from '@/core/components/sheet-page';
import { StatusMessage } from '@/core/components/status-message';
import { navigateHome } from '@/core/navigation/navigate';
import { spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import {
  type Challenge,
  isChallengeOpen,
} from '@/features/challenges/domain/challenge';
import { OpenChallengeCard } from '@/features/challenges/presentation/open-challenge-card';
import { getStopAfter } from '@/features/rail/domain/route';
import { RouteDiagram } from '@/features/rail/presentation/diagram/route-diagram';

const DIAGRAM_HEIGHT = 240;
const SHORT_DIAGRAM_HEIGHT = 116;

interface EmptyChallengeProps {
  readonly challenge: Challenge;
}

/** A challenge without legs: its start on the line's diagram, and the next action. */
export function EmptyChallenge({ challenge }: EmptyChallengeProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useScreenSize();
  const startStop = getStopAfter(challenge, 0);

  return (
    <SheetPage
      hero={
        <RouteDiagram
          line={startStop.line}
          walkedSegmentIndices={new Set()}
          markedStop={startStop}
          isCompact={isShort}
          style={[
            styles.diagram,
            { height: isShort ? SHORT_DIAGRAM_HEIGHT : DIAGRAM_HEIGHT },
          ]}
        />
      }
    >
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

const styles = StyleSheet.create({
  diagram: { marginVertical: spacing.sm, marginHorizontal: spacing.lg },
});
