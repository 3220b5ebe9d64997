import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useEffect, useState } from 'react';

import type { AppContext, Dependencies } from '../services/dependencies';
import { loadSettings } from '../stores/settingsStore';

type StartupState =
  { status: 'loading' } | { status: 'failed'; error: unknown } | { status: 'ready'; context: AppContext };

async function startApp(dependencies: Dependencies): Promise<AppContext> {
  const [database] = await Promise.all([dependencies.getDatabase(), MaterialCommunityIcons.loadFont()]);
  await loadSettings(database);
  return { ...dependencies, database };
}

/** Opens the database and loads what the first screen needs. A failure never resets the database. */
export function useStartup(dependencies: Dependencies) {
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    startApp(dependencies).then(
      (context) => setState({ status: 'ready', context }),
      (error: unknown) => {
        setState({ status: 'failed', error });
        // After a successful start, the Dashboard hides it once its data is ready.
        dependencies.system.hideSplashScreen();
      },
    );
  }, [dependencies, attemptCount]);

  return { state, retry: () => setAttemptCount((count) => count + 1) };
}
