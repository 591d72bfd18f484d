import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import type {JSX} from 'react';
import {diagnoseTotalLoss} from '../../domain/diagnosis';
import {useAppStores} from '../../hooks/useAppStores';
import {useIsOnline, useLiveSession} from '../../hooks/useVisibleStore';
import {Banner} from '../ui/Banner';
import {OfflineBanner} from './OfflineBanner';
import {StorageBanner} from './StorageBanner';

function DiagnosisBanner(): JSX.Element | null {
  const {networkMonitor, systemUi} = useAppStores().services;
  const diagnosis = useLiveSession(({session, recentReplies}) =>
    diagnoseTotalLoss(
      session,
      recentReplies,
      networkMonitor.hasLocalNetworkPermissionPrompt,
    ),
  );
  if (diagnosis === 'localNetworkDenied') {
    return (
      <Banner
        glyph={Lock}
        title="Local network access may be off"
        detail="Allow it to ping devices on your Wi-Fi."
        action={{
          label: 'Open Settings',
          onPress: () => systemUi.openAppSettings(),
        }}
      />
    );
  }
  return (
    diagnosis && (
      <Banner
        glyph={Info}
        tone="neutral"
        title="No answer from this host"
        detail="It may be down, or set to ignore pings."
      />
    )
  );
}

export function SessionBanners(): JSX.Element {
  return (
    <>
      {useIsOnline() ? <DiagnosisBanner /> : <OfflineBanner />}
      <StorageBanner />
    </>
  );
}
