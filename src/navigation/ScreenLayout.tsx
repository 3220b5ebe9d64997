import { type ReactNode, Suspense } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RecordingBar } from '../components/flights/RecordingBar';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { ErrorState } from '../components/ui/ErrorState';
import { LoadingState } from '../components/ui/LoadingState';
import { Screen } from '../components/ui/Screen';
import { createStyleHook } from '../theme/themeContext';

import type { RootStackParamList } from './routes';

interface ScreenLayoutProps {
  routeName: keyof RootStackParamList;
  children: ReactNode;
}

/** Gives every stack screen its insets, the recording bar and an error boundary. */
export function ScreenLayout({ routeName, children }: ScreenLayoutProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();

  function renderFallback(error: unknown, retry: () => void) {
    const errorState = <ErrorState title="This screen failed" error={error} onRetry={retry} />;
    return routeName === 'Tabs' ? errorState : <Screen title="">{errorState}</Screen>;
  }

  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <RecordingBar routeName={routeName} />
      <ErrorBoundary renderFallback={renderFallback}>
        <Suspense fallback={<LoadingState />}>{children}</Suspense>
      </ErrorBoundary>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
}));
