import type {HostInstance} from 'react-native';

import type {
  ConnectivityService,
  DeviceService,
  HapticCue,
  HapticsService,
  HeadingService,
  KeepAwakeService,
  QuickActionService,
  ScreenPrivacyService,
  ScreenReaderService,
  SpeechService,
} from '@/services/deviceServices';

import {version} from '../../package.json';
import {ListenerSet} from './ListenerSet';

export class FakeConnectivityService implements ConnectivityService {
  private readonly listeners = new ListenerSet<boolean>();
  private isConnected = true;

  watchConnection(listener: (isConnected: boolean) => void) {
    listener(this.isConnected);
    return this.listeners.add(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.emit(isConnected);
  }
}

/** Has no compass until `setHeading` gives it a number. */
export class FakeHeadingService implements HeadingService {
  private readonly listeners = new ListenerSet<number>();
  private degrees: number | null = null;

  watchMagneticHeading(listener: (degrees: number) => void) {
    if (this.degrees !== null) {
      listener(this.degrees);
    }
    return this.listeners.add(listener);
  }

  setHeading(degrees: number | null): void {
    this.degrees = degrees;
    if (degrees !== null) {
      this.listeners.emit(degrees);
    }
  }
}

export class FakeSpeechService implements SpeechService {
  readonly utterances: string[] = [];
  isSpeaking = false;

  speak(text: string) {
    this.utterances.push(text);
    this.isSpeaking = true;
  }

  stop() {
    this.isSpeaking = false;
  }
}

export class FakeHapticsService implements HapticsService {
  readonly cues: HapticCue[] = [];

  playCue(cue: HapticCue) {
    this.cues.push(cue);
  }
}

export class FakeKeepAwakeService implements KeepAwakeService {
  isEnabled = false;

  setEnabled(isEnabled: boolean) {
    this.isEnabled = isEnabled;
  }
}

export class FakeScreenPrivacyService implements ScreenPrivacyService {
  isCoverEnabled = false;

  setAppSwitcherCover(isEnabled: boolean) {
    this.isCoverEnabled = isEnabled;
  }
}

export class FakeQuickActionService implements QuickActionService {
  title: string | null = null;
  private readonly listeners = new ListenerSet<void>();
  private hasLaunchedApp = false;

  setTitle(title: string) {
    this.title = title;
  }

  watchActivation(listener: () => void) {
    if (this.hasLaunchedApp) {
      this.hasLaunchedApp = false;
      Promise.resolve().then(listener);
    }
    return this.listeners.add(listener);
  }

  /** Before the app has rendered, this is a cold start. */
  activate(): void {
    this.hasLaunchedApp = this.listeners.size === 0;
    this.listeners.emit();
  }
}

export class FakeScreenReaderService implements ScreenReaderService {
  readonly announcements: string[] = [];
  focusedElement: HostInstance | null = null;
  private readonly listeners = new ListenerSet<boolean>();
  private isEnabled = false;

  watchEnabled(listener: (isEnabled: boolean) => void) {
    listener(this.isEnabled);
    return this.listeners.add(listener);
  }

  announce(message: string) {
    this.announcements.push(message);
  }

  moveFocus(element: HostInstance) {
    this.focusedElement = element;
  }

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.listeners.emit(isEnabled);
  }
}

export class FakeDeviceService implements DeviceService {
  constructor(
    private readonly languageTag = 'en-AU',
    private readonly fontScale = 1,
  ) {}

  getFontScale() {
    return this.fontScale;
  }

  getAppVersion() {
    return version;
  }

  getLanguageTags() {
    return [this.languageTag];
  }

  getCountryCode() {
    return this.languageTag.slice(-2);
  }

  uses24HourClock() {
    return false;
  }
}
