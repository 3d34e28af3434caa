import ShareIcon from 'lucide-static/icons/share.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Row } from '@/core/components/flex';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import type { Walk } from '@/features/challenges/domain/walk';
import { useWalkCaption } from '@/features/challenges/presentation/use-walk-caption';
import { ShareSheet } from '@/features/sharing/presentation/share-sheet';

interface WalkHeadingProps {
  readonly walk: Walk;
  /** All legs of `walk`, or those of one day. */
  readonly records: readonly SegmentRecord[];
}

/** Names the ends of `records`, beside the button that shares them. */
export function WalkHeading({ walk, records }: WalkHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { section } = useWalkCaption(records);
  const [isSharing, setIsSharing] = useState(false);

  return (
    <Row gap="sm" style={styles.heading}>
      <AppText role="heading" weight="bold" style={styles.section}>
        {section}
      </AppText>
      <Button
        label={t('sharing.share')}
        icon={ShareIcon}
        variant="secondary"
        size="small"
        onPress={() => setIsSharing(true)}
        style={styles.button}
      />
      {isSharing && (
        <ShareSheet
          walk={walk}
          records={records}
          onClose={() => setIsSharing(false)}
        />
      )}
    </Row>
  );
}

// With long station names, the button wraps to a row of its own and fills it.
const styles = StyleSheet.create({
  heading: { flexWrap: 'wrap' },
  section: { flexGrow: 100, flexShrink: 1 },
  button: { flexGrow: 1 },
});
