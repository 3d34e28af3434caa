import type { ReactNode } from 'react';

import { NoteEditor } from '@/features/attachments/presentation/note-editor';
import { PhotoEditor } from '@/features/attachments/presentation/photo-editor';
import type { Walk } from '@/features/challenges/domain/walk';
import { EditTimesSheet } from '@/features/corrections/presentation/edit-times-sheet';
import { RemoveArrivalDialog } from '@/features/corrections/presentation/remove-arrival-dialog';
import type { Stop } from '@/features/rail/domain/line';
import { ShareSheet } from '@/features/sharing/presentation/share-sheet';
import { StationSheet } from '@/features/stations/presentation/station-sheet';

import { AbandonDialog } from './_abandon-dialog';
import { FinishHereDialog } from './_finish-here-dialog';
import { UndoDialog } from './_undo-dialog';

export type OverlayRequest =
  | { readonly name: 'note' | 'photo' | 'editTimes' | 'share' }
  | { readonly name: 'removeArrival' | 'finishHere' | 'abandon' }
  | { readonly name: 'undo'; readonly requestedAtMs: number }
  | { readonly name: 'station'; readonly stop: Stop };

export type OverlayHandler = (request: OverlayRequest) => void;

interface WalkOverlayProps {
  readonly walk: Walk;
  readonly request: OverlayRequest | null;
  readonly onClose: () => void;
}

/** Shows the overlay that `request` names. The editors apply to the last leg. */
export function WalkOverlay({
  walk,
  request,
  onClose,
}: WalkOverlayProps): ReactNode {
  const { challenge } = walk;
  const record = walk.records.at(-1);
  if (!request) return null;

  switch (request.name) {
    case 'note':
      return record && <NoteEditor record={record} onClose={onClose} />;
    case 'photo':
      return record && <PhotoEditor record={record} onClose={onClose} />;
    case 'editTimes':
      return record && <EditTimesSheet record={record} onClose={onClose} />;
    case 'share':
      return <ShareSheet walk={walk} onClose={onClose} />;
    case 'removeArrival':
      return <RemoveArrivalDialog walk={walk} onClose={onClose} />;
    case 'finishHere':
      return <FinishHereDialog challenge={challenge} onClose={onClose} />;
    case 'abandon':
      return <AbandonDialog challengeId={challenge.id} onClose={onClose} />;
    case 'undo':
      return (
        <UndoDialog
          challenge={challenge}
          requestedAtMs={request.requestedAtMs}
          onClose={onClose}
        />
      );
    case 'station':
      return <StationSheet stop={request.stop} onClose={onClose} />;
  }
}
