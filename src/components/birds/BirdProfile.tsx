import { StyleSheet, View } from 'react-native';

import type { Bird } from '../../models/bird';
import { spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';

import { BirdPhotoButton } from './BirdPhotoButton';

/** A longer word does not fit beside the photo in the large title size, at 320 dp or with large text. */
const MAX_LARGE_NAME_LENGTH = 10;

export function BirdProfile({ bird }: { bird: Bird }) {
  return (
    <View style={styles.profile}>
      <BirdPhotoButton bird={bird} size={76} />
      <View style={styles.text}>
        <AppText role="heading" variant={bird.name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'largeTitle'}>
          {bird.name}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {joinDetails([bird.species, bird.sex === 'Unknown' ? 'Sex unknown' : bird.sex, bird.hatchYear])}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {joinDetails([bird.status, bird.trainingStage, bird.ringId && `Ring\u00a0${bird.ringId}`])}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
