import { shareAsync } from 'expo-sharing';

import { expoSharing } from '../expoSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('passes the MIME type for Android and the UTI for iOS', async () => {
  await expoSharing.shareFile(
    { name: 'a.zip', uri: 'file:///cache/exports/a.zip' },
    { mimeType: 'application/zip', uti: 'public.zip-archive' },
  );
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/a.zip', {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
    dialogTitle: 'a.zip',
  });
});
