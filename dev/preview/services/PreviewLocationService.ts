import {match} from 'ts-pattern';

import {FakeLocationService} from '../../fakes/FakeLocationService';
import {watchControls} from '../controls/controlStore';
import type {ControlState, ControlStore} from '../controls/PreviewControls';

const FIX_INTERVAL_MS = 1000;
const STALE_FIX_AGE_MS = 10 * 60_000;
const APPROXIMATE_ACCURACY_METERS = 2000;

function getFix({
  position,
  accuracyMeters,
  gpsSignal,
  locationAccess,
}: ControlState) {
  const fix = {
    ...position,
    accuracyMeters:
      locationAccess === 'approximate'
        ? APPROXIMATE_ACCURACY_METERS
        : accuracyMeters,
  };
  return match(gpsSignal)
    .with('live', () => fix)
    .with('stale', () => ({...fix, timestampMs: Date.now() - STALE_FIX_AGE_MS}))
    .with('searching', () => null)
    .exhaustive();
}

/** Follows the controls, and records the answer to the permission prompt in them. */
export class PreviewLocationService extends FakeLocationService {
  constructor(private readonly store: ControlStore) {
    super(null);
    const reportFix = () => this.setPosition(getFix(store.getState()));
    watchControls(store, ['locationAccess'], state =>
      this.setAccess(state.locationAccess),
    );
    watchControls(
      store,
      ['position', 'accuracyMeters', 'gpsSignal', 'locationAccess'],
      reportFix,
    );
    window.setInterval(reportFix, FIX_INTERVAL_MS);
  }

  async requestAccess() {
    this.promptAnswer = this.store.getState().promptAnswer;
    const locationAccess = await super.requestAccess();
    this.store.setState({locationAccess});
    return locationAccess;
  }
}
