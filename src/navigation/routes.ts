import type {NavigatorScreenParams} from '@react-navigation/native';

export type TabParams = Record<
  'Ping' | 'Monitor' | 'History' | 'Settings',
  undefined
>;

// React Navigation needs an index signature, which an interface lacks.
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  SessionDetail: {sessionId: string};
};
