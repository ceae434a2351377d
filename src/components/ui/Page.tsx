import type {ReactNode} from 'react';

import {Screen} from './Screen';
import {ScreenBody} from './ScreenBody';
import {ScreenHeader} from './ScreenHeader';

/** A titled, scrolling screen with no footer. */
export function Page({title, children}: {title: string; children: ReactNode}) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenBody>{children}</ScreenBody>
    </Screen>
  );
}
