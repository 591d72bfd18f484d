import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

/** The synchronous form of `ToneSynthesizer`, which documents the methods. */
export interface Spec extends TurboModule {
  renderTone(
    voice: string,
    frequencyHz: number,
    durationMs: number,
    volume: number,
    timeMs: number,
  ): string;
  renderLossTone(volume: number, timeMs: number): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ToneSynthesizer');
