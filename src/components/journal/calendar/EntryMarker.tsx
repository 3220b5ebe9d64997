import { View } from 'react-native';

import type { EntryKind } from '../../../models/journal/entry';
import { createStyleHook } from '../../../theme/themeContext';
import { radii } from '../../../theme/tokens';

export const MARKER_SIZE = 6;

/** Each kind has its own shape as well as its own colour. */
export function EntryMarker({ kind }: { kind: EntryKind }) {
  const styles = useStyles();
  return <View style={[styles.marker, styles[kind]]} />;
}

const useStyles = createStyleHook((palette) => ({
  marker: { width: MARKER_SIZE, height: MARKER_SIZE },
  flight: { backgroundColor: palette.bandOver, transform: [{ rotate: '45deg' }, { scale: 0.9 }] },
  weight: { backgroundColor: palette.accentText, borderRadius: radii.full },
  health: { backgroundColor: palette.success },
}));
