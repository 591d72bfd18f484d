import {useMemo} from 'react';
import {StyleSheet, type TextStyle, type ViewStyle} from 'react-native';
import {useLayoutClass} from '../../hooks/useLayoutClass';
import {METRICS, type TextSize} from '../../styles/theme';

const ROW_HEIGHT = 36;

/** The advance of one monospaced digit at the `small` size. */
const DIGIT_WIDTH = 7.8;

export interface ColumnLayout {
  hasTimeColumn: boolean;
  reasonSize: TextSize;
  row: ViewStyle;
  seq: TextStyle;
  time: TextStyle;
  bytes: TextStyle;
  result: ViewStyle;
}

/** Fixed widths for the longest value of each column, so digits never shift. */
export function useColumnLayout(): ColumnLayout {
  const {denseFontScale, widthClass} = useLayoutClass();
  return useMemo(() => {
    const gap = widthClass === 'regular' ? 10 : 8;
    const getWidth = (digitCount: number) =>
      Math.ceil(digitCount * DIGIT_WIDTH * denseFontScale) + gap;
    return {
      hasTimeColumn: widthClass !== 'narrow',
      reasonSize: widthClass === 'regular' ? 'small' : 'caption',
      ...StyleSheet.create({
        row: {
          height: ROW_HEIGHT,
          flexDirection: 'row',
          alignItems: 'center',
          paddingHorizontal: METRICS.cardPadding,
        },
        seq: {width: getWidth(6)},
        time: {width: getWidth(8)},
        bytes: {width: getWidth(4)},
        result: {width: getWidth(8), alignItems: 'flex-end'},
      }),
    };
  }, [denseFontScale, widthClass]);
}
