import { act, screen } from '@testing-library/react-native';

import {
  flushUpdates,
  pickDateTime,
  pressButton,
  pressSwitch,
  pressTab,
  returnToForeground,
} from '../../../../test/actions';
import { createTestFakes, type TestFakes } from '../../../../test/fakes';
import { buildBird, buildWeightLog } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { setTimeZone } from '../../../../test/timeZone';
import type { Database } from '../../../database/connection';
import { getSettings, saveSettings } from '../../../database/settingsRepository';
import { DEFAULT_SETTINGS, type Settings } from '../../../models/settings';
import { loadSettings } from '../../../stores/settingsStore';

type NotificationMode = TestFakes['notifications']['control']['mode'];

async function openSettings(
  settings: Partial<Settings> = {},
  mode: NotificationMode = 'granted',
  now?: number,
) {
  const fakes = createTestFakes();
  fakes.notifications.control.mode = mode;
  const app = await renderApp({ settings }, { fakes, now });
  await pressTab('Settings');
  return { ...app, listSchedules: () => [...fakes.notifications.schedules.values()] };
}

/** Does to the settings what a restore and Delete all data do. */
async function replaceSettings(database: Database, settings: Partial<Settings>) {
  await saveSettings(database, { ...DEFAULT_SETTINGS, ...settings });
  await act(() => loadSettings(database));
  await flushUpdates();
}

const getWeightSwitch = () => screen.getByRole('switch', { name: 'Weight check' });

describe('switches', () => {
  it.each([
    ['Weight check', 'weight-reminder', 7],
    ['Feeding', 'feeding-reminder', 17],
    ['Flight log', 'flight-reminder', 19],
  ])('schedules one notification when %s is turned on', async (name, identifier, hour) => {
    const { listSchedules } = await openSettings({}, 'not asked');
    await pressSwitch(name);
    expect(listSchedules()).toMatchObject([{ identifier, hour, minute: 0 }]);
  });

  it('cancels only the reminder that is turned off', async () => {
    const { listSchedules } = await openSettings({ weightReminderOn: true, feedingReminderOn: true });
    await pressSwitch('Weight check');
    expect(listSchedules()).toMatchObject([{ identifier: 'feeding-reminder' }]);
  });

  it('moves the notification when its time changes', async () => {
    const { listSchedules } = await openSettings({ weightReminderOn: true });
    await pickDateTime('Weight check time: 07:00', '06:45');
    expect(listSchedules()).toMatchObject([{ hour: 6, minute: 45 }]);
  });

  it('schedules nothing when the time of a reminder that is off changes', async () => {
    const { listSchedules } = await openSettings();
    await pickDateTime('Weight check time: 07:00', '06:45');
    expect(listSchedules()).toEqual([]);
  });

  it('accepts a time that the day of a DST change skips', async () => {
    const { listSchedules } = await openSettings(
      { weightReminderOn: true },
      'granted',
      Date.parse('2026-03-29T12:00:00Z'),
    );
    await pickDateTime(/Weight check time/, '01:30');
    expect(listSchedules()).toMatchObject([{ hour: 1, minute: 30 }]);
  });

  it('schedules nothing when the setting cannot be saved', async () => {
    const { fakes, listSchedules } = await openSettings();
    fakes.databaseControl.mode = 'writes fail';
    await pressSwitch('Weight check');
    expect(getWeightSwitch()).not.toBeChecked();
    expect(listSchedules()).toEqual([]);
  });

  it('reports the error when scheduling fails', async () => {
    await openSettings({}, 'scheduling fails');
    await pressSwitch('Weight check');
    expect(screen.getByText('Reminders could not be set')).toBeOnTheScreen();
  });

  it('reverts the switch when scheduling fails', async () => {
    await openSettings({}, 'scheduling fails');
    await pressSwitch('Weight check');
    expect(getWeightSwitch()).not.toBeChecked();
  });

  it('cancels the old notification when its new time cannot be scheduled', async () => {
    const { fakes, listSchedules } = await openSettings({ weightReminderOn: true });
    fakes.notifications.control.mode = 'scheduling fails';
    await pickDateTime(/Weight check time/, '06:45');
    expect(listSchedules()).toEqual([]);
  });
});

describe('denied permission', () => {
  async function switchOnWhileDenied() {
    const app = await openSettings({}, 'denied');
    await pressSwitch('Weight check');
    return app;
  }

  it('leaves the switch off and explains', async () => {
    await switchOnWhileDenied();
    expect(getWeightSwitch()).not.toBeChecked();
    expect(screen.getByText('Notifications are not allowed')).toBeOnTheScreen();
  });

  it('offers the device settings', async () => {
    const { fakes } = await switchOnWhileDenied();
    await pressButton('Open settings');
    expect(fakes.system.openAppSettings).toHaveBeenCalled();
  });

  it('turns the reminder on after permission is granted in device settings', async () => {
    const { fakes, listSchedules } = await switchOnWhileDenied();
    fakes.notifications.control.mode = 'granted';
    await returnToForeground();
    expect(listSchedules()).toMatchObject([{ identifier: 'weight-reminder' }]);
  });
});

describe('reconciliation', () => {
  it('restores a lost schedule at launch', async () => {
    const { fakes, restart, listSchedules } = await openSettings({ weightReminderOn: true });
    await restart(() => fakes.notifications.schedules.clear());
    expect(listSchedules()).toMatchObject([{ identifier: 'weight-reminder' }]);
  });

  it('does not prompt for permission while every reminder is off', async () => {
    const { fakes, database } = await openSettings({}, 'not asked');
    await replaceSettings(database, { theme: 'dark' });
    expect(fakes.notifications.control.mode).toBe('not asked');
  });

  it('moves 07:00 to the new time zone on the next foreground', async () => {
    const { listSchedules } = await openSettings({ weightReminderOn: true });
    setTimeZone('America/Los_Angeles');
    await returnToForeground();
    expect(listSchedules()).toMatchObject([{ triggerAt: Date.parse('2026-01-14T07:00:00-08:00') }]);
  });

  it('switches reminders off on foreground after permission is revoked', async () => {
    const { fakes, listSchedules } = await openSettings({ weightReminderOn: true });
    fakes.notifications.control.mode = 'denied';
    await returnToForeground();
    expect(getWeightSwitch()).not.toBeChecked();
    expect(listSchedules()).toEqual([]);
  });

  it('asks for permission and schedules a restored reminder', async () => {
    const { database, listSchedules } = await openSettings({}, 'not asked');
    await replaceSettings(database, { feedingReminderOn: true, feedingReminderTime: '16:15' });
    expect(listSchedules()).toMatchObject([{ identifier: 'feeding-reminder', hour: 16, minute: 15 }]);
  });

  it('switches a restored reminder off, and says so, when permission is denied', async () => {
    const { database } = await openSettings({}, 'denied');
    await replaceSettings(database, { weightReminderOn: true });
    expect(await getSettings(database)).toMatchObject({ weightReminderOn: false });
    expect(screen.getByText('Reminders switched off')).toBeOnTheScreen();
  });

  it('cancels every reminder when the settings are reset', async () => {
    const { database, listSchedules } = await openSettings({
      weightReminderOn: true,
      flightReminderOn: true,
    });
    await replaceSettings(database, {});
    expect(listSchedules()).toEqual([]);
  });
});

describe('a tap', () => {
  const RECORDS = { birds: [buildBird()], weightLogs: [buildWeightLog()] };

  async function tapNotification({ notifications }: TestFakes, identifier: string) {
    act(() => notifications.tapNotification(identifier));
    await flushUpdates();
  }

  it.each([
    ['weight-reminder', 'Log Weight'],
    ['feeding-reminder', 'Add Feed'],
    ['flight-reminder', 'Log Flight'],
  ])('on %s opens %s', async (identifier, title) => {
    const { fakes } = await renderApp(RECORDS);
    await tapNotification(fakes, identifier);
    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('opens the form from a cold start', async () => {
    const { fakes, restart } = await renderApp(RECORDS);
    await restart(() => fakes.notifications.tapNotification('weight-reminder'));
    expect(await screen.findByRole('heading', { name: 'Log Weight' })).toBeOnTheScreen();
  });

  it('opens Add Bird when there is no bird', async () => {
    const { fakes } = await renderApp();
    await tapNotification(fakes, 'weight-reminder');
    expect(screen.getByRole('heading', { name: 'Add Bird' })).toBeOnTheScreen();
  });
});
