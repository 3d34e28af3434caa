import { buildTypicalHistory } from '../../dev/samples/sample-records';

const typical = buildTypicalHistory();

export const SCENES = {
  'share-certificate': {
    path: '/walk/ginza',
    history: typical,
    presses: ['sharing.share'],
  },
  'share-record': {
    path: '/challenges/tozai',
    history: typical,
    presses: ['common.more', 'sharing.share'],
  },
};
