import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePalette } from '../../theme/themeContext';
import { spacing } from '../../theme/tokens';

const SPINNER_DELAY_MS = 400;

/** Stays blank for a fast query, so that no spinner flashes. */
export function LoadingState() {
  const palette = usePalette();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.container}>
      {isSpinnerVisible && <ActivityIndicator aria-label="Loading" size="large" color={palette.accentText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
