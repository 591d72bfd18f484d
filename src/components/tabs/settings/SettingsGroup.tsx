import {Children, type JSX, type ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../../hooks/useTheme';
import {METRICS} from '../../../styles/theme';
import {Card} from '../../ui/Card';
import {GroupHeading} from '../../ui/GroupHeading';

interface Props {
  title: string;
  /** One row each. */
  children: ReactNode;
}

export function SettingsGroup({title, children}: Props): JSX.Element {
  const styles = useStyles();
  return (
    <View>
      <GroupHeading title={title} />
      <Card isFlush>
        {Children.map(children, (child, index) => (
          <View style={[styles.row, index > 0 && styles.separated]}>
            {child}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {paddingHorizontal: METRICS.cardPadding, paddingVertical: 6},
  separated: {borderTopWidth: 1, borderTopColor: colors.separator},
}));
