import Moon from 'lucide-react-native/icons/moon';
import Pause from 'lucide-react-native/icons/pause';
import {memo} from 'react';
import {View} from 'react-native';
import type {Gap} from '../../domain/reply';
import {createThemedStyles} from '../../hooks/useTheme';
import {Icon} from '../ui/Icon';
import {Typography} from '../ui/Typography';
import {describeGap} from './rowText';
import type {ColumnLayout} from './useColumnLayout';

interface Props {
  gap: Gap;
  columns: ColumnLayout;
}

export const GapRow = memo(function GapRow({gap, columns}: Props) {
  const styles = useStyles();
  return (
    <View accessible style={[columns.row, styles.row]}>
      <Icon
        glyph={gap.cause === 'pause' ? Pause : Moon}
        size={12}
        color="textSecondary"
        isFilled
      />
      <Typography size="small" color="textSecondary" isDense>
        {describeGap(gap)}
      </Typography>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    justifyContent: 'center',
    gap: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
}));
