import BottomSheet from '@gorhom/bottom-sheet';
import CloseIcon from 'lucide-static/icons/x.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/app-text';
import { ContentSheet } from '../components/content-sheet';
import { Row } from '../components/flex';
import { IconButton } from '../components/icon-button';
import { radii, sizes, spacing } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { Overlay } from './overlay';

const HANDLE_SIZE = { width: 40, height: 5 };

export interface SheetProps {
  readonly title: string;
  /** `undefined` makes the sheet non-dismissible. */
  readonly onClose: (() => void) | undefined;
  readonly children: ReactNode;
}

interface SheetFrameProps extends SheetProps {
  /** A fixed height. Without it, the sheet is as tall as its content. */
  readonly snapPoints?: string[];
}

// The library's own handle and background have English accessibility labels.
function SheetHandle(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: colors.outline }]} />
    </View>
  );
}

function SheetBackground({ style }: ViewProps): ReactNode {
  return <ContentSheet style={style} />;
}

export function SheetTitle({
  title,
  onClose,
}: Omit<SheetProps, 'children'>): ReactNode {
  const { t } = useTranslation();

  return (
    <Row style={styles.titleRow}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {onClose && (
        <IconButton
          icon={CloseIcon}
          label={t('common.close')}
          variant="plain"
          onPress={onClose}
        />
      )}
    </Row>
  );
}

export function SheetFrame({
  title,
  snapPoints,
  onClose,
  children,
}: SheetFrameProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <Overlay label={title} onDismiss={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.area}>
        <View style={styles.area}>
          <BottomSheet
            snapPoints={snapPoints}
            enableDynamicSizing={!snapPoints}
            enablePanDownToClose={onClose !== undefined}
            topInset={insets.top + spacing.sm}
            onClose={onClose}
            handleComponent={SheetHandle}
            backgroundComponent={SheetBackground}
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel=""
          >
            {children}
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, pointerEvents: 'box-none' },
  handleArea: { alignItems: 'center', paddingTop: spacing.sm },
  handle: { ...HANDLE_SIZE, borderRadius: radii.pill },
  titleRow: {
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
});
