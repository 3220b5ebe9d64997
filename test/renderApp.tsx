import { act, configure, render, screen } from '@testing-library/react-native';

import { FakeDateTimePicker } from '../dev/fakes/FakeDateTimePicker';
import { closeFakeDialog, FakeDialogHost, fakeDialogs } from '../dev/fakes/fakeDialogs';
import { injectSqlFailures } from '../dev/fakes/fakeSqlDriver';
import { openNodeSqlDriver } from '../dev/node/nodeSqlDriver';
import { App } from '../src/App';
import { createDatabase } from '../src/database/connection';
import { openDatabase } from '../src/database/openDatabase';
import type { Dependencies } from '../src/services/dependencies';
import { useSettingsStore } from '../src/stores/settingsStore';

import { flushUpdates } from './actions';
import { createTestFakes, type TestFakes } from './fakes';
import { insertRecords, type TestRecords } from './records';

configure({ asyncUtilTimeout: 10_000 });

/** Wednesday, 14:10 in London. Builders in records.ts default to 12:00 on the same day. */
export const TEST_NOW = Date.parse('2026-01-14T14:10:00Z');

interface RenderAppOptions {
  /** Pass fakes to set their modes before launch. */
  fakes?: TestFakes;
  overrides?: Partial<Dependencies>;
  /** The time at launch. Timers are fake, so the clock moves only when the test advances it. */
  now?: number;
}

/** Launches the whole app on real SQLite that holds `records`. */
export async function renderApp(
  records: TestRecords = {},
  { fakes = createTestFakes(), overrides, now = TEST_NOW }: RenderAppOptions = {},
) {
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const driver = openNodeSqlDriver();
  /** For a test's own reads and writes; `fakes.databaseControl` does not affect it. */
  const database = await openDatabase(driver);
  await insertRecords(database, records);

  async function launch() {
    const appDatabase = createDatabase(injectSqlFailures(driver, fakes.databaseControl));
    const dependencies: Dependencies = {
      ...fakes,
      getDatabase: async () => appDatabase,
      dialogs: fakeDialogs,
      DateTimePicker: FakeDateTimePicker,
      TileRouteMap: null,
      ...overrides,
    };
    closeFakeDialog();
    useSettingsStore.setState(useSettingsStore.getInitialState());
    render(
      <App dependencies={dependencies}>
        <FakeDialogHost />
      </App>,
    );
    await flushUpdates();
  }

  /** Unmounts the app, runs `whileClosed`, and launches it again on the same data and fakes. */
  async function restart(whileClosed?: () => unknown) {
    screen.unmount();
    await act(async () => void (await whileClosed?.()));
    await launch();
  }

  await launch();
  return { database, fakes, restart };
}
