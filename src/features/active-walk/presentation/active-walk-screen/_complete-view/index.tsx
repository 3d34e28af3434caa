import ShareIcon from 'lucide-static/icons/share.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getItem } from '@/core/collections/get-item';
import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { Row } from '@/core/components/flex';
import { ScreenBody, ScreenFooter } from '@/core/components/screen';
import { navigateHome } from '@/core/navigation/navigate';
import { spacing } from '@/core/theme/tokens';
import { NoteText } from '@/features/attachments/presentation/note-text';
import type { Walk } from '@/features/challenges/domain/walk';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';

import { findWalkSeal } from '../../../domain/walk-seal';
import { ArrivalButtons } from '../_arrival-buttons';
import { SightStory } from '../_sight-story';
import { type OverlayRequest, WalkOverlay } from '../_walk-overlay';
import { CompleteHero } from './_complete-hero';
import { SummaryCard } from './_summary-card';

interface CompleteViewProps {
  readonly walk: Walk;
}

/** A completed challenge. A section has no seal, and shows its last station's story. */
export function CompleteView({ walk }: CompleteViewProps): ReactNode {
  const { t } = useTranslation();
  const walks = useChallengeStore((state) => state.history.walks);
  const [overlay, setOverlay] = useState<OverlayRequest | null>(null);
  const record = getItem(walk.records, walk.records.length - 1);
  const seal = findWalkSeal(walks, walk);

  return (
    <>
      <ScreenBody hasFooter style={styles.body}>
        <CompleteHero
          walk={walk}
          record={record}
          seal={seal}
          onOpen={setOverlay}
        />
        <SummaryCard records={walk.records} onOpen={setOverlay} />
        {(!seal || record.note !== null) && (
          <Card>
            {!seal && <SightStory stationId={record.toStationId} />}
            {record.note !== null && <NoteText note={record.note} />}
          </Card>
        )}
      </ScreenBody>
      <ScreenFooter>
        <ArrivalButtons walk={walk} onOpen={setOverlay} />
        <Row gap="sm" align="stretch">
          <Button
            label={t('sharing.share')}
            icon={ShareIcon}
            variant="secondary"
            onPress={() => setOverlay({ name: 'share' })}
            style={styles.action}
          />
          <Button
            label={t('common.done')}
            onPress={navigateHome}
            style={styles.action}
          />
        </Row>
      </ScreenFooter>
      <WalkOverlay
        walk={walk}
        request={overlay}
        onClose={() => setOverlay(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, paddingTop: spacing.lg },
  action: { flex: 1 },
});
