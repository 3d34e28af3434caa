import ShareIcon from 'lucide-static/icons/share.svg';
import TextIcon from 'lucide-static/icons/text.svg';
import {
  type ReactNode,
  useCallback,
  useDeferredValue,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';

import { Button } from '@/core/components/button';
import { Row } from '@/core/components/flex';
import { ScreenFooter } from '@/core/components/screen';
import { useShare } from '@/core/files/use-share';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { getLine } from '@/features/rail/domain/line';

import { PhotoCard } from '../cards/photo-card';
import { SummaryCard, type SummaryCardProps } from '../cards/summary-card';
import { TimetableCard } from '../cards/timetable-card';
import { CardPreview } from './_card-preview';
import { useFormatTimetable } from './_use-format-timetable';

const FILE_NAME_SUFFIXES = {
  summary: '',
  timetable: '-timetable',
  photos: '-photos',
};

export type CardKind = keyof typeof FILE_NAME_SUFFIXES;

interface CardPaneProps extends SummaryCardProps {
  readonly cardKind: CardKind;
}

/** One card and its buttons. Share image waits for every stamp and photo. */
export function CardPane({
  cardKind,
  walk,
  records,
  certifiedAt,
}: CardPaneProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();
  const runShare = useShare();
  const line = getLine(walk.challenge.lineId);
  const formatTimetable = useFormatTimetable(line, records);
  const cardRef = useRef<View>(null);
  const [isSharingImage, setIsSharingImage] = useState(false);
  const [displayedPhotoIds, setDisplayedPhotoIds] = useState(new Set<string>());
  // The photo card has up to 46 stamps, so its first frame omits them.
  const showsStamps = useDeferredValue(true, cardKind !== 'photos');

  const markPhotoDisplayed = useCallback((photoId: string) => {
    setDisplayedPhotoIds((photoIds) => new Set(photoIds).add(photoId));
  }, []);
  const isLoadingPhotos =
    cardKind === 'photos' &&
    records.some(({ photoId }) => photoId && !displayedPhotoIds.has(photoId));

  async function shareImage(): Promise<void> {
    const card = cardRef.current;
    if (!card) return;
    const fileName = `hitoeki-${line.id}${FILE_NAME_SUFFIXES[cardKind]}.png`;
    setIsSharingImage(true);
    await runShare((files) => files.shareViewImage(card, fileName));
    setIsSharingImage(false);
  }

  return (
    <>
      <CardPreview cardRef={cardRef}>
        {cardKind === 'summary' && (
          <SummaryCard
            walk={walk}
            records={records}
            certifiedAt={certifiedAt}
          />
        )}
        {cardKind === 'timetable' && (
          <TimetableCard line={line} records={records} />
        )}
        {cardKind === 'photos' && (
          <PhotoCard
            line={line}
            records={records}
            showsStamps={showsStamps}
            onPhotoDisplay={markPhotoDisplayed}
          />
        )}
      </CardPreview>
      <ScreenFooter>
        <Row gap="sm" align="stretch">
          <Button
            label={t('sharing.shareText')}
            icon={isNarrow ? undefined : TextIcon}
            variant="secondary"
            size="regular"
            onPress={() =>
              runShare((files) => files.shareMessage(formatTimetable()))
            }
            style={styles.button}
          />
          <Button
            label={t('sharing.shareImage')}
            icon={isNarrow ? undefined : ShareIcon}
            size="regular"
            isBusy={!showsStamps || isLoadingPhotos || isSharingImage}
            onPress={shareImage}
            style={styles.button}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
