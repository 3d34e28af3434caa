import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

interface NoteTextProps {
  readonly note: string;
}

export function NoteText({ note }: NoteTextProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.note, { borderColor: colors.outline }]}>
      <AppText variant="subhead" isUserText>
        {note}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    marginTop: spacing.xs,
    paddingLeft: spacing.sm,
    borderLeftWidth: spacing.xxs,
  },
});
