import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getUserMessage } from '../models/errors';

export type ToastTone = 'success' | 'info' | 'error' | 'under' | 'in' | 'over';

const VISIBILITY_MS = 3000;
const ERROR_VISIBILITY_MS = 7000;

export function showToast(tone: ToastTone, title: string, detail?: string): void {
  Toast.show({
    type: 'app',
    text1: title,
    text2: detail,
    props: { tone },
    visibilityTime: tone === 'error' ? ERROR_VISIBILITY_MS : VISIBILITY_MS,
  });
  AccessibilityInfo.announceForAccessibility(detail === undefined ? title : `${title}. ${detail}`);
}

export function showErrorToast(error: unknown): void {
  showToast('error', getUserMessage(error));
}
