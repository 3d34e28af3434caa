/**
 * Share: a choice of three cards (the certificate or walking record, the timetable
 * and the photos), the chosen card's preview, and the share buttons.
 */
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppSwitch } from '@/core/components/app-switch';
import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { SegmentedControl } from '@/core/components/segmented-control';
import { SheetFrame, SheetTitle } from '@/core/overlays/sheet-frame';
import { sizes, spacing } from '@/core/theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '@/core/theme/typography';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import type { Walk } from '@/features/challenges/domain/walk';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';

import {
  findCertificateTimestamp,
  removeNotes,
} from '../../domain/shared-records';
import { type CardKind, CardPane } from './_card-pane';

const SNAP_POINTS = ['100%'];

interface ShareSheetProps {
  readonly walk: Walk;
  /** Consecutive legs of `walk`, by default all of them. Must not be empty. */
  readonly records?: readonly SegmentRecord[];
  readonly onClose: () => void;
}

export function ShareSheet({
  walk,
  records = walk.records,
  onClose,
}: ShareSheetProps): ReactNode {
  const { t } = useTranslation();
  const walks = useChallengeStore((state) => state.history.walks);
  const [cardKind, setCardKind] = useState<CardKind>('summary');
  const [includesNotes, setIncludesNotes] = useState(false);

  const isWholeWalk = records.length === walk.records.length;
  const certifiedAt = isWholeWalk
    ? findCertificateTimestamp(walks, walk)
    : null;
  const summaryName = certifiedAt ? 'certificate' : 'record';

  return (
    <SheetFrame
      title={t('sharing.title')}
      snapPoints={SNAP_POINTS}
      onClose={onClose}
    >
      <SheetTitle title={t('sharing.title')} onClose={onClose} />
      <Column style={styles.options}>
        <SegmentedControl<CardKind>
          label={t('sharing.cardLabel')}
          options={[
            { value: 'summary', label: t(`sharing.cards.${summaryName}`) },
            { value: 'timetable', label: t('sharing.cards.timetable') },
            { value: 'photos', label: t('sharing.cards.photos') },
          ]}
          value={cardKind}
          onChange={setCardKind}
        />
        {records.some((record) => record.note !== null) && (
          <Row justify="space-between" style={styles.notesRow}>
            <AppText
              aria-hidden
              variant="subhead"
              maxScale={FIXED_AREA_TEXT_SCALE}
            >
              {t('sharing.includeNotes')}
            </AppText>
            <AppSwitch
              label={t('sharing.includeNotes')}
              value={includesNotes}
              onChange={setIncludesNotes}
            />
          </Row>
        )}
      </Column>
      <CardPane
        key={cardKind}
        cardKind={cardKind}
        walk={walk}
        records={includesNotes ? records : removeNotes(records)}
        certifiedAt={certifiedAt}
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  options: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  notesRow: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
});
