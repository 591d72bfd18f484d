import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import Gauge from 'lucide-react-native/icons/gauge';
import History from 'lucide-react-native/icons/history';
import Radio from 'lucide-react-native/icons/radio';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type {JSX} from 'react';
import {Platform, View} from 'react-native';
import {Icon} from '../components/ui/Icon';
import {Touchable} from '../components/ui/Touchable';
import {Typography} from '../components/ui/Typography';
import {createThemedStyles} from '../hooks/useTheme';
import {METRICS} from '../styles/theme';

const TABS = [
  {name: 'Ping', glyph: Radio},
  {name: 'Monitor', glyph: Gauge},
  {name: 'History', glyph: History},
  {name: 'Settings', glyph: SlidersHorizontal},
];

// iOS has no accessibility trait for the tab role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): JSX.Element {
  const styles = useStyles();
  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({name, glyph}) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'textPrimary' : 'textSecondary';
          return (
            <Touchable
              key={name}
              testID={`tab-${name.toLowerCase()}`}
              role={TAB_ROLE}
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}>
              <Icon glyph={glyph} size={23} color={color} />
              <Typography
                size="caption"
                color={color}
                isBold={isSelected}
                isDense>
                {name}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.navigationBackground,
  },
  tabs: {
    width: '100%',
    maxWidth: METRICS.maxContentWidth,
    flexDirection: 'row',
  },
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingTop: 7, paddingBottom: 3},
}));
