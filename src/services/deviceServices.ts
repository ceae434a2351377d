import type {HostInstance} from 'react-native';

export type Unsubscribe = () => void;

/** Synchronous key-value storage that is excluded from backups. */
export interface StorageService {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
}

export interface HeadingService {
  /** Reports degrees clockwise from magnetic north. A phone with no compass never reports. */
  watchMagneticHeading(listener: (degrees: number) => void): Unsubscribe;
}

export interface ConnectivityService {
  /** Reports the current state of the network interface, then each change. */
  watchConnection(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface SpeechService {
  /** Replaces any utterance in progress. `languageTag` is BCP 47. */
  speak(text: string, languageTag: string): void;
  stop(): void;
}

export type HapticCue = 'selection' | 'turn' | 'success' | 'warning';

export interface HapticsService {
  playCue(cue: HapticCue): void;
}

export interface KeepAwakeService {
  setEnabled(isEnabled: boolean): void;
}

export interface ScreenPrivacyService {
  /** Shows a neutral cover instead of the screen in the app switcher. */
  setAppSwitcherCover(isEnabled: boolean): void;
}

/** The app's only home-screen quick action, which opens Emergency. */
export interface QuickActionService {
  setTitle(title: string): void;
  /** Reports each use, including the one that launched the app. */
  watchActivation(listener: () => void): Unsubscribe;
}

export interface DeviceService {
  getAppVersion(): string;
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** ISO 3166-1 alpha-2 code of the phone's region setting. */
  getCountryCode(): string;
  uses24HourClock(): boolean;
  /** The system text size, where 1 is the default. */
  getFontScale(): number;
}

export interface ScreenReaderService {
  /** Reports the current state, then each change. */
  watchEnabled(listener: (isEnabled: boolean) => void): Unsubscribe;
  announce(message: string): void;
  moveFocus(element: HostInstance): void;
}
