import type { ReactNode } from 'react';

import { NoteEditor } from '@/features/attachments/presentation/note-editor';
import { PhotoEditor } from '@/features/attachments/presentation/photo-editor';
import type { Walk } from '@/features/challenges/domain/walk';
import { EditTimesSheet } from '@/features/corrections/presentation/edit-times-sheet';
import type { Stop } from '@/features/rail/domain/line';
import { ShareSheet } from '@/features/sharing/presentation/share-sheet';
import { StationSheet } from '@/features/stations/presentation/station-sheet';

export type OverlayRequest =
  | { readonly name: 'note' | 'photo' | 'editTimes' | 'share' }
  | { readonly name: 'station'; readonly stop: Stop };

export type OverlayHandler = (request: OverlayRequest) => void;

interface WalkOverlayProps {
  readonly walk: Walk;
  readonly request: OverlayRequest;
  readonly onClose: () => void;
}

/** Shows the overlay that `request` names. The editors apply to the last leg. */
export function WalkOverlay({
  walk,
  request,
  onClose,
}: WalkOverlayProps): ReactNode {
  const record = walk.records.at(-1);

  switch (request.name) {
    case 'note':
      return record && <NoteEditor record={record} onClose={onClose} />;
    case 'photo':
      return record && <PhotoEditor record={record} onClose={onClose} />;
    case 'editTimes':
      return record && <EditTimesSheet record={record} onClose={onClose} />;
    case 'share':
      return <ShareSheet walk={walk} onClose={onClose} />;
    case 'station':
      return <StationSheet stop={request.stop} onClose={onClose} />;
  }
}
