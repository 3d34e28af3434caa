import interBold from '@/assets/fonts/Inter-Bold.ttf';
import interRegular from '@/assets/fonts/Inter-Regular.ttf';
import interSemiBold from '@/assets/fonts/Inter-SemiBold.ttf';
import notoBold from '@/assets/fonts/NotoSansJP-Bold.ttf';
import notoRegular from '@/assets/fonts/NotoSansJP-Regular.ttf';
import notoSemiBold from '@/assets/fonts/NotoSansJP-SemiBold.ttf';

import { fontFamilies } from './typography';

export const fontAssets = {
  [fontFamilies.latin.regular]: interRegular,
  [fontFamilies.latin.semibold]: interSemiBold,
  [fontFamilies.latin.bold]: interBold,
  [fontFamilies.japanese.regular]: notoRegular,
  [fontFamilies.japanese.semibold]: notoSemiBold,
  [fontFamilies.japanese.bold]: notoBold,
};
