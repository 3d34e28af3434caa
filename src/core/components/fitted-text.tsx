import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet } from 'react-native';

import { getItem } from '../collections/get-item';
import { textVariants } from '../theme/typography';
import { AppText } from './app-text';

const VARIANTS = ['station', 'title', 'heading', 'body'] as const;

/** A height above this many line heights means that the text has wrapped. */
const WRAP_THRESHOLD = 1.5;

interface FittedTextProps {
  readonly children: string;
  readonly maxVariant: (typeof VARIANTS)[number];
}

function ShrinkingText({ children, maxVariant }: FittedTextProps): ReactNode {
  const [variantIndex, setVariantIndex] = useState(
    VARIANTS.indexOf(maxVariant)
  );
  const variant = getItem(VARIANTS, variantIndex);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const lineCount =
      nativeEvent.layout.height / textVariants[variant].lineHeight;
    if (lineCount > WRAP_THRESHOLD && variantIndex < VARIANTS.length - 1) {
      setVariantIndex(variantIndex + 1);
    }
  }

  return (
    <AppText
      variant={variant}
      weight="bold"
      maxScale={1}
      onLayout={handleLayout}
      style={styles.text}
    >
      {children}
    </AppText>
  );
}

/** Bold text in the largest variant that fits on one line. The smallest variant wraps. */
export function FittedText(props: FittedTextProps): ReactNode {
  return (
    <ShrinkingText key={`${props.maxVariant} ${props.children}`} {...props} />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
