import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAppContext } from '../../hooks/useAppContext';
import type { Bird } from '../../models/bird';
import { radii } from '../../theme/tokens';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

import { BirdAvatar } from './BirdAvatar';

/** An avatar that opens the bird's photo at the width of the screen. Without a photo it is not pressable. */
export function BirdPhotoButton({ bird, size }: { bird: Bird; size: number }) {
  const { photoStore } = useAppContext();
  const [isOpen, setIsOpen] = useState(false);
  const avatar = <BirdAvatar photoUri={bird.photoUri} size={size} />;
  if (bird.photoUri === null) return avatar;
  return (
    <>
      <Touchable aria-label="View photo" onPress={() => setIsOpen(true)}>
        {avatar}
      </Touchable>
      {isOpen && (
        <Sheet title={bird.name} onClose={() => setIsOpen(false)}>
          <Image
            accessible
            accessibilityLabel={`Photo of ${bird.name}`}
            source={{ uri: photoStore.getDisplayUri(bird.photoUri) }}
            cachePolicy="memory"
            contentFit="contain"
            style={styles.photo}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 1, borderRadius: radii.lg },
});
