import type {JSX} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PingBody} from '../../components/tabs/ping/PingBody';
import {PingHeader} from '../../components/tabs/ping/PingHeader';
import {Screen} from '../../components/ui/Screen';

// Heights between the system bars that leave room for four replies and a banner.
const MIN_HEIGHT_WITH_TITLE = 660;
const MIN_HEIGHT_WITH_FIXED_SUMMARY = 612;

/** The height that the statistics and a banner gain when the text size doubles. */
const TEXT_HEIGHT = 200;

export function PingScreen(): JSX.Element {
  const {height, fontScale} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  const availableHeight = height - top - bottom - (fontScale - 1) * TEXT_HEIGHT;
  return (
    <Screen
      header={
        <PingHeader hasTitle={availableHeight >= MIN_HEIGHT_WITH_TITLE} />
      }>
      <PingBody isShort={availableHeight < MIN_HEIGHT_WITH_FIXED_SUMMARY} />
    </Screen>
  );
}
