import type {Coordinates} from '@/models/apiTypes';
import type {PositionFix} from '@/models/geometry';
import {
  isLocationGranted,
  type LocationAccess,
  type LocationService,
} from '@/services/LocationService';

import {ListenerSet} from './ListenerSet';

const DEFAULT_ACCURACY_METERS = 8;

type FakePosition = Coordinates & Partial<PositionFix>;

export class FakeLocationService implements LocationService {
  /** What the user chooses when the system prompt appears. */
  promptAnswer: LocationAccess = 'precise';
  promptCount = 0;
  settingsOpenCount = 0;
  private readonly fixListeners = new ListenerSet<PositionFix>();
  private readonly errorListeners = new ListenerSet<void>();

  /** A null `position` gives no fix until `setPosition`. */
  constructor(
    private position: FakePosition | null,
    private access: LocationAccess = 'precise',
  ) {}

  get isWatching(): boolean {
    return this.fixListeners.size > 0;
  }

  async getAccess() {
    return this.access;
  }

  async requestAccess() {
    if (['notAsked', 'denied', 'approximate'].includes(this.access)) {
      this.promptCount += 1;
      this.access = this.promptAnswer;
    }
    return this.access;
  }

  watchPosition(onFix: (fix: PositionFix) => void, onError: () => void) {
    const removeFixListener = this.fixListeners.add(onFix);
    const removeErrorListener = this.errorListeners.add(onError);
    this.emitFix();
    return () => {
      removeFixListener();
      removeErrorListener();
    };
  }

  async openSettings() {
    this.settingsOpenCount += 1;
  }

  setAccess(access: LocationAccess): void {
    this.access = access;
    this.errorListeners.emit();
  }

  setPosition(position: FakePosition | null): void {
    this.position = position;
    this.emitFix();
  }

  private emitFix(): void {
    if (this.position && isLocationGranted(this.access)) {
      const {
        lat,
        lng,
        accuracyMeters = DEFAULT_ACCURACY_METERS,
        timestampMs = Date.now(),
      } = this.position;
      this.fixListeners.emit({lat, lng, accuracyMeters, timestampMs});
    }
  }
}
