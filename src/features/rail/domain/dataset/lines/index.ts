import type { LineDefinition, LineId } from '../../line-definition';
import { CHIYODA_LINE } from './chiyoda';
import { CHUO_LINE } from './chuo';
import { FUKUTOSHIN_LINE } from './fukutoshin';
import { GINZA_LINE } from './ginza';
import { HANZOMON_LINE } from './hanzomon';
import { HIBIYA_LINE } from './hibiya';
import { KEIHIN_TOHOKU_LINE } from './keihin-tohoku';
import { MARUNOUCHI_LINE } from './marunouchi';
import { NAMBOKU_LINE } from './namboku';
import { TOZAI_LINE } from './tozai';
import { YAMANOTE_LINE } from './yamanote';
import { YURAKUCHO_LINE } from './yurakucho';

export const LINE_DEFINITIONS: Readonly<Record<LineId, LineDefinition>> = {
  yamanote: YAMANOTE_LINE,
  chuo: CHUO_LINE,
  tozai: TOZAI_LINE,
  marunouchi: MARUNOUCHI_LINE,
  ginza: GINZA_LINE,
  hanzomon: HANZOMON_LINE,
  namboku: NAMBOKU_LINE,
  hibiya: HIBIYA_LINE,
  fukutoshin: FUKUTOSHIN_LINE,
  chiyoda: CHIYODA_LINE,
  yurakucho: YURAKUCHO_LINE,
  'keihin-tohoku': KEIHIN_TOHOKU_LINE,
};
