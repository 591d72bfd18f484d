import type {Appearance} from '../domain/settings';

/** The parts of the interface that the operating system draws. */
export interface SystemUi {
  /** Applies `appearance` to the keyboard and other native controls. */
  setAppearance(appearance: Appearance): void;
  hideSplashScreen(): void;
  openAppSettings(): void;
}
