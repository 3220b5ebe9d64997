import { useWindowDimensions } from 'react-native';

/** Below this height, the full-size read-out and keypad leave no room for the rows between them. */
const MIN_TALL_SCREEN_HEIGHT = 740;

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT;
}
