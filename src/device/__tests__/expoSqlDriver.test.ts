import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { openExpoSqlDriver } from '../expoSqlDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openDriver() {
  const statement = { executeAsync: jest.fn(async () => ({ changes: 1 })), finalizeAsync: jest.fn() };
  const prepareAsync = jest.fn(async () => statement);
  jest.mocked(openDatabaseAsync).mockResolvedValue({ prepareAsync } as unknown as SQLiteDatabase);
  return { driver: await openExpoSqlDriver(), statement, prepareAsync };
}

it('opens a connection of its own', async () => {
  await openDriver();
  expect(openDatabaseAsync).toHaveBeenLastCalledWith('tiercel.db', { useNewConnection: true });
});

it('prepares a repeated statement once', async () => {
  const { driver, prepareAsync } = await openDriver();
  await driver.run('DELETE FROM birds WHERE id = ?', ['a']);
  await driver.run('DELETE FROM birds WHERE id = ?', ['b']);
  expect(prepareAsync).toHaveBeenCalledTimes(1);
});

it('finalizes a statement before preparing another', async () => {
  const { driver, statement } = await openDriver();
  await driver.run('DELETE FROM birds', []);
  await driver.run('DELETE FROM flights', []);
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('finalizes a statement that fails', async () => {
  const { driver, statement } = await openDriver();
  statement.executeAsync.mockRejectedValueOnce(new Error('disk is full'));
  await expect(driver.run('DELETE FROM birds', [])).rejects.toThrow('disk is full');
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
