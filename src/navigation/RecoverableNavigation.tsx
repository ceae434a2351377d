import {useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';

import {AppNavigation} from './AppNavigation';
import {CrashFallback, type RestartRoute} from './CrashFallback';

/** After a rendering error, restarts with one screen on the stack, so a broken map cannot block Emergency. */
export function RecoverableNavigation() {
  const [restartState, setRestartState] = useState<{
    routes: {name: RestartRoute}[];
  }>();
  return (
    <ErrorBoundary
      fallback={
        <CrashFallback
          onRestart={name => setRestartState({routes: [{name}]})}
        />
      }
      resetKeys={[restartState]}>
      <AppNavigation initialState={restartState} />
    </ErrorBoundary>
  );
}
