import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { usePhotoFile } from './use-photo-file';

interface PhotoImageProps {
  readonly photoId: string;
  /** Sizes the frame, which the photo covers. */
  readonly style: StyleProp<ViewStyle>;
  /** Centred in the frame if the file is missing. */
  readonly fallback: ReactNode;
}

/** A decorative photo, which a view capture includes. */
export function PhotoImage({
  photoId,
  style,
  fallback,
}: PhotoImageProps): ReactNode {
  const { uri, isMissing, markMissing } = usePhotoFile(photoId);

  return (
    <View style={[styles.frame, style]}>
      {isMissing && fallback}
      {uri !== null && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          // A disk cache would keep a copy of a deleted photo.
          cachePolicy="memory"
          loading="eager"
          onError={markMissing}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
