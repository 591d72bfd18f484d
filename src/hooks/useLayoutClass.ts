import {useWindowDimensions} from 'react-native';
import {MAX_DENSE_FONT_SCALE, METRICS} from '../styles/theme';

export type WidthClass = 'narrow' | 'compact' | 'regular';

export interface LayoutClass {
  /** The factor by which numbers and control labels grow. */
  denseFontScale: number;
  /** How much text fits on a line, given both the screen and the text size. */
  widthClass: WidthClass;
}

function getWidthClass(textWidth: number): WidthClass {
  if (textWidth < 295) {
    return 'narrow';
  }
  return textWidth < 370 ? 'compact' : 'regular';
}

export function useLayoutClass(): LayoutClass {
  const {width, fontScale} = useWindowDimensions();
  const denseFontScale = Math.min(fontScale, MAX_DENSE_FONT_SCALE);
  const contentWidth = Math.min(width, METRICS.maxContentWidth);
  return {
    denseFontScale,
    widthClass: getWidthClass(contentWidth / denseFontScale),
  };
}
