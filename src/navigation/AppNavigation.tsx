import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {use, type JSX} from 'react';
import {ColorSchemeContext, useColors} from '../hooks/useTheme';
import {SessionDetailScreen} from '../screens/SessionDetailScreen';
import {HistoryScreen} from '../screens/tabs/HistoryScreen';
import {MonitorScreen} from '../screens/tabs/MonitorScreen';
import {PingScreen} from '../screens/tabs/PingScreen';
import {SettingsScreen} from '../screens/tabs/SettingsScreen';
import type {StackParams, TabParams} from './routes';
import {TabBar} from './TabBar';

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

const SCREEN_OPTIONS = {headerShown: false};

// From iOS 26 a swipe anywhere goes back, which would compete with the chart.
const DETAIL_OPTIONS = {fullScreenGestureEnabled: false};

function renderTabBar(props: BottomTabBarProps): JSX.Element {
  return <TabBar {...props} />;
}

function Tabs(): JSX.Element {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen name="Ping" component={PingScreen} />
      <Tab.Screen name="Monitor" component={MonitorScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function AppNavigation(): JSX.Element {
  const {background} = useColors();
  const isDark = use(ColorSchemeContext) === 'dark';
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {...DefaultTheme.colors, background},
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{
          ...SCREEN_OPTIONS,
          statusBarStyle: isDark ? 'light' : 'dark',
        }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen
          name="SessionDetail"
          component={SessionDetailScreen}
          options={DETAIL_OPTIONS}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
