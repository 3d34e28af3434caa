// A leg's photo at full screen, dark in both themes. `ViewerPage` draws it, and
// its Replace and Remove open the source sheet and a confirmation above it.
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/core/components/flex';
import { ConfirmDialog } from '@/core/overlays/confirm-dialog';
import { Overlay } from '@/core/overlays/overlay';
import { darkTheme, ThemeContext } from '@/core/theme/use-theme';
import { createRecordCommand } from '@/features/challenges/domain/commands/command';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { findWalk } from '@/features/challenges/domain/walk-history';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import { useRunCommand } from '@/features/challenges/presentation/use-run-command';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { PhotoSourceSheet } from '../photo-source-sheet';
import { ViewerPage } from './_viewer-page';

interface PhotoViewerProps {
  readonly record: SegmentRecord;
  readonly onClose: () => void;
}

export function PhotoViewer({ record, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const { getStationName } = useRailNames();
  const runCommand = useRunCommand();
  const [overlay, setOverlay] = useState<'replace' | 'remove' | null>(null);
  // The caller's `record` can predate a replacement.
  const photoId = useChallengeStore(
    ({ history }) =>
      findWalk(history, record.challengeId)?.records.find(
        ({ id }) => id === record.id
      )?.photoId
  );
  const station = getStationName(record.toStationId);
  const closeOverlay = (): void => setOverlay(null);

  async function handleRemove(): Promise<void> {
    if (await runCommand(createRecordCommand(record, { photoId: null })))
      onClose();
  }

  if (!photoId) return null;
  return (
    <>
      <StatusBar style="light" />
      <Overlay label={t('photos.title', { station })} onDismiss={onClose}>
        <ThemeContext value={darkTheme}>
          <Column flex={1} collapsable={false} aria-hidden={overlay !== null}>
            <ViewerPage
              record={record}
              photoId={photoId}
              onReplace={() => setOverlay('replace')}
              onRemove={() => setOverlay('remove')}
              onClose={onClose}
            />
          </Column>
        </ThemeContext>
      </Overlay>
      {overlay === 'replace' && (
        <PhotoSourceSheet record={record} onClose={closeOverlay} />
      )}
      {overlay === 'remove' && (
        <ConfirmDialog
          title={t('photos.removeTitle')}
          message={t('photos.removeMessage')}
          confirmLabel={t('photos.removeConfirm')}
          isDestructive
          onConfirm={handleRemove}
          onDismiss={closeOverlay}
        />
      )}
    </>
  );
}
