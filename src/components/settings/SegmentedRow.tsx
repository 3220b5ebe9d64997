import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SegmentedControl } from '../ui/SegmentedControl';

type SegmentedRowProps<Value> = ComponentProps<typeof SegmentedControl<Value>> & { icon: IconName };

/** The control moves below the label when both do not fit on one line. */
export function SegmentedRow<Value>({ icon, ...controlProps }: SegmentedRowProps<Value>) {
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <ListRow icon={icon} title={controlProps.label} />
      </View>
      <SegmentedControl {...controlProps} style={styles.control} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexGrow: 1, flexBasis: 124 },
  control: { flexGrow: 1, flexBasis: 184, marginVertical: spacing.xs },
});
