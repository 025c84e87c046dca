import {useWindowDimensions} from 'react-native';

import {MAX_FONT_SCALE} from '@/components/Text';

// In points of unscaled text. Below it, text between an icon and a badge breaks inside words.
const MIN_ROW_LAYOUT_WIDTH = 240;

/** The factor by which the phone's text size setting enlarges body text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Whether text needs the screen's whole width, so that a row must stack its parts. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_ROW_LAYOUT_WIDTH;
}
