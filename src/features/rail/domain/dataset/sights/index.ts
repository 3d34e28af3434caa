import { SIGHTS_A_TO_G } from './a-to-g';
import { SIGHTS_H_TO_J } from './h-to-j';
import { SIGHTS_K } from './k';
import { SIGHTS_M } from './m';
import { SIGHTS_N } from './n';
import { SIGHTS_O_TO_R } from './o-to-r';
import { SIGHTS_S } from './s';
import { SIGHTS_T } from './t';
import { SIGHTS_U_TO_Z } from './u-to-z';

/**
 * One sight per station id, split by the id's first letter. The texts are
 * model-written. See docs/dataset.md.
 */
export const SIGHT_TABLE = {
  ...SIGHTS_A_TO_G,
  ...SIGHTS_H_TO_J,
  ...SIGHTS_K,
  ...SIGHTS_M,
  ...SIGHTS_N,
  ...SIGHTS_O_TO_R,
  ...SIGHTS_S,
  ...SIGHTS_T,
  ...SIGHTS_U_TO_Z,
};
