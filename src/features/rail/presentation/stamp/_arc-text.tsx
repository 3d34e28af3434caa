import type { ReactElement } from 'react';
import { G, Text } from 'react-native-svg';

import { fontFamilies } from '@/core/theme/typography';

import { CAP_HEIGHT_EM } from './glyph-metrics';
import type { ArcLayout } from './text-layout';

interface ArcTextProps {
  readonly layout: ArcLayout;
  readonly side: 'top' | 'bottom';
  readonly color: string;
}

/**
 * Rotates each glyph about the origin. A `TextPath` would need `letterSpacing`,
 * which react-native-svg measures differently on iOS and Android.
 */
export function ArcText({ layout, side, color }: ArcTextProps): ReactElement {
  const { radius, fontSize, glyphs } = layout;
  const direction = side === 'top' ? 1 : -1;
  const baselineY = -direction * radius + (fontSize * CAP_HEIGHT_EM) / 2;

  return (
    <G>
      {glyphs.map(({ character, angleDeg }, index) => (
        <Text
          key={index}
          x={0}
          y={baselineY}
          transform={`rotate(${(direction * angleDeg).toFixed(2)})`}
          textAnchor="middle"
          fontFamily={fontFamilies.latin.bold}
          fontSize={fontSize}
          fill={color}
        >
          {character}
        </Text>
      ))}
    </G>
  );
}
