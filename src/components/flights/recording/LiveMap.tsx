import { useMemo } from 'react';
import { View } from 'react-native';

import { EMPTY_OUTLINE } from '../../../models/flights/routeOutline';
import { getLivePoints } from '../../../models/recording/recording';
import { useRecordingStore } from '../../../stores/recordingStore';
import { createStyleHook } from '../../../theme/themeContext';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { RouteMap } from '../map/RouteMap';

/** Renders again on a new fix, and not as time passes. */
export function LiveMap() {
  const styles = useStyles();
  const outline = useRecordingStore(({ recording }) => recording?.outline ?? EMPTY_OUTLINE);
  const segment = useRecordingStore(({ recording }) => recording?.filter?.segment ?? null);
  const points = useMemo(() => getLivePoints(outline, segment), [outline, segment]);
  if (points.length > 0) return <RouteMap points={points} isLive />;
  return (
    <View style={styles.placeholder}>
      <Icon name="satellite-variant" size={40} color="textSecondary" />
      <AppText color="textSecondary" isCentered isCompact>
        Your route appears here once GPS finds you.
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    overflow: 'hidden',
    backgroundColor: palette.surfaceRaised,
  },
}));
