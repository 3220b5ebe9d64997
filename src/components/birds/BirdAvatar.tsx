import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useAppContext } from '../../hooks/useAppContext';
import { applyOpacity, TINT_OPACITY } from '../../theme/palettes';
import { usePalette } from '../../theme/themeContext';
import { Mark } from '../ui/Mark';

interface BirdAvatarProps {
  /** `Bird.photoUri`. */
  photoUri: string | null;
  /** A picked JPEG that is not saved yet. Takes precedence over `photoUri`. */
  base64?: string | null;
  size: number;
}

/** Shows the brand mark when there is no photo, or while it loads. */
export function BirdAvatar({ photoUri, base64, size }: BirdAvatarProps) {
  const { photoStore } = useAppContext();
  const backgroundColor = applyOpacity(usePalette().accent, TINT_OPACITY);
  const uri = base64 ? `data:image/jpeg;base64,${base64}` : photoUri && photoStore.getDisplayUri(photoUri);
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      <Mark size={size * 0.72} />
      {uri ? (
        <Image
          testID="bird-photo"
          source={{ uri }}
          cachePolicy="memory"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
