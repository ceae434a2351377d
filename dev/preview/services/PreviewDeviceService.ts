import {FakeDeviceService} from '../../fakes/fakeDeviceServices';
import {watchControls} from '../controls/controlStore';
import type {ControlStore} from '../controls/PreviewControls';
import {applyFontScale} from '../phone/platformShims';

/** Follows the controls for the phone's language and text size. */
export class PreviewDeviceService extends FakeDeviceService {
  constructor(private readonly store: ControlStore) {
    const launchLocale = store.getState().locale;
    super(launchLocale);

    watchControls(store, ['fontScale'], state =>
      applyFontScale(state.fontScale),
    );
    watchControls(store, ['locale'], ({locale}) => {
      // A phone restarts the app when the language changes.
      if (locale !== launchLocale) {
        window.location.reload();
      }
    });
  }

  getFontScale() {
    return this.store.getState().fontScale;
  }
}
