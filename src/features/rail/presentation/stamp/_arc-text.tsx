import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import { fontFamilies } from '@/core/theme/typography';

import { type ArcLayout, type ArcSide, listGlyphOrigins } from './text-layout';

interface ArcTextProps {
  readonly layout: ArcLayout;
  readonly side: ArcSide;
  readonly color: string;
}

/**
 * One element with a position and a rotation for each glyph. A `TextPath` would
 * need `letterSpacing`, which react-native-svg measures differently on iOS and
 * Android.
 */
export function ArcText({ layout, side, color }: ArcTextProps): ReactElement {
  const origins = listGlyphOrigins(layout, side);

  return (
    <Text
      x={origins.map((origin) => origin.x)}
      y={origins.map((origin) => origin.y)}
      rotate={origins.map((origin) => origin.rotationDeg)}
      // Android adds automatic kerning to an explicit `x`.
      kerning={0}
      fontFamily={fontFamilies.latin.bold}
      fontSize={layout.fontSize}
      fill={color}
    >
      {layout.glyphs.map((glyph) => glyph.character).join('')}
    </Text>
  );
}
