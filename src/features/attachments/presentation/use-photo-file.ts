import { useEffect, useState } from 'react';

import { useRequiredContext } from '@/core/state/use-required-context';

import { PhotoServiceContext } from './photo-service-context';

interface PhotoLookup {
  readonly photoId: string;
  readonly uri: string | null;
}

interface PhotoFile {
  /** `null` during the lookup, and if `isMissing`. */
  readonly uri: string | null;
  readonly isMissing: boolean;
  /** For a file that exists and cannot be displayed. */
  readonly markMissing: () => void;
}

export function usePhotoFile(photoId: string): PhotoFile {
  const photos = useRequiredContext(PhotoServiceContext);
  const [lookup, setLookup] = useState<PhotoLookup | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void photos
      .getPhotoUri(photoId)
      .catch(() => null)
      .then((uri) => isCurrent && setLookup({ photoId, uri }));
    return () => {
      isCurrent = false;
    };
  }, [photos, photoId]);

  // A recycled list cell still holds the lookup of its previous `photoId`.
  const isResolved = lookup?.photoId === photoId;
  return {
    uri: isResolved ? lookup.uri : null,
    isMissing: isResolved && lookup.uri === null,
    markMissing: () => setLookup({ photoId, uri: null }),
  };
}
