import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { CANVAS_SIZE } from './geometry';

const VIEW_BOX = `0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`;
const CENTER_TRANSFORM = `translate(${CANVAS_SIZE / 2} ${CANVAS_SIZE / 2})`;

interface StampCanvasProps {
  readonly size: number;
  readonly rotationDeg?: number;
  /** SVG elements, in canvas units. */
  readonly children: ReactNode;
  /** React Native views, centred above the SVG. */
  readonly overlay?: ReactNode;
}

export function StampCanvas({
  size,
  rotationDeg = 0,
  children,
  overlay,
}: StampCanvasProps): ReactElement {
  // On native, `Svg` truncates a fractional width, which would clip the frame.
  const side = Math.floor(size);
  const transform = [{ rotate: `${rotationDeg}deg` }];

  return (
    <View
      aria-hidden
      style={[styles.canvas, { width: side, height: side, transform }]}
    >
      <Svg width={side} height={side} viewBox={VIEW_BOX}>
        <G transform={CENTER_TRANSFORM}>{children}</G>
      </Svg>
      {overlay !== undefined && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>{overlay}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { pointerEvents: 'none' },
  overlay: { alignItems: 'center', justifyContent: 'center' },
});
