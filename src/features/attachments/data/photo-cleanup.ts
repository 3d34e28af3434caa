import { logError } from '@/core/errors/log-error';
import type { ChallengeRepository } from '@/features/challenges/domain/challenge-repository';
import type { Walk } from '@/features/challenges/domain/walk';

import { listRemovedPhotoIds } from '../domain/photo-references';
import type { PhotoFiles } from '../domain/photo-service';

/**
 * Wraps `repository`, so that a successful save deletes the files whose last
 * reference it removed. A load deletes nothing, whatever it finds.
 */
export function addPhotoCleanup(
  repository: ChallengeRepository,
  photos: PhotoFiles
): ChallengeRepository {
  let committedWalks: readonly Walk[] = [];

  return {
    ...repository,

    async load() {
      const outcome = await repository.load();
      committedWalks = outcome.status === 'ready' ? outcome.history.walks : [];
      return outcome;
    },

    async save(history) {
      const result = await repository.save(history);
      if (result.isErr()) return result;

      const removedIds = listRemovedPhotoIds(committedWalks, history.walks);
      committedWalks = history.walks;
      for (const photoId of removedIds)
        await photos.deletePhoto(photoId).catch(logError);
      return result;
    },

    erase() {
      committedWalks = [];
      return repository.erase();
    },
  };
}
