import { type ReactNode, useState } from 'react';

import type { SegmentRecord } from '@/features/challenges/domain/segment-record';

import { PhotoSourceSheet } from './photo-source-sheet';
import { PhotoViewer } from './photo-viewer';

interface PhotoEditorProps {
  readonly record: SegmentRecord;
  readonly onClose: () => void;
}

/** Adds a photo to `record`, or opens the viewer if it had one when mounted. */
export function PhotoEditor({ record, onClose }: PhotoEditorProps): ReactNode {
  const [hadPhoto] = useState(record.photoId !== null);

  return hadPhoto ? (
    <PhotoViewer record={record} onClose={onClose} />
  ) : (
    <PhotoSourceSheet record={record} onClose={onClose} />
  );
}
