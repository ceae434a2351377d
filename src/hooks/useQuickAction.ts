import {useBottomSheetModal} from '@gorhom/bottom-sheet';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {isQuickHiddenAtom} from '@/atoms/discretion';
import {useServices} from '@/services/ServicesContext';

/** Keeps the home-screen quick action's title current, and opens Emergency when it is used. */
export function useQuickAction(): void {
  const {t} = useTranslation('guidance');
  const {quickAction} = useServices();
  const navigation = useNavigation();
  const {dismissAll: dismissAllSheets} = useBottomSheetModal();
  const setIsQuickHidden = useSetAtom(isQuickHiddenAtom);
  const title = t('title.emergency');

  const openEmergency = useEffectEvent(() => {
    Keyboard.dismiss();
    dismissAllSheets();
    setIsQuickHidden(false);
    // An Emergency screen left open holds an old destination. Any other screen may hold an unsent form.
    navigation.dispatch(({routes, index}) =>
      routes[index]?.name === 'Emergency'
        ? StackActions.replace('Emergency')
        : StackActions.push('Emergency'),
    );
  });

  useEffect(() => quickAction.setTitle(title), [quickAction, title]);
  useEffect(
    () => quickAction.watchActivation(() => openEmergency()),
    [quickAction],
  );
}
