import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { useTheme } from '@/core/theme/use-theme';

import type { Line, Stop } from '../domain/line';

const BADGE_SIZES = { xs: 22, sm: 34, md: 40, lg: 48 } as const;

type BadgeSize = keyof typeof BADGE_SIZES;

interface BadgeProps {
  readonly line: Line;
  readonly size: BadgeSize;
  /** Each row's font size is a fraction of the badge's size. */
  readonly rows: readonly { readonly text: string; readonly scale: number }[];
}

interface LineBadgeProps {
  readonly line: Line;
  readonly size?: BadgeSize;
}

interface StopBadgeProps {
  readonly stop: Stop;
  readonly size?: BadgeSize;
}

/** As on station signs: a rounded square for JR, a circle for Tokyo Metro. */
function Badge({ line, size, rows }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const length = BADGE_SIZES[size];

  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        {
          width: length,
          height: length,
          borderRadius: length * (line.operator === 'jr-east' ? 0.24 : 0.5),
          borderWidth: Math.round(length * 0.1),
          borderColor: line.colorHex,
          backgroundColor: colors.badge,
        },
      ]}
    >
      {rows.map(({ text, scale }) => (
        <AppText
          key={scale}
          weight="bold"
          color="onBadge"
          maxScale={1}
          style={{ fontSize: length * scale, lineHeight: length * scale * 1.1 }}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

export function LineBadge({ line, size = 'md' }: LineBadgeProps): ReactNode {
  const scale = size === 'xs' ? 0.46 : 0.38;
  return <Badge line={line} size={size} rows={[{ text: line.code, scale }]} />;
}

export function StopBadge({ stop, size = 'md' }: StopBadgeProps): ReactNode {
  const rows = [
    { text: stop.code.slice(0, -2), scale: 0.25 },
    { text: stop.code.slice(-2), scale: 0.36 },
  ];
  return <Badge line={stop.line} size={size} rows={rows} />;
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
