import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';

export function ScreenBody({children}: {children: ReactNode}) {
  return (
    <ScrollView
      // A hardware keyboard can then scroll a page that has no controls.
      focusable
      className="flex-1"
      contentContainerClassName="grow px-5 pb-5"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}
