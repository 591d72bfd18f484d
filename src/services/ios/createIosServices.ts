import NativeAudioSessionIOS from '../../specs/NativeAudioSessionIOS';
import type {AppLifecycle} from '../AppLifecycle';
import type {AudioOutput} from '../AudioOutput';
import type {BackgroundExecution} from '../BackgroundExecution';
import type {Clock} from '../Clock';
import {IosAudioSession} from './IosAudioSession';

export function createIosServices(
  clock: Clock,
  appLifecycle: AppLifecycle,
): {audioOutput: AudioOutput; backgroundExecution: BackgroundExecution} {
  if (!NativeAudioSessionIOS) {
    throw new Error(
      'The AudioSessionIOS module is not registered. Run pod install and rebuild the iOS app.',
    );
  }
  const session = new IosAudioSession(
    NativeAudioSessionIOS,
    clock,
    appLifecycle,
  );
  return {audioOutput: session, backgroundExecution: session};
}
