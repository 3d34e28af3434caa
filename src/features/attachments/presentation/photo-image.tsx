import { Image } from 'expo-image';
import { type ReactNode, useEffect } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { usePhotoFile } from './use-photo-file';

interface PhotoImageProps {
  readonly photoId: string;
  /** Sizes the frame, which the photo covers. */
  readonly style: StyleProp<ViewStyle>;
  /** Centred in the frame if the file is missing. */
  readonly fallback: ReactNode;
  /** Decodes at the frame's size on iOS, as Android always does, to save memory. */
  readonly isDownsampled?: boolean;
  /** Called when the photo or `fallback` is displayed. Must be a stable reference. */
  readonly onDisplay?: (photoId: string) => void;
}

/** A decorative photo, which a view capture includes. */
export function PhotoImage({
  photoId,
  style,
  fallback,
  isDownsampled = false,
  onDisplay,
}: PhotoImageProps): ReactNode {
  const { uri, isMissing, markMissing } = usePhotoFile(photoId);

  useEffect(() => {
    if (isMissing) onDisplay?.(photoId);
  }, [isMissing, onDisplay, photoId]);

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
          enforceEarlyResizing={isDownsampled}
          onDisplay={() => onDisplay?.(photoId)}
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
