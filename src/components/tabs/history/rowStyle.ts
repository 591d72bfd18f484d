import type {ViewStyle} from 'react-native';
import {METRICS} from '../../../styles/theme';

/** The layout that session rows and favorite rows share. */
export const ROW_STYLE: ViewStyle = {
  minHeight: 62,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 10,
  paddingHorizontal: METRICS.cardPadding,
  paddingVertical: 10,
};
