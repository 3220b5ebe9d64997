import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FormatterProvider } from './components/FormatterProvider';
import { ThemeProvider } from './components/ThemeProvider';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { ErrorState } from './components/ui/ErrorState';
import { ToastHost } from './components/ui/ToastHost';
import { createQueryClient } from './hooks/queryClient';
import { AppReactContext } from './hooks/useAppContext';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import type { Dependencies } from './services/dependencies';

interface AppProps {
  dependencies: Dependencies;
  /** Rendered above the screens, with access to the app's providers. */
  children?: ReactNode;
}

function StartedApp({ dependencies, children }: AppProps) {
  const { state, retry } = useStartup(dependencies);
  const [queryClient] = useState(createQueryClient);

  if (state.status === 'loading') return null;
  if (state.status === 'failed') {
    return <ErrorState title="Could not open your records" error={state.error} onRetry={retry} />;
  }
  return (
    <AppReactContext value={state.context}>
      <QueryClientProvider client={queryClient}>
        <FormatterProvider>
          <RootNavigator />
          {children}
        </FormatterProvider>
      </QueryClientProvider>
    </AppReactContext>
  );
}

export function App(props: AppProps) {
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <ThemeProvider system={props.dependencies.system}>
          <ErrorBoundary
            renderFallback={(error, retry) => (
              <ErrorState title="Tiercel hit a problem" error={error} onRetry={retry} />
            )}
          >
            <StartedApp {...props} />
          </ErrorBoundary>
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
