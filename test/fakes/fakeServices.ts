import type {Appearance} from '../../src/domain/settings';
import type {LifecycleState} from '../../src/services/AppLifecycle';
import type {SystemUi} from '../../src/services/SystemUi';
import {Emitter} from '../../src/utils/Emitter';
import {FakeNetworkMonitor} from './FakeNetworkMonitor';
import {MemoryKeyValueStore} from './MemoryKeyValueStore';
import {RecordingBackgroundExecution} from './RecordingBackgroundExecution';
import {RecordingSonarPlayer} from './RecordingSonarPlayer';
import {ScriptedPingProbe} from './ScriptedPingProbe';
import {VirtualClock} from './VirtualClock';

class RecordingSystemUi implements SystemUi {
  appearance: Appearance | null = null;
  isSplashScreenVisible = true;
  hasOpenedAppSettings = false;

  setAppearance(appearance: Appearance): void {
    this.appearance = appearance;
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  openAppSettings(): void {
    this.hasOpenedAppSettings = true;
  }
}

/** A whole fake phone. Pass an earlier `keyValueStore` to simulate a restart. */
export function createFakeServices(
  keyValueStore = new MemoryKeyValueStore(),
  clock = new VirtualClock(),
) {
  return {
    appLifecycle: new Emitter<LifecycleState>(),
    backgroundExecution: new RecordingBackgroundExecution(),
    clock,
    keyValueStore,
    networkMonitor: new FakeNetworkMonitor(),
    pingProbe: new ScriptedPingProbe(clock),
    sonarPlayer: new RecordingSonarPlayer(),
    systemUi: new RecordingSystemUi(),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
