import {useSetAtom} from 'jotai';
import {useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';

import {upgradePromptAtom} from '@/atoms/subscription';
import {QuickHideLayer} from '@/components/discretion/QuickHideLayer';

import {AppNavigation} from './AppNavigation';
import {CrashFallback, type RestartRoute} from './CrashFallback';

/** After a rendering error, restarts with one screen on the stack, so a broken map cannot block Emergency. */
export function RecoverableNavigation() {
  const [restartState, setRestartState] = useState<{
    routes: {name: RestartRoute}[];
  }>();
  const setUpgradePrompt = useSetAtom(upgradePromptAtom);

  function restartNavigation(name: RestartRoute): void {
    // The store outlives a crash, so the sheet would reopen over Emergency.
    setUpgradePrompt(null);
    setRestartState({routes: [{name}]});
  }

  // Quick-hide is outermost, so that it also covers sheets, toasts and the fallback.
  return (
    <QuickHideLayer>
      <ErrorBoundary
        fallback={<CrashFallback onRestart={restartNavigation} />}
        resetKeys={[restartState]}>
        <AppNavigation initialState={restartState} />
      </ErrorBoundary>
    </QuickHideLayer>
  );
}
