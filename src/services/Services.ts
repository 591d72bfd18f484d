import type {AppLifecycle} from './AppLifecycle';
import type {BackgroundExecution} from './BackgroundExecution';
import type {Clock} from './Clock';
import type {KeyValueStore} from './KeyValueStore';
import type {NetworkMonitor} from './NetworkMonitor';
import type {PingProbe} from './PingProbe';
import type {SonarPlayer} from './SonarPlayer';
import type {SystemUi} from './SystemUi';

/** Every device capability that the app uses. The entry point supplies them. */
export interface Services {
  appLifecycle: AppLifecycle;
  backgroundExecution: BackgroundExecution;
  clock: Clock;
  keyValueStore: KeyValueStore;
  networkMonitor: NetworkMonitor;
  pingProbe: PingProbe;
  sonarPlayer: SonarPlayer;
  systemUi: SystemUi;
}
