import NetInfo from '@react-native-community/netinfo';
import {AppRegistry, Platform} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createAndroidServices} from './src/services/android/createAndroidServices';
import {createAppLifecycle} from './src/services/AppLifecycle';
import {createSonarPlayer} from './src/services/createSonarPlayer';
import {createIosServices} from './src/services/ios/createIosServices';
import {createNativeClock} from './src/services/nativeClock';
import {createNativeKeyValueStore} from './src/services/nativeKeyValueStore';
import {createNativeNetworkMonitor} from './src/services/nativeNetworkMonitor';
import {createNativePingProbe} from './src/services/nativePingProbe';
import {createNativeSystemUi} from './src/services/nativeSystemUi';
import NativeNetworkStatus from './src/specs/NativeNetworkStatus';
import NativePingEngine from './src/specs/NativePingEngine';
import NativeToneSynthesizer from './src/specs/NativeToneSynthesizer';
import {createAppStores} from './src/stores/appStores';

const isIos = Platform.OS === 'ios';
const clock = createNativeClock(NativePingEngine);
const appLifecycle = createAppLifecycle();
const {audioOutput, backgroundExecution} = isIos
  ? createIosServices(clock, appLifecycle)
  : createAndroidServices(clock);

const stores = createAppStores({
  appLifecycle,
  backgroundExecution,
  clock,
  keyValueStore: createNativeKeyValueStore(),
  networkMonitor: createNativeNetworkMonitor({
    module: NativeNetworkStatus,
    netInfo: NetInfo,
    hasLocalNetworkPermissionPrompt: isIos,
  }),
  pingProbe: createNativePingProbe(NativePingEngine),
  sonarPlayer: createSonarPlayer({
    synthesizer: NativeToneSynthesizer,
    audioOutput,
    clock,
  }),
  systemUi: createNativeSystemUi(),
});

function Root() {
  return <App stores={stores} />;
}

AppRegistry.registerComponent(appName, () => Root);
