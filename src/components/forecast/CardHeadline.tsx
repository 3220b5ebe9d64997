import { StyleSheet, View } from 'react-native';

import { preventUnitBreaks } from '../../utils/nonBreakingUnits';
import { AppText } from '../ui/AppText';

export interface Headline {
  title: string;
  detail: string;
}

/** A card's conclusion, with a sentence that qualifies it. */
export function CardHeadline({ title, detail }: Headline) {
  return (
    <View style={styles.headline}>
      <AppText variant="heading">{preventUnitBreaks(title)}</AppText>
      <AppText variant="detail" color="textSecondary">
        {preventUnitBreaks(detail)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ headline: { gap: 2 } });
