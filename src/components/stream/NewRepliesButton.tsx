import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type {JSX} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../hooks/useTheme';
import {METRICS} from '../../styles/theme';
import {formatQuantity} from '../../utils/format';
import {Icon} from '../ui/Icon';
import {Touchable} from '../ui/Touchable';
import {Typography} from '../ui/Typography';

interface Props {
  count: number;
  onPress: () => void;
}

export function NewRepliesButton({count, onPress}: Props): JSX.Element {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <View style={styles.pill}>
        <Icon glyph={ArrowUp} size={16} color="onPrimary" />
        <Typography
          size="small"
          color="onPrimary"
          isBold
          isDense
          style={styles.label}>
          {formatQuantity(count, 'new reply', 'new replies')}
        </Typography>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {position: 'absolute', bottom: 8, alignSelf: 'center'},
  pill: {
    height: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: METRICS.pillRadius,
    backgroundColor: colors.primary,
  },
  label: {fontVariant: ['tabular-nums']},
}));
