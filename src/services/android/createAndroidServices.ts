import {PermissionsAndroid, Platform} from 'react-native';
import NativeAudioOutput from '../../specs/NativeAudioOutputAndroid';
import NativeForegroundService from '../../specs/NativeForegroundServiceAndroid';
import type {AudioOutput} from '../AudioOutput';
import type {BackgroundExecution} from '../BackgroundExecution';
import type {Clock} from '../Clock';
import {AndroidAudioOutput} from './AndroidAudioOutput';
import {AndroidBackgroundExecution} from './AndroidBackgroundExecution';

async function requestPermission(): Promise<boolean> {
  const status = await PermissionsAndroid.request(
    'android.permission.POST_NOTIFICATIONS',
  );
  return status === 'granted';
}

/** Safe to import on any platform. Throws when called outside Android. */
export function createAndroidServices(clock: Clock): {
  audioOutput: AudioOutput;
  backgroundExecution: BackgroundExecution;
} {
  if (!NativeAudioOutput || !NativeForegroundService) {
    throw new Error(
      `AudioOutputAndroid and ForegroundServiceAndroid must be registered; Platform.OS is ${Platform.OS}`,
    );
  }
  return {
    audioOutput: new AndroidAudioOutput(NativeAudioOutput, clock),
    backgroundExecution: new AndroidBackgroundExecution(
      NativeForegroundService,
      {apiLevel: Number(Platform.Version), requestPermission},
      clock,
    ),
  };
}
