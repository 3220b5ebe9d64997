import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { BirdFormState } from '../../hooks/birds/useBirdForm';
import { useAppContext } from '../../hooks/useAppContext';
import { spacing } from '../../theme/tokens';
import { showErrorToast } from '../../utils/toast';
import { Banner } from '../ui/Banner';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

import { BirdAvatar } from './BirdAvatar';

export function BirdPhotoField({ form, pickPhoto, removePhoto, deniedPhotoSource }: BirdFormState) {
  const { system } = useAppContext();
  const [photoUri, photoBase64] = useWatch({ control: form.control, name: ['photoUri', 'photoBase64'] });
  return (
    <>
      <View style={styles.row}>
        <BirdAvatar photoUri={photoUri} base64={photoBase64} size={88} />
        <View style={styles.actions}>
          <ChipRow>
            <Chip icon="camera-outline" label="Camera" onPress={() => pickPhoto('camera')} />
            <Chip icon="image-outline" label="Gallery" onPress={() => pickPhoto('gallery')} />
            {(photoUri ?? photoBase64) !== null && (
              <Chip icon="close" label="Remove" accessibilityLabel="Remove photo" onPress={removePhoto} />
            )}
          </ChipRow>
        </View>
      </View>
      {deniedPhotoSource && (
        <Banner
          icon="camera-off-outline"
          title={`Tiercel has no access to the ${deniedPhotoSource}`}
          message="You can save the bird without a photo, or allow access in your device settings."
        >
          <Chip
            isEmphasized
            label="Open settings"
            onPress={() => system.openAppSettings().catch(showErrorToast)}
          />
        </Banner>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  actions: { flex: 1 },
});
