import type {ReactNode} from 'react';

import {Screen} from './Screen';
import {ScreenBody} from './ScreenBody';
import {ScreenFooter} from './ScreenFooter';
import {ScreenHeader} from './ScreenHeader';

interface PageProps {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A titled, scrolling screen. */
export function Page({title, footer, children}: PageProps) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenBody>{children}</ScreenBody>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </Screen>
  );
}
