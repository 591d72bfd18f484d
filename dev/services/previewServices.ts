import {createAppLifecycle} from '../../src/services/AppLifecycle';
import {createSonarPlayer} from '../../src/services/createSonarPlayer';
import type {Services} from '../../src/services/Services';
import {Emitter} from '../../src/utils/Emitter';
import {connectEngine} from '../engine/connectEngine';
import {browserClock} from './browserClock';
import {createIndexedDbStore} from './indexedDbStore';
import {createWebAudioOutput} from './webAudioOutput';

/** For capabilities that a browser tab neither has nor needs. */
function doNothing(): void {}

/** Real ICMP and real tones, from the C++ engine behind the dev server. */
export async function createPreviewServices(
  onEngineFailure: (message: string) => void,
): Promise<Services> {
  const engine = await connectEngine(onEngineFailure);
  return {
    appLifecycle: createAppLifecycle(),
    backgroundExecution: {commands: new Emitter(), setActivity: doNothing},
    clock: browserClock,
    keyValueStore: createIndexedDbStore(),
    networkMonitor: {
      hasLocalNetworkPermissionPrompt: false,
      subscribe: () => doNothing,
      acquireGateway: () => engine.getGateway(),
      releaseGateway: () => Promise.resolve(),
    },
    pingProbe: engine.pingProbe,
    sonarPlayer: createSonarPlayer({
      synthesizer: engine.toneSynthesizer,
      audioOutput: createWebAudioOutput(),
      clock: browserClock,
    }),
    systemUi: {
      setAppearance: doNothing,
      hideSplashScreen: doNothing,
      openAppSettings: doNothing,
    },
  };
}
