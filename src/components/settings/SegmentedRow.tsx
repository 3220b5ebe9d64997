import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { SegmentedControl } from '../ui/SegmentedControl';

type SegmentedRowProps<Value> = ComponentProps<typeof SegmentedControl<Value>> & { icon: IconName };

/** The control moves below the label when both do not fit on one line. */
export function SegmentedRow<Value>({ icon, ...controlProps }: SegmentedRowProps<Value>) {
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <IconTile name={icon} />
        <AppText variant="bodyStrong">{controlProps.label}</AppText>
      </View>
      <SegmentedControl {...controlProps} style={styles.control} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: {
    flexGrow: 1,
    minWidth: 124,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingVertical: spacing.sm,
  },
  control: { flexGrow: 1, flexBasis: 184, marginVertical: spacing.xs },
});
