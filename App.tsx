import './global.css';

import {QueryClientProvider} from '@tanstack/react-query';
import {Provider as StoreProvider, useAtomValue} from 'jotai';
import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';

import {createAppStore, servicesAtom} from '@/atoms/appStore';
import {i18nAtom} from '@/atoms/localization';
import {queryClientAtom} from '@/atoms/queryClient';
import {RecoverableNavigation} from '@/navigation/RecoverableNavigation';
import type {Services} from '@/services/Services';
import {ServicesContext} from '@/services/ServicesContext';
import {ThemeProvider} from '@/theme/ThemeProvider';

/** The entry point supplies `services` and the safe-area provider. */
export function App({services}: {services: Services}) {
  const [store] = useState(() => createAppStore(services));
  const appServices = useAtomValue(servicesAtom, {store});
  const i18n = useAtomValue(i18nAtom, {store});
  const queryClient = useAtomValue(queryClientAtom, {store});
  return (
    <ServicesContext value={appServices}>
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <I18nextProvider i18n={i18n}>
            <GestureHandlerRootView>
              <KeyboardProvider>
                <ThemeProvider>
                  <RecoverableNavigation />
                </ThemeProvider>
              </KeyboardProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
