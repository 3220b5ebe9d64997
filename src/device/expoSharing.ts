import { shareAsync } from 'expo-sharing';

import type { Sharing } from './sharing';

export const expoSharing: Sharing = {
  shareFile: (file, { mimeType, uti }) =>
    shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: file.name }),
};
