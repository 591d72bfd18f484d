import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {JSX} from 'react';
import {useIsOnline} from '../../hooks/useVisibleStore';
import {Banner} from '../ui/Banner';

export function OfflineBanner(): JSX.Element | null {
  return useIsOnline() ? null : (
    <Banner glyph={WifiOff} title="No network connection" />
  );
}
