import { listRemovedPhotoIds } from './photo-references';

function buildWalkWithPhotos(...photoIds) {
  return { records: photoIds.map((photoId) => ({ photoId })) };
}

describe('listRemovedPhotoIds', () => {
  it('lists the replaced photoId of a changed walk', () => {
    const previousWalks = [buildWalkWithPhotos('photo-1', 'photo-2')];
    const nextWalks = [buildWalkWithPhotos('photo-1', 'photo-3')];

    expect(listRemovedPhotoIds(previousWalks, nextWalks)).toEqual(['photo-2']);
  });

  it('excludes a photoId that an unchanged walk references', () => {
    const deletedWalk = buildWalkWithPhotos('photo-1', 'photo-2');
    const unchangedWalk = buildWalkWithPhotos('photo-1');

    expect(
      listRemovedPhotoIds([deletedWalk, unchangedWalk], [unchangedWalk])
    ).toEqual(['photo-2']);
  });
});
