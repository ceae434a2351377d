import {TextInput} from 'react-native';

const DEFAULT_FONT_SIZE_PX = 16;
const SETTINGS_VISIT_DURATION_MS = 100;

/** BottomSheetTextInput calls this function, which react-native-web lacks. */
export function defineCurrentlyFocusedInput(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.activeElement,
  });
}

/** Keeps keyboard focus, the browser's counterpart of screen-reader focus, out of a view that becomes `aria-hidden`. */
export function makeHiddenViewsInert(): void {
  new MutationObserver(mutations => {
    for (const {target} of mutations) {
      if (target instanceof HTMLElement) {
        target.inert = target.ariaHidden === 'true';
      }
    }
  }).observe(document.body, {attributeFilter: ['aria-hidden'], subtree: true});
}

export function applyFontScale(fontScale: number): void {
  // Only type is sized in rem, so this scales text and nothing else.
  document.documentElement.style.fontSize = `${fontScale * DEFAULT_FONT_SIZE_PX}px`;
  // A phone reports a new font scale as a Dimensions change.
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

/** Sends AppState through `background` and back, as a visit to the phone's settings does. */
export function simulateReturnFromSettings(): void {
  const reportVisibility = () =>
    document.dispatchEvent(new Event('visibilitychange'));
  Object.defineProperty(document, 'visibilityState', {
    value: 'hidden',
    configurable: true,
  });
  reportVisibility();
  window.setTimeout(() => {
    Reflect.deleteProperty(document, 'visibilityState');
    reportVisibility();
  }, SETTINGS_VISIT_DURATION_MS);
}
