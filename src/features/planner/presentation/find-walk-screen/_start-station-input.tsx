import SearchIcon from 'lucide-static/icons/search.svg';
import ClearIcon from 'lucide-static/icons/x.svg';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row } from '@/core/components/flex';
import { Icon } from '@/core/components/icon';
import { IconButton } from '@/core/components/icon-button';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { FIXED_AREA_TEXT_SCALE, textVariants } from '@/core/theme/typography';
import { useTheme } from '@/core/theme/use-theme';

const MAX_QUERY_LENGTH = 60;

interface StartStationInputProps {
  readonly hasText: boolean;
  readonly onChangeText: (text: string) => void;
}

/** Uncontrolled, because setting `value` can interrupt Japanese composition. */
export function StartStationInput({
  hasText,
  onChangeText,
}: StartStationInputProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    inputRef.current?.clear();
    onChangeText('');
  }

  return (
    <Row>
      <TextInput
        ref={inputRef}
        aria-label={t('planner.searchLabel')}
        placeholder={t('planner.searchPlaceholder')}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={FIXED_AREA_TEXT_SCALE}
        onChangeText={onChangeText}
        style={[
          styles.input,
          { color: colors.text, backgroundColor: colors.fill },
        ]}
      />
      <View style={styles.icon}>
        <Icon source={SearchIcon} color="textSecondary" />
      </View>
      {hasText && (
        <View style={styles.clearButton}>
          <IconButton
            icon={ClearIcon}
            label={t('planner.clearSearch')}
            variant="plain"
            isRepeatable
            onPress={clearText}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    width: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: sizes.touchTarget,
    borderRadius: radii.button,
    fontSize: textVariants.body.fontSize,
  },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
