import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Services} from '../services/Services';
import {connectBackgroundExecution} from './connectBackgroundExecution';
import {connectSonar, type SonarControls} from './connectSonar';
import {
  createPersistentStores,
  type PersistentStores,
} from './persistentStores';
import {SessionController} from './session/SessionController';

interface DeviceState {
  isForeground: boolean;
  /** The silent switch, silent mode or Do Not Disturb is muting the tones. */
  isSystemMuted: boolean;
}

export interface AppStores extends PersistentStores {
  services: Services;
  sessionController: SessionController;
  deviceStore: StoreApi<DeviceState>;
  sonar: SonarControls;
}

function createDeviceStore(services: Services): StoreApi<DeviceState> {
  const store = createStore<DeviceState>(() => ({
    isForeground: true,
    isSystemMuted: false,
  }));
  services.appLifecycle.subscribe(state =>
    store.setState({isForeground: state !== 'background'}),
  );
  services.sonarPlayer.systemMute.subscribe(isSystemMuted =>
    store.setState({isSystemMuted}),
  );
  return store;
}

/** Creates all long-lived state. The entry point calls this once. */
export function createAppStores(services: Services): AppStores {
  const sessionController: SessionController = new SessionController(
    services,
    () => stores.settingsStore.getState().settings,
  );
  const sessionEvents = sessionController.events;
  // Storage subscribes first, so that `isSaving` is current for the others.
  const stores = createPersistentStores({...services, sessionEvents});
  const dependencies = {...services, ...stores, sessionEvents};
  connectBackgroundExecution({
    ...dependencies,
    sessionControls: sessionController,
  });
  return {
    ...stores,
    services,
    sessionController,
    deviceStore: createDeviceStore(services),
    sonar: connectSonar(dependencies),
  };
}
