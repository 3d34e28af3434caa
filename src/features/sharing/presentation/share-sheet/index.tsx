import ShareIcon from 'lucide-static/icons/share.svg';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { useShare } from '@/core/files/use-share';
import { Sheet } from '@/core/overlays/sheet';
import { TextScaleLimit } from '@/core/theme/text-scale';
import { radii } from '@/core/theme/tokens';
import { lightTheme, ThemeContext } from '@/core/theme/use-theme';
import type { DayNumber } from '@/core/time/japan-time';
import type { Walk } from '@/features/challenges/domain/walk';

import { ShareCard } from './_share-card';

interface ShareSheetProps {
  /** Must have at least one record. */
  readonly walk: Walk;
  /** Limits the cards to the legs of this day. */
  readonly day?: DayNumber;
  readonly onClose: () => void;
}

/** Previews the card, which is light and unscaled on every phone, and shares it. */
export function ShareSheet({ walk, onClose }: ShareSheetProps): ReactNode {
  const { t } = useTranslation();
  const shareFile = useShare();
  const cardRef = useRef<View>(null);

  async function handleShare(): Promise<void> {
    const card = cardRef.current;
    if (!card) return;
    const fileName = `hitoeki-${walk.challenge.lineId}.png`;
    await shareFile((files) => files.shareViewImage(card, fileName));
  }

  return (
    <Sheet title={t('sharing.title')} onClose={onClose}>
      <View style={styles.preview}>
        <ThemeContext value={lightTheme}>
          <TextScaleLimit max={1}>
            <ShareCard ref={cardRef} walk={walk} />
          </TextScaleLimit>
        </ThemeContext>
      </View>
      <Button
        label={t('sharing.shareImage')}
        icon={ShareIcon}
        onPress={handleShare}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radii.card, overflow: 'hidden' },
});
