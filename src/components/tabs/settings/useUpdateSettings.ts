import {useAppStores} from '../../../hooks/useAppStores';
import type {SettingsState} from '../../../stores/settingsStore';

export function useUpdateSettings(): SettingsState['updateSettings'] {
  return useAppStores().settingsStore.getState().updateSettings;
}
