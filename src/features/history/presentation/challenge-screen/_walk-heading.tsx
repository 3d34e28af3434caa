import ShareIcon from 'lucide-static/icons/share.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Column, Row } from '@/core/components/flex';
import { useScreenSize } from '@/core/theme/use-screen-size';
import type { DayNumber } from '@/core/time/japan-time';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import type { Walk } from '@/features/challenges/domain/walk';
import { useWalkCaption } from '@/features/challenges/presentation/use-walk-caption';
import { ShareSheet } from '@/features/sharing/presentation/share-sheet';

interface WalkHeadingProps {
  readonly walk: Walk;
  /** The legs of `day`, or all legs of `walk` if `day` is undefined. */
  readonly records: readonly SegmentRecord[];
  readonly day: DayNumber | undefined;
}

/** Names the ends of `records`, beside the button that shares them. */
export function WalkHeading({
  walk,
  records,
  day,
}: WalkHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useScreenSize();
  const { section } = useWalkCaption(records);
  const [isSharing, setIsSharing] = useState(false);
  const Container = isLargeText ? Column : Row;

  return (
    <Container gap="sm" justify="space-between">
      <AppText role="heading" weight="bold" style={styles.section}>
        {section}
      </AppText>
      <Button
        label={t('sharing.share')}
        icon={ShareIcon}
        variant="secondary"
        size="small"
        onPress={() => setIsSharing(true)}
      />
      {isSharing && (
        <ShareSheet walk={walk} day={day} onClose={() => setIsSharing(false)} />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  section: { flexShrink: 1 },
});
