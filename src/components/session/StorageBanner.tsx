import HardDrive from 'lucide-react-native/icons/hard-drive';
import type {JSX} from 'react';
import {useStore} from 'zustand';
import {useAppStores} from '../../hooks/useAppStores';
import {Banner} from '../ui/Banner';

export function StorageBanner(): JSX.Element | null {
  const {storageStatusStore: store} = useAppStores();
  const hasUnsavedData = useStore(store, state => state.hasUnsavedData);
  const hasReadFailure = useStore(store, state => state.hasReadFailure);
  if (!hasUnsavedData && !hasReadFailure) {
    return null;
  }
  return (
    <Banner
      glyph={HardDrive}
      title={hasReadFailure ? "Couldn't read saved data" : 'Not saved yet'}
      detail={
        hasReadFailure
          ? 'It is still on your phone.'
          : 'Free up some space and keep Pingtone open.'
      }
      action={{label: 'Retry', onPress: store.getState().retry}}
    />
  );
}
