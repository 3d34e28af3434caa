import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { useTheme } from '../theme/use-theme';

interface AppSwitchProps {
  readonly label: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => unknown;
}

export function AppSwitch({
  label,
  value,
  onChange,
}: AppSwitchProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Switch
      accessible
      accessibilityLabel={label}
      value={value}
      onValueChange={(nextValue) => void onChange(nextValue)}
      trackColor={{ true: colors.primary, false: colors.outline }}
      thumbColor={colors.badge}
      style={styles.switch}
    />
  );
}

const styles = StyleSheet.create({
  switch: { alignSelf: 'center' },
});
