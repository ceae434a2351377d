import type {ReactNode} from 'react';

export function QuickHideLayer({children}: {children: ReactNode}) {
  return children;
}
