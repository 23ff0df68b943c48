import { useWindowDimensions } from 'react-native';

const MAX_SHORT_WINDOW_HEIGHT = 500;

/** True on a phone in landscape, where height is scarce. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MAX_SHORT_WINDOW_HEIGHT;
}
